import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { formatMinuteLabel, isPenalty, type AnalyzedEvent } from '@/stats';
import { findShortName } from '@/utils/players';

function formatGoal(event: AnalyzedEvent): string {
  const minute = formatMinuteLabel(event);
  if (event.isOwnGoal) return i18n.t('hub.scorers.ownGoal', { minute });
  return isPenalty(event) ? i18n.t('hub.scorers.penalty', { minute }) : minute;
}

/** The players whose goals count for `teamId`, each with their minutes: "12', 38' (pen)". */
export function listScorers(
  data: MatchData,
  teamId: string,
): { key: string; name: string; minutes: string }[] {
  const events = data.analysis.goals.filter((goal) => goal.teamId === teamId).map((goal) => goal.event);
  return [...new Set(events.map((event) => event.playerId))].map((playerId) => ({
    key: String(playerId),
    name: findShortName(data.playersById, playerId) ?? i18n.t('hub.scorers.unknown'),
    minutes: events
      .filter((event) => event.playerId === playerId)
      .map(formatGoal)
      .join(', '),
  }));
}
