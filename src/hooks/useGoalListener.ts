import { useEffect, useRef } from 'react';

import type { Match } from '@/api/generated';
import { isInPlay } from '@/utils/matchStatus';

import { useLatestCallback } from './useLatestCallback';

/** A larger jump of the match clock is stored data catching up, and its goals are not new. */
const MAX_CLOCK_JUMP_MINUTES = 5;

/** Calls `onGoal` with the scoring team's id when the score of a match in play goes up while it is open. */
export function useGoalListener(match: Match | undefined, onGoal: (teamId: string) => void): void {
  const previousMatchRef = useRef(match);
  const handleGoal = useLatestCallback(onGoal);
  useEffect(() => {
    const previous = previousMatchRef.current;
    previousMatchRef.current = match;
    // A stored match that catches up with its final score has no new goal.
    if (!match || previous?.id !== match.id || !isInPlay(match)) return;
    if ((match.minute ?? 0) - (previous.minute ?? Infinity) > MAX_CLOCK_JUMP_MINUTES) return;
    if (match.homeScore > previous.homeScore) handleGoal(match.homeTeamId);
    else if (match.awayScore > previous.awayScore) handleGoal(match.awayTeamId);
  }, [match, handleGoal]);
}
