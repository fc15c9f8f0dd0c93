import type { Page } from '@playwright/test';

import type { EventFilter } from '@/stats';

import { openChalkboard, selectPeriodPreset } from '../support/chalkboard';
import { FULL_ACCESS } from '../support/fixtures';
import { expect, scene } from '../support/scene';
import {
  breakVideoEncoder,
  denyPhotoPermission,
  openComposer,
  selectOption,
  tapShare,
} from '../support/share';

const PLAYER_PASSES: EventFilter = {
  teamId: 'northbridge',
  playerId: 'northbridge-8',
  categories: ['passes'],
};

scene.use({ storeAccount: FULL_ACCESS });

async function shareChalkboard(page: Page, filter = PLAYER_PASSES): Promise<void> {
  await openChalkboard(page, 'showcase', filter);
  await openComposer(page);
}

async function shareFrom(page: Page, path: string, buttonName?: RegExp): Promise<void> {
  await page.goto(path);
  await openComposer(page, buttonName);
}

scene('chalkboard', ({ page }) => shareChalkboard(page));

scene('wide with filters', async ({ page }) => {
  await shareChalkboard(page, {
    ...PLAYER_PASSES,
    outcome: 'success',
    zone: { area: { kind: 'third', third: 'final' }, point: 'end' },
  });
  await selectOption(page, '16:9');
});

scene('halves', async ({ page }) => {
  await openChalkboard(page, 'showcase', { teamId: 'northbridge', categories: ['shots'] });
  await selectPeriodPreset(page, '1st v 2nd half');
  await openComposer(page);
});

scene('comparison with long names', ({ page }) => shareFrom(page, '/matches/long-names/compare'));

scene('player', ({ page }) => shareFrom(page, '/matches/showcase/players/northbridge-9'));

scene('build-up', ({ page }) => shareFrom(page, '/matches/showcase/build-ups', /^Share the .+ goal$/));

scene('influence with non-Latin names', ({ page }) => shareFrom(page, '/matches/non-latin/players'));

scene('pass network with long names', async ({ page }) => {
  await page.goto('/matches/long-names/players');
  await page.getByRole('radio', { name: 'Pass network' }).tap();
  await openComposer(page);
});

scene('rendering', async ({ page }) => {
  await shareChalkboard(page);
  await selectOption(page, 'Animation');
  await tapShare(page);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /\d\d/, { timeout: 60_000 });
});

scene('video failed', async ({ page }) => {
  await shareChalkboard(page);
  await breakVideoEncoder(page);
  await selectOption(page, 'Animation');
  await tapShare(page);
  await expect(page.getByText(/^Couldn't create video/)).toBeVisible();
});

scene('permission denied', async ({ page }) => {
  await shareChalkboard(page);
  await denyPhotoPermission(page);
  await page.getByRole('button', { name: 'Save to device' }).tap();
  await expect(page.getByText(/^Allow photo access/)).toBeVisible();
});

scene('saved', async ({ page }) => {
  await shareChalkboard(page);
  await page.getByRole('button', { name: 'Save to device' }).tap();
  await expect(page.getByText('Saved to your photos')).toBeVisible();
});

scene('empty', async ({ page, feed }) => {
  const match = await feed.createMatch({ events: [] });
  await openChalkboard(page, match.id);
  await tapShare(page);
  await expect(page.getByText('Nothing to share yet')).toBeVisible();
});
