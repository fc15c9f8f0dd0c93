import { replaceEqualDeep } from '@tanstack/react-query';

import { mergeEvents, type EventLog } from '@/stats';

import type { Match, MatchUpdate, Player, PossessionSample } from './generated';

/** Everything that the device holds of one match. It is stored as one file. */
export interface MatchRecord {
  /** From the last merged update, so its `lastEventSeq` is the cursor of `eventLog`. */
  match: Match;
  eventLog: EventLog;
  possession: PossessionSample[];
  players: Player[];
  /** The version of `players`. It differs from the match's until the lineups are reloaded. */
  lineupVersion: Match['lineupVersion'];
}

/**
 * Merges a poll response or a socket message of the same log. Each part that did not change keeps
 * its identity, and an update that is outdated or changes nothing returns `record` itself.
 */
export function mergeUpdate(record: MatchRecord, update: MatchUpdate): MatchRecord {
  if (update.match.lastEventSeq < record.match.lastEventSeq) return record;

  const eventLog = mergeEvents(record.eventLog, update.events);
  // `fetchedAt` moves with every read of the feed, and is no change to the match.
  const match = replaceEqualDeep(record.match, { ...update.match, fetchedAt: record.match.fetchedAt });
  const possession = replaceEqualDeep(record.possession, update.possession);
  const isUnchanged =
    eventLog === record.eventLog && match === record.match && possession === record.possession;
  return isUnchanged ? record : { ...record, match, possession, eventLog };
}

export function hasOutdatedLineups(record: MatchRecord): boolean {
  return record.lineupVersion !== record.match.lineupVersion;
}
