import type { Player } from '@/api/generated';

import type { MatchAnalysis } from './analysis';
import { isOnBall } from './eventKinds';
import type { PitchPoint } from './geometry';
import { getLineup, getMinutesPlayed } from './lineups';
import { isInRange, type MinuteRange } from './ranges';

const TEAM_SIZE = 11;

export interface AveragePosition extends PitchPoint {
  player: Player;
  actionCount: number;
}

export interface PassCombination {
  /** The player who made more of the passes comes first. */
  players: [Player, Player];
  /** Completed passes in both directions. */
  passCount: number;
  /** Completed passes from the first player to the second. */
  firstToSecondCount: number;
}

export interface PassNetwork {
  positions: AveragePosition[];
  /** Every pair of the team, players without a position included, most passes first. */
  combinations: PassCombination[];
}

function sumStartPoints(analysis: MatchAnalysis, teamId: string, range: MinuteRange) {
  const sumsByPlayer = new Map<string | null, PitchPoint & { actionCount: number }>();
  for (const event of analysis.events) {
    if (event.teamId !== teamId || !isInRange(event.rangeMinute, range) || !isOnBall(event)) continue;
    const sum = sumsByPlayer.get(event.playerId) ?? { x: 0, y: 0, actionCount: 0 };
    sum.x += event.x;
    sum.y += event.y;
    sum.actionCount++;
    sumsByPlayer.set(event.playerId, sum);
  }
  return sumsByPlayer;
}

/** Returns the mean start point of on-ball events, for the eleven players who played most of `range`. */
export function getAveragePositions(
  analysis: MatchAnalysis,
  players: readonly Player[],
  teamId: string,
  range: MinuteRange,
): AveragePosition[] {
  const sumsByPlayer = sumStartPoints(analysis, teamId, range);
  const latestMinute = analysis.events[analysis.events.length - 1]?.rangeMinute ?? 0;
  const playedRange = { ...range, endMinute: Math.min(range.endMinute, latestMinute) };
  const { starters, substitutes, unusedSubstitutes } = getLineup(analysis, players, teamId);
  return [...starters, ...substitutes, ...unusedSubstitutes]
    .sort((first, second) => getMinutesPlayed(second, playedRange) - getMinutesPlayed(first, playedRange))
    .flatMap(({ player }) => {
      const sum = sumsByPlayer.get(player.id);
      if (!sum) return [];
      const { actionCount } = sum;
      return { player, x: sum.x / actionCount, y: sum.y / actionCount, actionCount };
    })
    .slice(0, TEAM_SIZE);
}

function getPassCombinations(
  analysis: MatchAnalysis,
  teamPlayers: readonly Player[],
  range: MinuteRange,
): PassCombination[] {
  const countsByPasser = new Map(teamPlayers.map(({ id }) => [id, new Map<string, number>()]));
  for (const { type, playerId, receiverId, rangeMinute } of analysis.events) {
    if (type !== 'pass' || !playerId || !receiverId || !isInRange(rangeMinute, range)) continue;
    const countsByReceiver = countsByPasser.get(playerId);
    countsByReceiver?.set(receiverId, (countsByReceiver.get(receiverId) ?? 0) + 1);
  }

  const createCombination = (first: Player, second: Player): PassCombination => {
    const outgoingCount = countsByPasser.get(first.id)?.get(second.id) ?? 0;
    const incomingCount = countsByPasser.get(second.id)?.get(first.id) ?? 0;
    return {
      players: outgoingCount >= incomingCount ? [first, second] : [second, first],
      passCount: outgoingCount + incomingCount,
      firstToSecondCount: Math.max(outgoingCount, incomingCount),
    };
  };
  return teamPlayers
    .flatMap((first, index) => teamPlayers.slice(index + 1).map((second) => createCombination(first, second)))
    .filter(({ passCount }) => passCount > 0)
    .sort((first, second) => second.passCount - first.passCount);
}

export function getPassNetwork(
  analysis: MatchAnalysis,
  players: readonly Player[],
  teamId: string,
  range: MinuteRange,
): PassNetwork {
  const teamPlayers = players.filter((player) => player.teamId === teamId);
  return {
    positions: getAveragePositions(analysis, teamPlayers, teamId, range),
    combinations: getPassCombinations(analysis, teamPlayers, range),
  };
}
