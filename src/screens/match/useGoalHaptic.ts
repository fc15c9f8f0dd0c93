import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Match } from '@/api/generated';
import { useGoalListener } from '@/hooks/useGoalListener';
import { isInPlay } from '@/utils/matchStatus';

/** Plays the success haptic for a goal, except when a cached match catches up with its final score. */
export function useGoalHaptic(match: Match | undefined): void {
  useGoalListener(match, () => {
    if (match && isInPlay(match)) void notificationAsync(NotificationFeedbackType.Success);
  });
}
