import { enterAirplaneMode, waitForStoredMatch } from '../support/airplaneMode';
import { NETWORK_ERROR } from '../support/fixtures';
import { denyNotifications, seedFollowedMatches } from '../support/following';
import { expect, scene } from '../support/scene';

scene('no matches', async ({ page }) => {
  await page.goto('/saved');
  await expect(page.getByText('No followed matches')).toBeVisible();
});

scene('matches', async ({ page }) => {
  await seedFollowedMatches(page, ['showcase-live', 'scheduled', 'postponed', 'showcase', 'long-names']);
  await page.goto('/saved');
  await expect(page.getByRole('heading', { name: 'Coming up' })).toBeVisible();
});

scene('matches offline with alerts denied', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await seedFollowedMatches(page, ['showcase-live', 'scheduled', 'unlisted']);
  await denyNotifications(page);
  await page.goto('/saved');
  await expect(page.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  await waitForStoredMatch(page, 'scheduled');
  await enterAirplaneMode(page);
  await page.reload();
  await expect(page.getByText(/Offline – last updated/)).toBeVisible();
});
