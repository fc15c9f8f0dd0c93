import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { formatMinuteLabel, type Goal } from '@/stats';
import { findPlayer, getPlayerName } from '@/utils/players';
import { getTeam } from '@/utils/teams';

import type { Marker } from './markers';

export function findPlayerName({ playersById }: MatchData, playerId: string | null): string {
  return getPlayerName(findPlayer(playersById, playerId));
}

/** Gives the state of the match after `goal`: "France lead 4–1" or "Level at 1–1". */
export function describeScore({ match }: MatchData, { homeScore, awayScore }: Goal): string {
  const score = `${Math.max(homeScore, awayScore)}–${Math.min(homeScore, awayScore)}`;
  if (homeScore === awayScore) return i18n.t('timeline.marker.level', { score });
  const team = homeScore > awayScore ? match.homeTeam : match.awayTeam;
  return i18n.t('timeline.marker.lead', { team: team.shortName, score });
}

/** What a screen reader says for `marker`: "65', Goal, K. Mbappé, France, France lead 4–1". */
export function describeMarker(data: MatchData, { event, kind, goal }: Marker): string {
  const player = findPlayerName(data, event.playerId);
  const parts = [
    formatMinuteLabel(event),
    i18n.t(`timeline.kind.${kind}`),
    kind === 'substitution' && event.relatedPlayerId !== null
      ? i18n.t('timeline.marker.replaces', { entering: findPlayerName(data, event.relatedPlayerId), player })
      : player,
    getTeam(data.match, event.teamId).shortName,
  ];
  return (goal ? [...parts, describeScore(data, goal)] : parts).join(', ');
}
