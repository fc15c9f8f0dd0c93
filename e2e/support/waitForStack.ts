import { expect } from '@playwright/test';

import { getStackUrls } from './stack';

const START_TIMEOUT_MS = 120_000;

/** Waits until the server at `serverUrl` has stored the match with `matchId`. */
export async function waitForMatch(serverUrl: string, matchId: string): Promise<void> {
  await expect(async () => {
    const response = await fetch(`${serverUrl}/matches/${matchId}`);
    expect(response.status, await response.text()).toBe(200);
  }).toPass({ timeout: START_TIMEOUT_MS, intervals: [100] });
}

/** Metro builds a bundle on its first request, which can outlast a test's timeout. */
async function requestBundle(appUrl: string): Promise<void> {
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, appUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview's bundle failed to build: ${body}`);
}

export default async function waitForStack(): Promise<void> {
  const urls = getStackUrls();
  await Promise.all([waitForMatch(urls.server, 'showcase'), requestBundle(urls.app)]);
}
