import { enterAirplaneMode } from '../support/airplaneMode';
import { FULL_ACCESS, NETWORK_ERROR } from '../support/fixtures';
import { expect, scene } from '../support/scene';

scene.use({ storeAccount: { ...FULL_ACCESS, tier: 'patron' } });

scene('overview', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText(/of 200 MB/)).toBeVisible();
});

scene('tv delay', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /TV delay/ }).click();
  await page.getByRole('radio', { name: '30 s' }).click();
});

scene('appearance', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /Appearance/ }).click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeVisible();
});

scene('clear cache', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /Clear cache/ }).click();
  await expect(page.getByText('Clear the cache?')).toBeVisible();
});

scene('feedback', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await page.goto('/feedback');
  const field = page.getByRole('textbox', { name: 'Your message' });
  await field.fill('The pass network is brilliant. Could it show substitutes too?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await enterAirplaneMode(page);
  await field.fill('No signal at the ground, and the timeline still opened.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await field.fill('One more thing: ');
});
