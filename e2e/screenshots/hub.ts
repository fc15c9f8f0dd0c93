import type { Page } from '@playwright/test';

import { NETWORK_ERROR } from '../support/fixtures';
import { expect, scene } from '../support/scene';

async function openTimeline(page: Page, matchId: string): Promise<void> {
  await page.goto(`/matches/${matchId}`);
  await expect(page.getByRole('slider', { name: 'Period end' })).toBeVisible();
}

for (const matchId of ['showcase', 'showcase-live', 'halftime', 'eight-goals', 'long-names', 'basic']) {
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

scene('postponed', async ({ page }) => {
  await page.goto('/matches/postponed');
  await expect(page.getByText('This match is postponed')).toBeVisible();
});

scene('unknown match', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await page.goto('/matches/no-such-match');
  await expect(page.getByText('Match not found')).toBeVisible();
});
