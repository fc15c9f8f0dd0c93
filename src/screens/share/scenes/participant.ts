import type { Team } from '@/api/generated';
import { darkTheme } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { findPlayer, findShortName } from '@/utils/players';
import { getOpponentColours } from '@/utils/teamColours';
import { getOpponent, getTeam } from '@/utils/teams';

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
  playerId?: string | null,
): Participant {
  const { homeTeam, awayTeam } = match;
  const [homeColours, awayColours] = getOpponentColours(homeTeam.colourHex, awayTeam.colourHex, darkTheme);
  const team = getTeam(match, teamId);
  const player = findPlayer(playersById, playerId);
  return {
    team,
    player,
    colours: team === homeTeam ? homeColours : awayColours,
    name: player?.name ?? team.shortName,
    shortName: findShortName(playersById, playerId) ?? team.shortName,
    opponent: getOpponent(match, teamId),
  };
}
