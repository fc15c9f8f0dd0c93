import { analyzeMatch, type EventLog, type MatchAnalysis } from '@/stats';

import type { Match, Player, PossessionSample } from './generated';
import type { MatchRecord } from './matchRecord';

/** An open match. Each field keeps its identity until its content changes. */
export interface MatchData {
  match: Match;
  players: Player[];
  playersById: ReadonlyMap<string, Player>;
  possession: PossessionSample[];
  analysis: MatchAnalysis;
}

const analysesByLog = new WeakMap<EventLog, MatchAnalysis>();
const playerMapsByLineup = new WeakMap<Player[], MatchData['playersById']>();
const matchDataByRecord = new WeakMap<MatchRecord, MatchData>();

function getOrCreate<Key extends object, Value>(
  map: WeakMap<Key, Value>,
  key: Key,
  create: () => Value,
): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

/** Derives the data once for all the components that show `record`. */
export function selectMatchData(record: MatchRecord): MatchData {
  const { match, players, possession, eventLog } = record;
  const createAnalysis = (): MatchAnalysis => analyzeMatch(eventLog, match);
  const createPlayerMap = (): MatchData['playersById'] =>
    new Map(players.map((player) => [player.id, player]));
  return getOrCreate(matchDataByRecord, record, () => ({
    match,
    players,
    possession,
    playersById: getOrCreate(playerMapsByLineup, players, createPlayerMap),
    // Every match without events shares one empty log, while an analysis names its own teams.
    analysis:
      eventLog.versionsById.size === 0
        ? createAnalysis()
        : getOrCreate(analysesByLog, eventLog, createAnalysis),
  }));
}
