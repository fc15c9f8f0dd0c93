import { onlineManager, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { getBackoffMs } from '@/api/backoff';
import { sendFeedback } from '@/api/feedback';
import { APP_VERSION } from '@/config/appInfo';
import { feedbackStore, type Feedback } from '@/storage/feedback';

import { useRecordActions, useRecords } from './useRecords';

export type { Feedback };

const FIRST_RETRY_DELAY_MS = 5_000;

/** Each action resolves to whether it was stored. */
interface FeedbackActions {
  queueFeedback: (message: string) => Promise<boolean>;
  retryFeedback: (feedback: Feedback) => Promise<boolean>;
  deleteFeedback: (id: string) => Promise<boolean>;
}

export function useFeedbackList(): UseQueryResult<Feedback[]> {
  return useRecords(feedbackStore);
}

export function useFeedbackActions(): FeedbackActions {
  const { saveRecord, deleteRecord } = useRecordActions(feedbackStore);
  return {
    queueFeedback: (message) =>
      saveRecord({
        id: randomUUID(),
        message: message.trim(),
        appVersion: APP_VERSION,
        createdAt: new Date().toISOString(),
        sentState: 'pending',
      }),
    retryFeedback: (feedback) => saveRecord({ ...feedback, sentState: 'pending' }),
    deleteFeedback: deleteRecord,
  };
}

/** Sends pending feedback, oldest first. The server stores an id once, so a repeat is harmless. */
export function useFeedbackOutbox(): void {
  const nextFeedback = useFeedbackList().data?.findLast(({ sentState }) => sentState === 'pending');
  const { saveRecord } = useRecordActions(feedbackStore);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: sendFeedback,
    retry: true,
    // Offline, the retry waits for the connection instead of a timer.
    retryDelay: (failureCount, error) =>
      onlineManager.isOnline() ? getBackoffMs(FIRST_RETRY_DELAY_MS, failureCount, error) : 0,
    onSuccess: (sentState, feedback) => saveRecord({ ...feedback, sentState }),
  });

  useEffect(() => {
    // `nextFeedback` is still `variables` when its new state could not be stored.
    if (nextFeedback && !isPending && nextFeedback !== variables) mutate(nextFeedback);
  }, [nextFeedback, isPending, variables, mutate]);
}
