import type { Page } from '@playwright/test';

import { EVENT_CATEGORIES, type EventFilter } from '@/stats';

import { openChalkboard, selectPeriodPreset, tapPitch } from '../support/chalkboard';
import { FULL_ACCESS } from '../support/fixtures';
import { expect, scene } from '../support/scene';

const TEAM_PASSES: EventFilter = { teamId: 'northbridge', categories: ['passes'] };
const PLAYER_PASSES: EventFilter = { ...TEAM_PASSES, playerId: 'northbridge-8' };

async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).tap();
}

scene('free shots', async ({ page }) => {
  await openChalkboard(page, 'showcase');
});

scene.describe('subscriber', () => {
  scene.use({ storeAccount: FULL_ACCESS });

  scene('team passes', async ({ page }) => {
    await openChalkboard(page, 'showcase', TEAM_PASSES);
  });

  scene('selected pass', async ({ page }) => {
    await openChalkboard(page, 'showcase', PLAYER_PASSES);
    await tapPitch(page, { x: 55, y: 60 });
    await expect(page.getByTestId('callout')).toBeVisible();
  });

  scene('defending', async ({ page }) => {
    await openChalkboard(page, 'showcase', {
      ...TEAM_PASSES,
      categories: ['tackles', 'interceptions', 'fouls'],
    });
  });

  scene('heat grid cell', async ({ page }) => {
    await openChalkboard(page, 'showcase', {
      ...PLAYER_PASSES,
      categories: [...EVENT_CATEGORIES],
      zone: { area: { kind: 'cells', cells: [15] }, point: 'start' },
    });
  });

  scene('halves', async ({ page }) => {
    await openChalkboard(page, 'showcase', PLAYER_PASSES);
    await selectPeriodPreset(page, '1st v 2nd half');
  });

  scene('player picker', async ({ page }) => {
    await openChalkboard(page, 'showcase', PLAYER_PASSES);
    await tapButton(page, /^Player:/);
  });

  scene('filters', async ({ page }) => {
    await openChalkboard(page, 'showcase', { ...TEAM_PASSES, zone: { area: { kind: 'box' }, point: 'end' } });
    await tapButton(page, 'Filters');
  });

  scene('empty', async ({ page }) => {
    await openChalkboard(page, 'showcase', {
      ...TEAM_PASSES,
      playerId: 'northbridge-1',
      categories: ['shots'],
    });
  });

  scene('zoom', async ({ page }) => {
    await openChalkboard(page, 'showcase', TEAM_PASSES);
    await tapButton(page, 'Expand the pitch');
    await tapButton(page, 'Zoom in');
    await page.getByTestId('zoom-pitch').tap();
    await expect(page.getByTestId('selected-event')).toBeVisible();
  });
});
