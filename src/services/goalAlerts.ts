import type { Match } from '@/api/generated';
import type { MatchData } from '@/api/matchData';
import { i18n } from '@/i18n';
import { formatMinuteLabel, isPenalty, type Goal } from '@/stats';
import { joinDetails } from '@/utils/joinDetails';
import { findPlayer } from '@/utils/players';

import type { MatchAlert } from './notifier';

type Score = Pick<Match, 'homeScore' | 'awayScore'>;

/** A step of the score, with its goal event when the feed has delivered one. */
interface ScoreChange extends Score {
  isHomeGoal: boolean;
  goal: Goal | undefined;
}

const countGoals = ({ homeScore, awayScore }: Score): number => homeScore + awayScore;

/** Returns whether `match` shows an earlier moment than `previous`, as it does after the TV delay is raised. */
export function isEarlierView(match: Match, previous: Match): boolean {
  return (
    match.logId === previous.logId &&
    (match.lastEventSeq < previous.lastEventSeq ||
      Date.parse(match.updatedAt) < Date.parse(previous.updatedAt))
  );
}

/** Walks back from the current score, one goal at a time. Goal events settle the order where they exist. */
function listScoreChanges(previous: Score, { match, analysis }: MatchData): ScoreChange[] {
  const changes: ScoreChange[] = [];
  let { homeScore, awayScore } = match;
  while (homeScore + awayScore > countGoals(previous)) {
    const goal = analysis.goals.find(
      (candidate) => candidate.homeScore === homeScore && candidate.awayScore === awayScore,
    );
    const hasHomeScored = homeScore > previous.homeScore;
    const hasAwayScored = awayScore > previous.awayScore;
    const isHomeGoal = hasHomeScored && (!hasAwayScored || goal?.teamId === match.homeTeamId);
    const isSameTeam = goal?.teamId === (isHomeGoal ? match.homeTeamId : match.awayTeamId);
    changes.unshift({ homeScore, awayScore, isHomeGoal, goal: isSameTeam ? goal : undefined });
    if (isHomeGoal) homeScore -= 1;
    else awayScore -= 1;
  }
  return changes;
}

function describeScorer(goal: Goal | undefined, { playersById }: MatchData): string | undefined {
  const player = findPlayer(playersById, goal?.event.playerId)?.name;
  if (!goal || !player) return undefined;
  const kind = goal.event.isOwnGoal ? 'ownGoal' : isPenalty(goal.event) ? 'penalty' : 'scorer';
  return i18n.t(`following.goalAlert.${kind}`, { player, minute: formatMinuteLabel(goal.event) });
}

/**
 * Returns one alert for each goal scored since `previous`. The score decides, not the events, so a
 * correction or a late event raises none, and a match without event coverage has alerts too.
 */
export function buildGoalAlerts(previous: Match, data: MatchData): MatchAlert[] {
  const { id: matchId, homeTeam, awayTeam } = data.match;
  return listScoreChanges(previous, data).map(({ homeScore, awayScore, isHomeGoal, goal }) => {
    const result = i18n.t('common.result', {
      home: homeTeam.name,
      away: awayTeam.name,
      homeScore,
      awayScore,
    });
    return {
      id: `goal:${matchId}:${homeScore}-${awayScore}`,
      kind: 'goal',
      matchId,
      title: i18n.t('following.goalAlert.title', { team: (isHomeGoal ? homeTeam : awayTeam).name }),
      body: joinDetails([result, describeScorer(goal, data)]),
    };
  });
}
