import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import {
  cachedQueryOptions,
  getPollIntervalMs,
  SERVER_QUERY_KEY,
  toCacheKey,
  type DataSource,
  type Snapshot,
} from './cachedQuery';
import {
  getPreMatch,
  listCompetitions,
  listFixtures,
  listKickoffs,
  listLiveMatches,
  listMatches,
  type Competition,
  type Match,
  type PreMatch,
} from './generated';
import { readMatchSummary } from './matchQuery';

const LIST_POLL_INTERVAL_MS = 30_000;
const SCORES_STALE_MS = 5_000;
const CALENDAR_STALE_MS = 5 * 60_000;
const MAX_IDS_PER_REQUEST = 100;

/** Polls a list of matches until all of them are finished. */
const MATCH_LIST_OPTIONS: Partial<UseQueryOptions<Match[]>> = {
  staleTime: SCORES_STALE_MS,
  refetchInterval: (query) =>
    !query.state.data?.every((match) => match.status === 'finished') &&
    getPollIntervalMs(query, LIST_POLL_INTERVAL_MS),
};

export function competitionsQueryOptions({ cache }: DataSource): UseQueryOptions<Competition[]> {
  return {
    ...cachedQueryOptions(
      { cache, delaySeconds: 0 },
      {
        key: ['competitions'],
        fetch: async ({ signal }) => (await listCompetitions({ signal })).data,
      },
    ),
    staleTime: CALENDAR_STALE_MS,
  };
}

export function kickoffsQueryOptions(
  { cache }: DataSource,
  competitionId: string,
): UseQueryOptions<string[]> {
  return {
    ...cachedQueryOptions(
      { cache, delaySeconds: 0 },
      {
        key: ['kickoffs', competitionId],
        fetch: async ({ signal }) => (await listKickoffs({ path: { competitionId }, signal })).data,
      },
    ),
    staleTime: CALENDAR_STALE_MS,
  };
}

export function liveMatchesQueryOptions(source: DataSource): UseQueryOptions<Match[]> {
  const query = { delaySeconds: source.delaySeconds };
  return {
    ...cachedQueryOptions(source, {
      key: ['live'],
      fetch: async ({ signal }) => (await listLiveMatches({ query, signal })).data,
    }),
    staleTime: SCORES_STALE_MS,
    refetchInterval: (liveQuery) => getPollIntervalMs(liveQuery, LIST_POLL_INTERVAL_MS),
  };
}

export function fixturesQueryOptions(
  source: DataSource,
  competitionId: string,
  fromDate: Date,
  toDate: Date,
): UseQueryOptions<Match[]> {
  const query = { from: fromDate.toISOString(), to: toDate.toISOString(), delaySeconds: source.delaySeconds };
  return {
    ...cachedQueryOptions(source, {
      key: ['fixtures', competitionId, query.from, query.to],
      fetch: async ({ signal }) => (await listFixtures({ path: { competitionId }, query, signal })).data,
    }),
    ...MATCH_LIST_OPTIONS,
  };
}

async function fetchMatches(matchIds: string[], delaySeconds: number, signal: AbortSignal): Promise<Match[]> {
  const matches: Match[] = [];
  for (let index = 0; index < matchIds.length; index += MAX_IDS_PER_REQUEST) {
    const query = { id: matchIds.slice(index, index + MAX_IDS_PER_REQUEST), delaySeconds };
    matches.push(...(await listMatches({ query, signal })).data);
  }
  return matches;
}

/** Assembles a list from the matches that were opened, for a set of ids that was never fetched. */
async function readOpenedMatches(
  { cache }: DataSource,
  matchIds: string[],
): Promise<Snapshot<Match[]> | null> {
  const results = await Promise.all(matchIds.map((matchId) => readMatchSummary(cache, matchId)));
  const summaries = results.filter((summary) => summary !== null);
  if (summaries.length === 0) return null;
  return {
    data: summaries.map((summary) => summary.data.match),
    receivedAt: Math.min(...summaries.map((summary) => summary.receivedAt)),
    asOf: Math.max(...summaries.map((summary) => summary.asOf)),
  };
}

export function matchesQueryOptions(source: DataSource, matchIds: string[]): UseQueryOptions<Match[]> {
  const sortedIds = [...new Set(matchIds)].sort();
  const key = ['matches', ...sortedIds];
  return {
    ...cachedQueryOptions<Match[]>(source, {
      key,
      fetch: ({ signal }) => fetchMatches(sortedIds, source.delaySeconds, signal),
      read: async () => (await source.cache.read(toCacheKey(key))) ?? readOpenedMatches(source, sortedIds),
    }),
    ...MATCH_LIST_OPTIONS,
    ...(sortedIds.length === 0 && { initialData: [], staleTime: Infinity }),
  };
}

export function preMatchQueryOptions(source: DataSource, matchId: string): UseQueryOptions<PreMatch> {
  const query = { delaySeconds: source.delaySeconds };
  return {
    ...cachedQueryOptions(source, {
      key: ['preMatch', matchId],
      fetch: async ({ signal }) => (await getPreMatch({ path: { matchId }, query, signal })).data,
    }),
    staleTime: CALENDAR_STALE_MS,
  };
}

/** Copies a new score or status of an open match into the lists that show it, ahead of their next poll. */
export function updateListedMatch(client: QueryClient, { delaySeconds }: DataSource, match: Match): void {
  const isOutdated = (listed: Match): boolean =>
    listed.id === match.id &&
    Date.parse(listed.updatedAt) < Date.parse(match.updatedAt) &&
    (['status', 'homeScore', 'awayScore'] as const).some((field) => listed[field] !== match[field]);

  for (const list of ['live', 'fixtures', 'matches']) {
    const lists = client.getQueriesData<Match[]>({ queryKey: [SERVER_QUERY_KEY, delaySeconds, list] });
    for (const [queryKey, matches] of lists) {
      if (!matches?.some(isOutdated)) continue;
      const updatedMatches = matches.map((listed) => (isOutdated(listed) ? match : listed));
      client.setQueryData(queryKey, updatedMatches, {
        updatedAt: client.getQueryState(queryKey)?.dataUpdatedAt,
      });
    }
  }
}
