import type { Player, Team } from '@/api/generated';
import type { MatchData } from '@/hooks/useMatch';
import { aggregateRange, FULL_MATCH_RANGE, rankPlayers, type EventCategory, type EventFilter } from '@/stats';
import { findPlayer, getPlayerName } from '@/utils/players';
import { getOpponent, getTeam } from '@/utils/teams';

import type { Comparison, ComparisonKind, Side } from './comparison';

/** One side of a comparison, looked up in its match. */
export interface Subject {
  data: MatchData;
  team: Team;
  opponent: Team;
  /** Set in a comparison of players, even when the lineup no longer has the player. */
  playerId?: string;
  player?: Player;
  name: string;
}

export function resolveSubject(data: MatchData, kind: ComparisonKind, subjectId: string): Subject {
  const { match } = data;
  const playerId = kind === 'player' ? subjectId : undefined;
  const player = findPlayer(data.playersById, playerId);
  const team = getTeam(match, player?.teamId ?? subjectId);
  const name = kind === 'player' ? getPlayerName(player) : team.shortName;
  return { data, team, opponent: getOpponent(match, team.id), playerId, player, name };
}

export function buildFilter({ team, playerId }: Subject, categories: EventCategory[]): EventFilter {
  return { teamId: team.id, playerId, categories };
}

/** The most influential player of a team, or its first listed one before anyone has acted. */
function findTopPlayer({ analysis, players }: MatchData, teamId: string): Player | undefined {
  const teamPlayers = players.filter((player) => player.teamId === teamId);
  return rankPlayers(aggregateRange(analysis, FULL_MATCH_RANGE), teamPlayers)[0]?.player ?? teamPlayers[0];
}

/** The sides after a switch to `kind`: the players' teams, or the teams' top players. Null without lineups. */
export function convertSides(
  left: Subject,
  right: Subject,
  kind: ComparisonKind,
): Pick<Comparison, 'left' | 'right'> | null {
  const areTeammates = left.team.id === right.team.id && left.data.match.id === right.data.match.id;
  const convertSide = ({ data }: Subject, team: Team): Side | undefined => {
    const subjectId = kind === 'team' ? team.id : findTopPlayer(data, team.id)?.id;
    return subjectId === undefined ? undefined : { matchId: data.match.id, subjectId };
  };
  const leftSide = convertSide(left, left.team);
  const rightSide = convertSide(right, areTeammates ? right.opponent : right.team);
  return leftSide && rightSide ? { left: leftSide, right: rightSide } : null;
}

/** The match's two teams, or `playerId` against the opponent's top player. */
export function createComparison(data: MatchData, playerId?: string): Comparison {
  const { id: matchId, homeTeamId, awayTeamId } = data.match;
  const buildComparison = (kind: ComparisonKind, leftId: string, rightId: string): Comparison => ({
    kind,
    left: { matchId, subjectId: leftId },
    right: { matchId, subjectId: rightId },
    categories: ['passes'],
  });
  if (playerId === undefined) return buildComparison('team', homeTeamId, awayTeamId);
  const { opponent } = resolveSubject(data, 'player', playerId);
  return buildComparison('player', playerId, findTopPlayer(data, opponent.id)?.id ?? playerId);
}
