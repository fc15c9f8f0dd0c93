import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Match } from '@/api/generated';
import { useGoalListener } from '@/hooks/useGoalListener';

export function useGoalHaptic(match: Match | undefined): void {
  useGoalListener(match, () => void notificationAsync(NotificationFeedbackType.Success));
}
