import type { Player } from '@/api/generated';
import { i18n } from '@/i18n';

import { getShortName } from './names';

export type PlayersById = ReadonlyMap<string, Player>;

export function findPlayer(
  playersById: PlayersById,
  playerId: string | null | undefined,
): Player | undefined {
  return playerId == null ? undefined : playersById.get(playerId);
}

export function findShortName(playersById: PlayersById, playerId: string | null | undefined): string | null {
  const player = findPlayer(playersById, playerId);
  return player ? getShortName(player, playersById.values()) : null;
}

export function getPlayerName(player: Player | undefined): string {
  return player?.name ?? i18n.t('pitch.unknownPlayer');
}
