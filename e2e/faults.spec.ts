import type { Page } from '@playwright/test';

import type { MatchControl } from '../dev/feed/control/FeedControl';
import type { Fault, MatchSpec } from '../dev/feed/control/types';
import { readCachedEvents } from './support/deviceCache';
import { test as sharedTest, expect, NETWORK_ERROR } from './support/fixtures';
import { IsolatedStack } from './support/IsolatedStack';
import { SocketProxy } from './support/SocketProxy';

/** Covers the server's longest backoff, and the app's longest wait before it reconnects. */
const RECOVERY_TIMEOUT_MS = 45_000;

/** More than the server has in flight at once, so at least one request has failed and been repeated. */
const FAULTED_REQUEST_COUNT = 4;

/** 0–0 at its minute, and 1–0 once it is played to minute 40. */
const LIVE_MATCH: MatchSpec = {
  status: 'live',
  minute: 20,
  incidents: [{ type: 'goal', side: 'home', minute: 25 }],
};

const test = sharedTest.extend<{ sockets: SocketProxy }, { stack: IsolatedStack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const stack = new IsolatedStack();
      await stack.start();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  stackUrls: ({ stack }, provide) => provide(stack.urls),
  baseURL: ({ stack }, provide) => provide(stack.urls.app),
  sockets: async ({ page }, provide) => provide(await SocketProxy.install(page)),
});

test.describe.configure({ timeout: 180_000 });

async function expectScore(page: Page, homeScore: number, awayScore: number) {
  const name = `Harbour Town ${homeScore}–${awayScore} Riverside United`;
  await expect(page.getByRole('heading', { name }).first()).toBeVisible({ timeout: RECOVERY_TIMEOUT_MS });
}

async function openLiveMatch(page: Page, match: MatchControl, sockets: SocketProxy) {
  await page.goto(`/matches/${match.id}`);
  await expectScore(page, 0, 0);
  await expect.poll(() => sockets.connectionCount).toBe(1);
}

function describeEvents(events: { id: string; seq: number; type: string; isDeleted?: boolean }[] = []) {
  return events
    .filter((event) => !event.isDeleted)
    .map(({ id, seq, type }) => `${id} ${seq} ${type}`)
    .sort();
}

