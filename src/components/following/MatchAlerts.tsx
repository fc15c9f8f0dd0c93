import { useState, type ReactElement } from 'react';

import type { Match } from '@/api/generated';
import { useFollowedMatches } from '@/hooks/useFollowing';
import { useGoalAlerts } from '@/hooks/useGoalAlerts';
import { useKickoffAlerts } from '@/hooks/useKickoffAlerts';
import { useMatches } from '@/hooks/useMatches';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePreference } from '@/hooks/usePreference';
import { isInPlay } from '@/utils/matchStatus';

/** Watching starts before kick-off, so that a goal in the first seconds is not missed. */
const WATCH_LEAD_MS = 5 * 60_000;

function isUnderway(match: Match, now: number): boolean {
  if (match.status === 'scheduled') return Date.parse(match.kickoffUtc) - now <= WATCH_LEAD_MS;
  return isInPlay(match);
}

/** Raises the kick-off and goal alerts of followed matches, on any screen. Mount it once. */
export function MatchAlerts(): ReactElement {
  const { data: followedMatches } = useFollowedMatches();
  const { data: matches, dataUpdatedAt } = useMatches(followedMatches?.map(({ matchId }) => matchId) ?? []);
  const { permission } = useNotificationPermission();
  const [isGoalAlertEnabled] = usePreference('isGoalAlertEnabled');
  useKickoffAlerts(followedMatches, matches);

  return (
    <>
      {followedMatches
        ?.filter(({ notifyGoals }) => notifyGoals && isGoalAlertEnabled && permission === 'granted')
        .map(({ matchId }) => {
          const match = matches?.find(({ id }) => id === matchId);
          return (
            <GoalAlerts key={matchId} matchId={matchId} isDue={!!match && isUnderway(match, dataUpdatedAt)} />
          );
        })}
    </>
  );
}

/** Once due, the watch stays: the list can show full time before the last goal has been announced. */
function GoalAlerts({ matchId, isDue }: { matchId: string; isDue: boolean }): ReactElement | null {
  const [hasStarted, setHasStarted] = useState(false);
  if (isDue && !hasStarted) setHasStarted(true);
  return hasStarted ? <GoalWatch matchId={matchId} /> : null;
}

function GoalWatch({ matchId }: { matchId: string }): null {
  useGoalAlerts(matchId);
  return null;
}
