import { QueryClient } from '@tanstack/react-query';

import { subscribeToMatch } from '@/api/liveMatch';
import { matchQueryOptions } from '@/api/matchQuery';
import type { MatchRecord } from '@/api/matchRecord';
import { FileCache } from '@/storage/fileCache';

import { MATCH_ID } from './builders';
import { createMemoryFileStore } from './memoryFileStore';

const cleanups: (() => void)[] = [];

export const advanceTime = (durationMs = 0): Promise<void> => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the app's data layer from nothing but `fileStore`, and holds the match live. Needs fake timers. */
export async function openMatch({ fileStore = createMemoryFileStore(), delaySeconds = 0 } = {}) {
  const client = new QueryClient();
  client.mount();
  const source = { cache: new FileCache(fileStore), delaySeconds };
  const { queryKey } = matchQueryOptions(source, MATCH_ID);
  const release = subscribeToMatch(client, source, MATCH_ID);
  cleanups.push(
    release,
    () => client.unmount(),
    () => client.clear(),
  );
  await advanceTime(1);
  return {
    client,
    source,
    fileStore,
    getState: () => client.getQueryState<MatchRecord>(queryKey),
    getRecord: () => client.getQueryData<MatchRecord>(queryKey),
    getEventIds: () => client.getQueryData<MatchRecord>(queryKey)?.eventLog.events.map(({ id }) => id),
    async close() {
      release();
      await advanceTime();
    },
  };
}

export function closeMatches(): void {
  cleanups.splice(0).forEach((cleanup) => cleanup());
}
