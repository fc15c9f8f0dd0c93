import type { Team } from '@/api/generated';
import { darkTheme } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { getSurname } from '@/utils/names';
import { getOpponentColours } from '@/utils/teamColours';

import type { Emblem } from './types';

/** The team or player that a card is about. */
export interface Participant extends Emblem {
  name: string;
  /** A player's surname, for sentences. */
  shortName: string;
  opponent: Team;
}

export function getParticipant(
  { match, playersById }: MatchData,
  teamId: string,
  playerId?: string,
): Participant {
  const { homeTeam, awayTeam } = match;
  const [homeColours, awayColours] = getOpponentColours(homeTeam.colourHex, awayTeam.colourHex, darkTheme);
  const isHome = teamId === homeTeam.id;
  const team = isHome ? homeTeam : awayTeam;
  const player = playerId === undefined ? undefined : playersById.get(playerId);
  return {
    team,
    player,
    colours: isHome ? homeColours : awayColours,
    name: player?.name ?? team.shortName,
    shortName: player ? getSurname(player.name) : team.shortName,
    opponent: isHome ? awayTeam : homeTeam,
  };
}
