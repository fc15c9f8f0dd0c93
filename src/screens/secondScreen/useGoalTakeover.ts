import { useEffect, useState } from 'react';

import type { Match } from '@/api/generated';
import { useGoalListener } from '@/hooks/useGoalListener';

const TAKEOVER_MS = 6000;

/** The id of the team that has just scored, for a few seconds. A goal that is ruled out ends it early. */
export function useGoalTakeover(match: Match): string | undefined {
  const goalCount = match.homeScore + match.awayScore;
  const [goal, setGoal] = useState<{ teamId: string; goalCount: number }>();
  useGoalListener(match, (teamId) => setGoal({ teamId, goalCount }));
  useEffect(() => {
    if (!goal) return;
    const timer = setTimeout(() => setGoal(undefined), TAKEOVER_MS);
    return () => clearTimeout(timer);
  }, [goal]);
  return goal?.goalCount === goalCount ? goal.teamId : undefined;
}
