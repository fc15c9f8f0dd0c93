import {
  onlineManager,
  queryOptions,
  type QueryClient,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { FileCache } from '@/storage/fileCache';

import { getBackoffMs, isFeedError } from './backoff';
import { sendRequest } from './connection';

export const SERVER_QUERY_KEY = 'server';

/** What every server query depends on. */
export interface DataSource {
  cache: FileCache;
  delaySeconds: number;
}

/** A response as it is stored. Both times are the device's, in epoch milliseconds. */
export interface Snapshot<Data> {
  data: Data;
  receivedAt: number;
  /** The moment of play that `data` shows: `receivedAt` less the TV delay of the request. */
  asOf: number;
}

export interface CachedQuery<Data> {
  key: string[];
  fetch: (context: QueryFunctionContext) => Promise<Data>;
  /** Replaces reading the file of `key`. */
  read?: () => Promise<Snapshot<Data> | null>;
  /** Replaces writing the file of `key`. */
  write?: (snapshot: Snapshot<Data>) => Promise<void>;
}

const feedErrorCountsByQuery = new WeakMap<object, number>();

export const toCacheKey = (key: string[]): string => JSON.stringify(key);

export function createSnapshot<Data>(data: Data, receivedAt: number, delaySeconds: number): Snapshot<Data> {
  return { data, receivedAt, asOf: receivedAt - delaySeconds * 1000 };
}

/** Returns how long `snapshot` must stay hidden to be no newer than the TV delay allows. */
export function getRemainingDelayMs(snapshot: Snapshot<unknown>, delaySeconds: number): number {
  return delaySeconds === 0 ? 0 : Math.max(0, snapshot.asOf + delaySeconds * 1000 - Date.now());
}

/** Returns the time to the next poll of `query`, which grows while the server refuses it. */
export function getPollIntervalMs(query: { state: { error: unknown } }, intervalMs: number): number {
  return getBackoffMs(intervalMs, feedErrorCountsByQuery.get(query) ?? 0, query.state.error);
}

function restoreSnapshot<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  snapshot: Snapshot<Data>,
  delaySeconds: number,
): void {
  const showSnapshot = (): void => {
    if (client.getQueryData(queryKey) !== undefined) return;
    client.setQueryData(queryKey, snapshot.data, { updatedAt: snapshot.receivedAt });
  };
  const remainingDelayMs = getRemainingDelayMs(snapshot, delaySeconds);
  if (remainingDelayMs === 0) showSnapshot();
  else setTimeout(showSnapshot, remainingDelayMs);
}

/**
 * Returns the options of a query that shows its stored response first, then fetches and stores a
 * new one. Offline it pauses, with or without data, and continues when the server answers again.
 */
export function cachedQueryOptions<Data>(
  { cache, delaySeconds }: DataSource,
  {
    key,
    fetch,
    read = () => cache.read<Snapshot<Data>>(toCacheKey(key)),
    write = (snapshot) => cache.write(toCacheKey(key), snapshot),
  }: CachedQuery<Data>,
): UseQueryOptions<Data> {
  // The delay is in the query key, so a change of delay takes the old data off every screen at once.
  const queryKey: QueryKey = [SERVER_QUERY_KEY, delaySeconds, ...key];

  async function restoreAndFetch(context: QueryFunctionContext): Promise<Data> {
    const query = context.client.getQueryCache().find({ queryKey }) ?? {};
    if (context.client.getQueryData(queryKey) === undefined) {
      const snapshot = await read();
      if (snapshot) restoreSnapshot(context.client, queryKey, snapshot, delaySeconds);
    }
    try {
      const data = await sendRequest(() => fetch(context));
      feedErrorCountsByQuery.delete(query);
      void write(createSnapshot(data, Date.now(), delaySeconds));
      return data;
    } catch (error) {
      if (isFeedError(error)) feedErrorCountsByQuery.set(query, (feedErrorCountsByQuery.get(query) ?? 0) + 1);
      throw error;
    }
  }

  return queryOptions({
    queryKey,
    queryFn: restoreAndFetch,
    // The first attempt runs offline too, to read the file. Its retry waits for a connection.
    networkMode: 'offlineFirst',
    retry: () => !onlineManager.isOnline(),
    retryDelay: 0,
  });
}

/** Returns the data of `previousQuery` as a placeholder, unless it was fetched with a shorter delay. */
export function keepDelayedData<Data>(
  data: Data | undefined,
  previousQuery: { queryKey: QueryKey } | undefined,
  { delaySeconds }: DataSource,
): Data | undefined {
  return Number(previousQuery?.queryKey[1]) >= delaySeconds ? data : undefined;
}
