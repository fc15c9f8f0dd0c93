import { findPlayerName } from '@/components/timeline/markerDescriptions';
import type { Marker } from '@/components/timeline/markers';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { isPenalty, type AnalyzedEvent, type Goal } from '@/stats';
import { findShortName } from '@/utils/players';

/** Names how a shot came about: "Open play", "Header", "Penalty". */
export function describeShotSource(shot: AnalyzedEvent): string {
  if (isPenalty(shot)) return i18n.t('timeline.source.penalty');
  if (shot.setPiece === 'free_kick') return i18n.t('timeline.source.freeKick');
  if (shot.setPiece === 'corner') return i18n.t('timeline.source.corner');
  return i18n.t(shot.isHeader ? 'timeline.source.header' : 'timeline.source.openPlay');
}

function describeGoal(data: MatchData, { event, assist }: Goal): string {
  if (event.isOwnGoal) return i18n.t('timeline.kind.ownGoal');
  const player = findShortName(data.playersById, assist?.playerId);
  return player ? i18n.t('timeline.marker.assist', { player }) : describeShotSource(event);
}

/** Returns the two lines of a row in the event list. */
export function getMarkerLines(
  data: MatchData,
  { event, kind, goal }: Marker,
): { title: string; detail: string } {
  const player = findPlayerName(data, event.playerId);
  if (goal) return { title: player, detail: describeGoal(data, goal) };
  if (kind === 'substitution' && event.relatedPlayerId !== null) {
    return {
      title: findPlayerName(data, event.relatedPlayerId),
      detail: i18n.t('timeline.marker.onFor', {
        player: findShortName(data.playersById, event.playerId) ?? player,
      }),
    };
  }
  return { title: player, detail: i18n.t(`timeline.kind.${kind}`) };
}
