import type { Page } from '@playwright/test';

import { enterAirplaneMode } from '../support/airplaneMode';
import { NETWORK_ERROR } from '../support/fixtures';
import { expect, scene } from '../support/scene';
import { getStackUrls } from '../support/stack';

async function openTimeline(page: Page, matchId: string): Promise<void> {
  await page.goto(`/matches/${matchId}`);
  await expect(page.getByRole('slider', { name: 'Period end' })).toBeVisible();
}

/** Matches the server's routes for `matchId`, and not the preview's page of the same path. */
function getMatchUrlPattern(matchId: string): RegExp {
  return new RegExp(`:${new URL(getStackUrls().server).port}/matches/${matchId}`);
}

const MATCH_IDS = [
  'showcase',
  'showcase-live',
  'goalless',
  'eight-goals',
  'shootout',
  'same-colour',
  'long-names',
  'non-latin',
  'basic',
];

for (const matchId of MATCH_IDS) {
  scene(`timeline ${matchId}`, ({ page }) => openTimeline(page, matchId));
}

for (const name of ['2nd half', '1st v 2nd half', 'Momentum', 'xG']) {
  scene(`timeline with ${name}`, async ({ page }) => {
    await openTimeline(page, 'showcase');
    await page.getByRole('radio', { name, exact: true }).tap();
  });
}

for (const kind of ['Goal', 'Substitution']) {
  scene(`${kind.toLowerCase()} sheet`, async ({ page }) => {
    await openTimeline(page, 'showcase');
    await page
      .getByTestId('timeline-axis')
      .getByRole('button', { name: `', ${kind},` })
      .first()
      .tap();
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}

scene('event list', async ({ page }) => {
  await openTimeline(page, 'showcase');
  await page.getByRole('region', { name: 'Match events' }).getByText('Half-time').scrollIntoViewIfNeeded();
});

scene('shootout', async ({ page }) => {
  await openTimeline(page, 'shootout');
  await page.getByRole('region', { name: 'Penalty shoot-out' }).scrollIntoViewIfNeeded();
});

scene('first minute', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'live', minute: 0, events: [{ type: 'pass' }] });
  await openTimeline(page, match.id);
});

scene('half-time', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'halftime' });
  await openTimeline(page, match.id);
});

scene('stale', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'live', minute: 62 });
  // The server marks a match stale after 30 minutes, so the scene sets `isStale` in its responses.
  await page.routeWebSocket(getMatchUrlPattern(match.id), () => {});
  await page.route(getMatchUrlPattern(match.id), async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"isStale":\s*false/, '"isStale":true');
    await route.fulfill({ response, body });
  });
  await openTimeline(page, match.id);
  await expect(page.getByText(/No updates since/).last()).toBeVisible();
});

scene('loading', async ({ page }) => {
  await page.route(getMatchUrlPattern('showcase'), () => {});
  await page.goto('/matches/showcase');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
});

scene('offline', async ({ page, context, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await openTimeline(page, 'first-half');
  await context.setOffline(true);
  await expect(page.getByText(/Offline – last updated/).last()).toBeVisible();
});

scene('offline and never viewed', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await enterAirplaneMode(page);
  await page.goto('/matches/showcase');
  await expect(page.getByText('Not available offline').last()).toBeVisible();
});

scene('postponed', async ({ page }) => {
  await page.goto('/matches/postponed');
  await expect(page.getByText('This match is postponed')).toBeVisible();
});

scene('unknown match', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await page.goto('/matches/no-such-match');
  await expect(page.getByText('Match not found')).toBeVisible();
});
