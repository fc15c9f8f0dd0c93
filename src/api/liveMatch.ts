import {
  focusManager,
  hashKey,
  onlineManager,
  QueryObserver,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import { createSnapshot, getPollIntervalMs, type DataSource } from './cachedQuery';
import type { MatchUpdate } from './generated';
import { updateListedMatch } from './listQueries';
import { matchQueryOptions, writeMatchSnapshot } from './matchQuery';
import { hasOutdatedLineups, mergeUpdate, type MatchRecord } from './matchRecord';
import { openMatchSocket } from './matchSocket';

const MATCH_POLL_INTERVAL_MS = 10_000;
const SAVE_INTERVAL_MS = 15_000;

const isFullyStored = (record: MatchRecord | undefined): boolean =>
  record?.match.status === 'finished' && !hasOutdatedLineups(record);

/** Keeps the query of one match current: over a socket, and by polling while no socket delivers. */
class LiveMatch {
  subscriberCount = 0;
  private readonly observer: QueryObserver<MatchRecord>;
  private readonly options: QueryObserverOptions<MatchRecord>;
  private readonly unsubscribers: (() => void)[];
  private socket: { logId: string; close: () => void } | undefined;
  /** When the open socket last delivered a message, or undefined while polling. */
  private lastMessageAt: number | undefined;
  private lastSavedAt = Date.now();

  constructor(
    private readonly client: QueryClient,
    private readonly source: DataSource,
    private readonly matchId: string,
  ) {
    const shouldRefetch = (): 'always' | false => !isFullyStored(this.getRecord()) && 'always';
    this.options = {
      ...matchQueryOptions(source, matchId),
      // Opening a finished match makes one request, which picks up late corrections.
      refetchOnMount: 'always',
      refetchOnWindowFocus: shouldRefetch,
      refetchOnReconnect: shouldRefetch,
      refetchInterval: (query) => this.shouldPoll() && getPollIntervalMs(query, MATCH_POLL_INTERVAL_MS),
    };
    this.observer = new QueryObserver(client, this.options);
    this.unsubscribers = [
      focusManager.subscribe(() => this.reconcileSocket()),
      onlineManager.subscribe(() => this.reconcileSocket()),
      this.observer.subscribe(({ data }) => {
        this.reconcileSocket();
        if (data) updateListedMatch(client, source, data.match);
      }),
    ];
    this.reconcileSocket();
  }

  stop(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.socket?.close();
    this.resumePolling();
  }

  private getRecord(): MatchRecord | undefined {
    return this.client.getQueryData(this.options.queryKey);
  }

  private shouldPoll(): boolean {
    const record = this.getRecord();
    if (record && hasOutdatedLineups(record)) return true;
    return this.lastMessageAt === undefined && !isFullyStored(record);
  }

  /** Holds a socket on the current log while the match can change and the app is open and online. */
  private reconcileSocket(): void {
    const match = this.getRecord()?.match;
    const isActive = focusManager.isFocused() && onlineManager.isOnline();
    const logId = isActive && match?.status !== 'finished' ? match?.logId : undefined;
    if (logId === this.socket?.logId) return;

    this.socket?.close();
    this.socket = logId === undefined ? undefined : { logId, close: this.openSocket() };
    this.resumePolling();
  }

  private openSocket(): () => void {
    return openMatchSocket({
      matchId: this.matchId,
      delaySeconds: this.source.delaySeconds,
      getCursor: () => this.getRecord()?.match.lastEventSeq ?? 0,
      onUpdate: (update) => this.applyUpdate(update),
      onDisconnect: () => this.resumePolling(),
    });
  }

  /** Returns false for an update of another log, and starts loading that log. */
  private applyUpdate(update: MatchUpdate): boolean {
    const record = this.getRecord();
    if (record?.match.logId !== update.match.logId) {
      void this.observer.refetch({ cancelRefetch: false });
      return false;
    }

    const wasPolling = this.lastMessageAt === undefined;
    this.lastMessageAt = Date.now();
    if (wasPolling) this.observer.setOptions(this.options);

    const mergedRecord = mergeUpdate(record, update);
    if (mergedRecord === record) return true;
    this.client.setQueryData(this.options.queryKey, mergedRecord);
    if (hasOutdatedLineups(mergedRecord)) void this.observer.refetch({ cancelRefetch: false });
    if (Date.now() - this.lastSavedAt >= SAVE_INTERVAL_MS) this.save(mergedRecord, Date.now());
    return true;
  }

  /** Ends the socket's turn: stores what it delivered, with the time of its last heartbeat. */
  private resumePolling(): void {
    const receivedAt = this.lastMessageAt;
    const record = this.getRecord();
    if (receivedAt === undefined || !record) return;
    this.lastMessageAt = undefined;
    const updatedAt = Math.max(receivedAt, this.observer.getCurrentResult().dataUpdatedAt);
    this.save(record, updatedAt);
    // This update also makes the observer compute its poll interval again.
    this.client.setQueryData(this.options.queryKey, record, { updatedAt });
  }

  private save(record: MatchRecord, receivedAt: number): void {
    this.lastSavedAt = Date.now();
    void writeMatchSnapshot(this.source.cache, createSnapshot(record, receivedAt, this.source.delaySeconds));
  }
}

const liveMatchesByClient = new WeakMap<QueryClient, Map<string, LiveMatch>>();

/** Keeps a match current until the returned function is called. All subscribers share one socket. */
export function subscribeToMatch(client: QueryClient, source: DataSource, matchId: string): () => void {
  const liveMatches = liveMatchesByClient.get(client) ?? new Map<string, LiveMatch>();
  liveMatchesByClient.set(client, liveMatches);
  const key = hashKey([matchId, source.delaySeconds]);
  const liveMatch = liveMatches.get(key) ?? new LiveMatch(client, source, matchId);
  liveMatches.set(key, liveMatch);
  liveMatch.subscriberCount += 1;

  return () => {
    liveMatch.subscriberCount -= 1;
    if (liveMatch.subscriberCount > 0) return;
    liveMatches.delete(key);
    liveMatch.stop();
  };
}
