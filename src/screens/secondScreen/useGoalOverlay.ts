import { useEffect, useState } from 'react';

import type { Match } from '@/api/generated';
import { useGoalListener } from '@/hooks/useGoalListener';

const OVERLAY_DURATION_MS = 6000;

/** The id of the team that has just scored, for a few seconds. A goal that is ruled out ends it early. */
export function useGoalOverlay(match: Match): string | undefined {
  const goalCount = match.homeScore + match.awayScore;
  const [goal, setGoal] = useState<{ teamId: string; goalCount: number }>();
  useGoalListener(match, (teamId) => setGoal({ teamId, goalCount }));
  useEffect(() => {
    if (!goal) return;
    const timer = setTimeout(() => setGoal(undefined), OVERLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [goal]);
  return goal?.goalCount === goalCount ? goal.teamId : undefined;
}
