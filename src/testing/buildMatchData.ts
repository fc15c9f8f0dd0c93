import type { Match, MatchEvent, Player } from '@/api/generated';
import type { MatchData } from '@/hooks/useMatch';

import { buildAnalysis, buildMatch, buildPlayer } from './builders';

interface MatchDataOptions {
  events?: MatchEvent[];
  players?: Player[];
  match?: Match;
}

export function buildMatchData({
  events = [],
  players = [buildPlayer()],
  match = buildMatch(),
}: MatchDataOptions = {}): MatchData {
  return {
    match,
    players,
    playersById: new Map(players.map((player) => [player.id, player])),
    possession: [],
    analysis: buildAnalysis(events, match),
  };
}
