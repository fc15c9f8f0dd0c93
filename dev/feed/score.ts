import { SHOOTOUT_PERIOD } from './periods';
import type { FeedEvent, Score } from './records';

/** Returns the score that `events` give. It expects at most one version of each event. */
export function countGoals(events: FeedEvent[], homeTeamId: string): Score {
  const goals = events.filter(
    (event) => event.type === 'goal' && !event.isDeleted && event.period !== SHOOTOUT_PERIOD,
  );
  const homeScore = goals.filter((goal) => (goal.teamId === homeTeamId) !== Boolean(goal.isOwnGoal)).length;
  return [homeScore, goals.length - homeScore];
}
