import { isAxiosError } from 'axios';

import type { Feedback } from '@/storage/feedback';

import { isFeedError } from './backoff';
import { sendRequest } from './connection';
import { createFeedback } from './generated';

/** Resolves to the final state of `feedback`, and rejects when it should be sent again later. */
export async function sendFeedback({ sentState, ...body }: Feedback): Promise<'sent' | 'failed'> {
  try {
    await sendRequest(() => createFeedback({ body }));
    return 'sent';
  } catch (error) {
    if (isAxiosError(error) && error.response && !isFeedError(error)) return 'failed';
    throw error;
  }
}
