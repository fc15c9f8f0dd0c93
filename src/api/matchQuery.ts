import type { QueryFunctionContext, UseQueryOptions } from '@tanstack/react-query';

import { createEventLog, listEventVersions } from '@/stats';
import type { FileCache } from '@/storage/fileCache';

import { cachedQueryOptions, toCacheKey, type DataSource, type Snapshot } from './cachedQuery';
import { getMatch, getMatchEvents, type MatchDetail, type MatchEvent, type MatchUpdate } from './generated';
import { mergeUpdate, type MatchRecord } from './matchRecord';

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
  const stored: Snapshot<StoredMatch> = {
    ...summary,
    data: { ...details, events: listEventVersions(eventLog) },
  };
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
  const request = { path: { matchId }, signal };
  const fetchUpdate = async (afterSeq: number): Promise<MatchUpdate> =>
    (await getMatchEvents({ ...request, query: { afterSeq, delaySeconds } })).data;
  const fetchPlayers = async (): Promise<MatchDetail['players']> =>
    (await getMatch({ ...request, query: { delaySeconds } })).data.players;

  const initialRecord = client.getQueryData<MatchRecord>(queryKey);
  let update = await fetchUpdate(initialRecord?.match.lastEventSeq ?? 0);
  const baseRecord = initialRecord?.match.logId === update.match.logId ? initialRecord : undefined;
  // The server's log was rebuilt, so the stored cursor means nothing.
  if (initialRecord && !baseRecord) update = await fetchUpdate(0);

  // The lineups come second, so they are never older than the version recorded with them.
  const { match, possession, events } = update;
  const { lineupVersion } = match;
  const players = baseRecord?.lineupVersion === lineupVersion ? baseRecord.players : await fetchPlayers();

  const latestRecord = client.getQueryData<MatchRecord>(queryKey);
  if (latestRecord?.match.logId !== match.logId) {
    return { match, possession, eventLog: createEventLog(events), players, lineupVersion };
  }
  // A socket message that crossed this request is the newer of the two, unless its cursor is lower.
  const isSuperseded =
    latestRecord !== initialRecord && latestRecord.match.lastEventSeq >= match.lastEventSeq;
  const record = isSuperseded ? latestRecord : mergeUpdate(latestRecord, update);
  return record.lineupVersion === lineupVersion ? record : { ...record, players, lineupVersion };
}

export function matchQueryOptions(source: DataSource, matchId: string): UseQueryOptions<MatchRecord> {
  return {
    ...cachedQueryOptions<MatchRecord>(source, {
      key: getMatchKey(matchId),
      fetch: (context) => fetchMatchRecord(matchId, source.delaySeconds, context),
      read: () => readMatchSnapshot(source.cache, matchId),
      write: (snapshot) => writeMatchSnapshot(source.cache, snapshot),
    }),
    staleTime: ({ state }) =>
      state.data?.match.status === 'finished' ? Infinity : UNFINISHED_MATCH_STALE_MS,
    // `mergeUpdate` already keeps identities, without comparing every event.
    structuralSharing: false,
  };
}
