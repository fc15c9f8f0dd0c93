import type { Page } from '@playwright/test';

import type { MatchEvent } from '@/api/generated';

/** Returns the event versions that the app has stored for `matchId`, or undefined before its first save. */
export function readCachedEvents(page: Page, matchId: string): Promise<MatchEvent[] | undefined> {
  return page.evaluate(async (id) => {
    const cache = await caches.open('files');
    for (const response of await cache.matchAll()) {
      const text = await response.text();
      const { data } = JSON.parse(text.slice(text.indexOf('\n')));
      if (data?.match?.id === id && data.events) return data.events;
    }
    return undefined;
  }, matchId);
}
