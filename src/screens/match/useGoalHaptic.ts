import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';

import type { Match } from '@/api/generated';

/** Plays the success haptic when the score of a match in play goes up while it is open. */
export function useGoalHaptic(match: Match | undefined): void {
  const previousMatchRef = useRef(match);
  useEffect(() => {
    const previous = previousMatchRef.current;
    previousMatchRef.current = match;
    if (!match || previous?.id !== match.id || match.status !== 'live') return;
    if (match.homeScore > previous.homeScore || match.awayScore > previous.awayScore) {
      void notificationAsync(NotificationFeedbackType.Success);
    }
  }, [match]);
}
