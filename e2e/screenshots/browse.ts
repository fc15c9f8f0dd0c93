import type { Page } from '@playwright/test';

import { NETWORK_ERROR } from '../support/fixtures';
import { expect, scene } from '../support/scene';

const COMPETITIONS_URL = /\/competitions(\?|$)/;

async function openFixtures(page: Page, competitionId = 'albion-league') {
  await page.goto(`/competitions/${competitionId}`);
  await expect(page.getByText(/^\d+ match(es)?$/).last()).toBeVisible();
}

scene('competitions', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Live now')).toBeVisible();
});

scene('competitions loading', async ({ page }) => {
  await page.route(COMPETITIONS_URL, () => {});
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

scene('competitions empty', async ({ page }) => {
  await page.route(COMPETITIONS_URL, (route) => route.fulfill({ json: [] }));
  await page.goto('/');
  await expect(page.getByText('No competitions yet')).toBeVisible();
});

scene('competitions error', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await page.route(COMPETITIONS_URL, (route) => route.fulfill({ status: 500 }));
  await page.goto('/');
  await expect(page.getByText("Couldn't load this")).toBeVisible();
});

scene('fixtures', ({ page }) => openFixtures(page));

scene('fixtures with unusual names', ({ page }) => openFixtures(page, 'invitational'));

scene('fixtures offline', async ({ page, context, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await openFixtures(page);
  await context.setOffline(true);
  await expect(page.getByText(/Offline – last updated/).last()).toBeVisible();
});

scene('fixtures empty', async ({ page }) => {
  await page.route(/\/competitions\/.*\/matches/, (route) => route.fulfill({ json: [] }));
  await page.goto('/competitions/albion-league');
  await expect(page.getByText('No fixtures in this range')).toBeVisible();
});

scene('calendar', { tag: '@phone' }, async ({ page }) => {
  await openFixtures(page);
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await expect(page.getByRole('button', { name: 'Go to today' })).toBeInViewport({ ratio: 1 });
});

scene('pre-match', async ({ page }) => {
  await page.goto('/matches/scheduled');
  await expect(page.getByText('Recent form')).toBeVisible();
});

scene('pre-match of new teams', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'scheduled' });
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByText('Recent form')).toBeVisible();
});
