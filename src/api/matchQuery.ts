import type { QueryFunctionContext, UseQueryOptions } from '@tanstack/react-query';

import { createEventLog, listEventVersions } from '@/stats';
import type { FileCache } from '@/storage/fileCache';

import { cachedQueryOptions, toCacheKey, type DataSource, type Snapshot } from './cachedQuery';
import { getMatch, getMatchEvents, type MatchDetail, type MatchEvent, type MatchUpdate } from './generated';
import { hasOutdatedLineups, isSameLog, mergeUpdate, type MatchRecord } from './matchRecord';

const UNFINISHED_MATCH_STALE_MS = 30_000;

type StoredMatch = Omit<MatchRecord, 'eventLog'> & { events: MatchEvent[] };

const getMatchKey = (matchId: string): string[] => ['match', matchId];

/** Stores a match, with its header and lineups as the summary that offline lists and search read. */
export function writeMatchSnapshot(cache: FileCache, snapshot: Snapshot<MatchRecord>): Promise<void> {
  const { eventLog, ...details } = snapshot.data;
  const { match, players } = details;
  const isFinished = match.status === 'finished';
  // A finished match is no newer than its last change, so a raised delay does not hide old results.
  const asOf = isFinished ? Math.min(snapshot.asOf, Date.parse(match.updatedAt)) : snapshot.asOf;
  const summary: Snapshot<MatchDetail> = { ...snapshot, asOf, data: { match, players } };
  const stored: Snapshot<StoredMatch> = { ...summary, data: { ...details, events: listEventVersions(eventLog) } };
  return cache.write(toCacheKey(getMatchKey(match.id)), stored, { summary, isProtected: !isFinished });
}

async function readMatchSnapshot(cache: FileCache, matchId: string): Promise<Snapshot<MatchRecord> | null> {
  const stored = await cache.read<Snapshot<StoredMatch>>(toCacheKey(getMatchKey(matchId)));
  if (!stored) return null;
  const { events, ...details } = stored.data;
  return { ...stored, data: { ...details, eventLog: createEventLog(events) } };
}

export function readMatchSummary(cache: FileCache, matchId: string): Promise<Snapshot<MatchDetail> | null> {
  return cache.readSummary(toCacheKey(getMatchKey(matchId)));
}

async function fetchMatchRecord(
  matchId: string,
  delaySeconds: number,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<MatchRecord> {
  const request = { path: { matchId }, signal, throwOnError: true } as const;
  const fetchUpdate = async (afterSeq: number): Promise<MatchUpdate> =>
    (await getMatchEvents({ ...request, query: { afterSeq, delaySeconds } })).data;
  const fetchPlayers = async (): Promise<MatchDetail['players']> =>
    (await getMatch({ ...request, query: { delaySeconds } })).data.players;
  const fetchWholeMatch = async (): Promise<MatchRecord> => {
    // The lineups come second, so they are never older than the version recorded with them.
    const { match, possession, events } = await fetchUpdate(0);
    const players = await fetchPlayers();
    return { match, possession, eventLog: createEventLog(events), players, lineupVersion: match.lineupVersion };
  };

  const initialRecord = client.getQueryData<MatchRecord>(queryKey);
  if (!initialRecord) return fetchWholeMatch();

  const afterSeq = initialRecord.match.lastEventSeq;
  const update = await fetchUpdate(afterSeq);
  if (!isSameLog(initialRecord, update, afterSeq)) return fetchWholeMatch();

  const lineups = hasOutdatedLineups({ ...initialRecord, match: update.match })
    ? { players: await fetchPlayers(), lineupVersion: update.match.lineupVersion }
    : undefined;

  // A socket message that arrived meanwhile is newer than this response, unless its cursor is lower.
  const latestRecord = client.getQueryData<MatchRecord>(queryKey) ?? initialRecord;
  const isSuperseded =
    latestRecord !== initialRecord && latestRecord.match.lastEventSeq >= update.match.lastEventSeq;
  const record = isSuperseded ? latestRecord : mergeUpdate(latestRecord, update);
  return lineups ? { ...record, ...lineups } : record;
}

export function matchQueryOptions(source: DataSource, matchId: string): UseQueryOptions<MatchRecord> {
  return {
    ...cachedQueryOptions<MatchRecord>(source, {
      key: getMatchKey(matchId),
      fetch: (context) => fetchMatchRecord(matchId, source.delaySeconds, context),
      read: () => readMatchSnapshot(source.cache, matchId),
      write: (snapshot) => writeMatchSnapshot(source.cache, snapshot),
    }),
    staleTime: ({ state }) => (state.data?.match.status === 'finished' ? Infinity : UNFINISHED_MATCH_STALE_MS),
    // `mergeUpdate` already keeps identities, without comparing every event.
    structuralSharing: false,
  };
}
