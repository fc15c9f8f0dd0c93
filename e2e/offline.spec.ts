import { enterAirplaneMode, waitForStoredMatch } from './support/airplaneMode';
import { expect, NETWORK_ERROR, test } from './support/fixtures';

const OFFLINE_BANNER = /^Offline – last updated \d\d:\d\d$/;
const SHOWCASE_SCORE = { name: 'Northbridge City 3–2 Calder United' };

test.beforeEach(({ allowConsoleMessage }) => allowConsoleMessage(NETWORK_ERROR));

test('acceptance 1: a fresh install lists the competitions and has nothing saved', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Albion League/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText('No followed matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Comparisons, 0' }).click();
  await expect(page.getByText('No saved comparisons')).toBeVisible();
});

test('acceptance 7: a viewed match opens in airplane mode, with the banner and no dialog', async ({
  page,
}) => {
  await page.goto('/matches/showcase');
  await expect(page.getByRole('heading', SHOWCASE_SCORE)).toBeVisible();
  await waitForStoredMatch(page, 'showcase');

  await enterAirplaneMode(page);
  await page.reload();

  await expect(page.getByRole('heading', SHOWCASE_SCORE)).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER).filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
});

test('a match that was never viewed says so, and loads when the connection returns', async ({ page }) => {
  const leaveAirplaneMode = await enterAirplaneMode(page);
  await page.goto('/matches/showcase');
  await expect(page.getByText('Not available offline').last()).toBeVisible();
  await leaveAirplaneMode();
  await expect(page.getByRole('heading', SHOWCASE_SCORE)).toBeVisible();
});

test('clearing the cache removes viewed matches and keeps followed ones', async ({ page }) => {
  await page.goto('/matches/scheduled');
  await page.getByRole('switch', { name: 'Follow match' }).click();
  await expect(page.getByRole('switch', { name: 'Follow match' })).toBeChecked();
  await waitForStoredMatch(page, 'scheduled');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: /^Clear cache/ }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(page.getByText('0 MB of 200 MB')).toBeVisible();

  await enterAirplaneMode(page);
  await page.goto('/matches/scheduled');
  await expect(page.getByText('Not available offline').last()).toBeVisible();
  await page.goto('/saved');
  await expect(page.getByRole('radio', { name: 'Matches, 1' })).toBeVisible();
});
