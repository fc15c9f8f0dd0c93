import type { Page } from '@playwright/test';

import { VIEWPORTS } from './support/config';
import { expect, FULL_ACCESS, test } from './support/fixtures';
import { getPoint } from './support/Touchscreen';

test.use({ storeAccount: FULL_ACCESS, viewport: VIEWPORTS.tabletLandscape });

/** Replaces the browser's wake lock, which needs a display, with one that shows its state on the root element. */
async function recordWakeLock(page: Page) {
  await page.addInitScript(() => {
    const setState = (state: string) => void (document.documentElement.dataset.wakeLock = state);
    const request = async () => {
      setState('held');
      return { release: async () => setState('released') };
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
  });
}

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('acceptance 8: Play cycles the panels every 15 seconds and the screen stays awake', async ({ page }) => {
  await recordWakeLock(page);
  await page.clock.install();
  await page.goto('/matches/showcase');
  await page.getByRole('button', { name: /Second Screen/ }).click();
  await expect(getButton(page, 'Play')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));

  await getButton(page, 'Play').click();

  const panels = ['score', 'timeline', 'shots', 'possession', 'topPlayer', 'score'];
  for (const [index, panel] of panels.slice(0, -1).entries()) {
    await page.clock.runFor(100);
    await page.clock.fastForward(14_000);
    await expect(page.getByRole('timer')).toHaveText('1');
    await expect(page.getByTestId(`panel-${panel}`)).toBeAttached();
    await page.clock.fastForward(1000);
    await expect(page.getByTestId(`panel-${panels[index + 1]}`)).toBeAttached();
  }
  await expect(page.locator('html')).toHaveAttribute('data-wake-lock', 'held');
});

test('closing releases the wake lock and the landscape lock', async ({ page }) => {
  await recordWakeLock(page);
  await page.goto('/matches/showcase/second-screen');
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-orientation-lock', 'landscape');

  await getButton(page, 'Close').click();

  await expect(page.locator('html')).toHaveAttribute('data-wake-lock', 'released');
  await expect(page.locator('html')).toHaveAttribute('data-orientation-lock', 'default');
});

test('tapping a panel pauses the cycle', async ({ page }) => {
  await page.goto('/matches/showcase/second-screen');
  await getButton(page, 'Play').click();

  await page.getByTestId('panel-score').tap();

  await expect(page.getByText(/Paused/)).toBeVisible();
});

test('a swipe moves to the next panel', async ({ page, touchscreen }) => {
  await page.goto('/matches/showcase/second-screen');
  const panel = page.getByTestId('panel-score');

  await touchscreen.drag(await getPoint(panel, 0.7, 0.5), await getPoint(panel, 0.3, 0.5));

  await expect(page.getByTestId('panel-timeline')).toBeVisible();
});

test('a goal takes over the screen briefly', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'live', minute: 30, events: [] });
  await page.goto(`/matches/${match.id}/second-screen`);
  await getButton(page, 'Play').click();

  await match.deliverGoal({ side: 'away', minute: 30 });

  await expect(page.getByRole('alert')).toContainText(/GOAL.*31'.*0–1/);
  await expect(page.getByRole('alert')).toBeHidden({ timeout: 15_000 });
});

test('a basic-coverage match shows its score and the notice, without a cycle', async ({ page }) => {
  await page.goto('/matches/basic-live/second-screen');

  await expect(page.getByText('Detailed data not available')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeHidden();
});