/** Checks the score on screen, then ends the match, which makes the app store the events that it holds. */
async function expectAppToEqualFeed(page: Page, match: MatchControl) {
  const { homeScore, awayScore } = (await match.getFile()).match;
  await expectScore(page, homeScore, awayScore);

  await match.update({ status: 'finished' });
  await expect
    .poll(async () => describeEvents(await readCachedEvents(page, match.id)), {
      timeout: RECOVERY_TIMEOUT_MS,
    })
    .toEqual(describeEvents(await match.getCurrentEvents()));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

const FEED_FAULTS: Record<string, Fault> = {
  'is slower than the timeout': { mode: 'slow', delayMs: 7000 },
  'is down': { mode: 'down' },
  'answers 429': { mode: 'refusing', status: 429, retryAfterSeconds: 2 },
  'answers 503': { mode: 'refusing', status: 503 },
  'sends invalid JSON': { mode: 'invalid-json' },
};

for (const [description, fault] of Object.entries(FEED_FAULTS)) {
  test(`the app catches up after the feed ${description}`, async ({ page, feed, sockets }) => {
    const match = await feed.createMatch(LIVE_MATCH);
    await openLiveMatch(page, match, sockets);

    const earlierCount = (await feed.getRequestCounts()).faulted;
    await feed.setFault(fault);
    await match.playUntil({ minute: 40 });
    await expect
      .poll(async () => (await feed.getRequestCounts()).faulted, { timeout: RECOVERY_TIMEOUT_MS })
      .toBeGreaterThanOrEqual(earlierCount + FAULTED_REQUEST_COUNT);
    await feed.clearFault();

    await expectAppToEqualFeed(page, match);
  });
}

test('the app catches up after the server is killed during ingest', async ({
  page,
  feed,
  sockets,
  stack,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(NETWORK_ERROR);
  const match = await feed.createMatch({ ...LIVE_MATCH, minute: 1, tempo: 3 });
  await openLiveMatch(page, match, sockets);

  // The backlog takes four slow pages, and the server dies while it reads them.
  await match.setFault({ mode: 'slow', delayMs: 1000 });
  await match.playUntil({ minute: 89 });
  await expect
    .poll(async () => (await match.getRequestCounts()).faulted, { intervals: [100] })
    .toBeGreaterThan(2);
  await stack.killServer();
  await match.clearFault();
  await stack.startServer();

  await expectAppToEqualFeed(page, match);
});

test('the app catches up after its socket drops', async ({ page, feed, sockets }) => {
  const match = await feed.createMatch(LIVE_MATCH);
  await openLiveMatch(page, match, sockets);

  await sockets.dropSocket();
  await match.playUntil({ minute: 40 });

  await expect.poll(() => sockets.connectionCount).toBe(2);
  await expectAppToEqualFeed(page, match);
});

test('the app catches up after its socket goes silent', async ({ page, feed, sockets }) => {
  const match = await feed.createMatch(LIVE_MATCH);
  await openLiveMatch(page, match, sockets);

  sockets.silenceSocket();
  await match.playUntil({ minute: 40 });

  await expectAppToEqualFeed(page, match);
});

test('the app catches up after an hour in the background', async ({ page, feed, sockets }) => {
  const match = await feed.createMatch(LIVE_MATCH);
  await page.clock.install();
  await openLiveMatch(page, match, sockets);

  await setVisibility(page, 'hidden');
  await match.playUntil({ minute: 80 });
  await page.clock.fastForward('01:00:00');
  await setVisibility(page, 'visible');

  await expectAppToEqualFeed(page, match);
});

test('a poll that a socket message overtakes does not undo it', async ({ page, feed, sockets }) => {
  const match = await feed.createMatch(LIVE_MATCH);
  await openLiveMatch(page, match, sockets);
  let releasePoll: (() => Promise<void>) | undefined;
  await page.route(
    /\/events\?/,
    async (route) => {
      const response = await route.fetch();
      releasePoll = () => route.fulfill({ response });
    },
    { times: 1 },
  );

  // Returning to the foreground starts a poll and a socket together.
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect.poll(() => releasePoll).toBeDefined();
  await match.deliverGoal();
  await expectScore(page, 1, 0);
  await releasePoll?.();

  await expectAppToEqualFeed(page, match);
});

test('a retracted goal leaves the score and the timeline', async ({ page, feed, sockets }) => {
  const match = await feed.createMatch(LIVE_MATCH);
  await openLiveMatch(page, match, sockets);
  const goal = await match.deliverGoal({ minute: 19 });
  const marker = page.getByTestId('timeline-axis').getByRole('button', { name: /^20', Goal/ });
  await expect(marker).toBeVisible();

  await match.retractEvent(goal.id);

  await expect(marker).toBeHidden();
  await expectAppToEqualFeed(page, match);
});

test('a stored match shows a correction made after full time when it is opened again', async ({
  page,
  feed,
  request,
  stack,
}) => {
  const match = await feed.createMatch({ events: [{ id: 'e1', type: 'goal', minute: 10 }] });
  await page.goto(`/matches/${match.id}`);
  await expectAppToEqualFeed(page, match);
  await page.goto('/');

  await match.correctEvent('e1', { teamId: match.awayTeam.id, playerId: match.getPlayer('away', 9).id });
  await expect
    .poll(
      async () =>
        (await (await request.get(`${stack.urls.server}/matches/${match.id}`)).json()).match.awayScore,
    )
    .toBe(1);
  await page.goto(`/matches/${match.id}`);

  await expectAppToEqualFeed(page, match);
});
