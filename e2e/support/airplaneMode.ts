import { expect, type Page } from '@playwright/test';

import { getStackUrls } from './stack';

const SERVER_ADDRESS = new RegExp(`^[a-z]+://[^/]+:${new URL(getStackUrls().server).port}/`);

/**
 * Makes the server unreachable until the returned function is called. The bundle still loads, as an
 * installed app's does, so a reload is a cold start without a connection.
 */
export async function enterAirplaneMode(page: Page): Promise<() => Promise<void>> {
  await page.route(SERVER_ADDRESS, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(SERVER_ADDRESS);
}

/** Waits until a cached response, whether a list or the match itself, holds `matchId`. */
export async function waitForStoredMatch(page: Page, matchId: string): Promise<void> {
  const readFiles = () =>
    page.evaluate(async () => {
      const responses = await (await caches.open('files')).matchAll();
      return (await Promise.all(responses.map((response) => response.text()))).join();
    });
  await expect.poll(async () => (await readFiles()).includes(`"id":"${matchId}"`)).toBe(true);
}
