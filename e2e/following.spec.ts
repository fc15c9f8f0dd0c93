import { NOTIFIER_KEYS } from '../dev/services/browserNotifier';
import { expect, test } from './support/fixtures';
import {
  denyNotifications,
  getScheduledAlerts,
  getShownAlerts,
  seedFollowedMatches,
  waitForLiveMatch,
} from './support/following';

test('following schedules the kick-off alert, and unfollowing on Saved cancels it', async ({
  page,
  feed,
}) => {
  const kickoffUtc = new Date(Date.now() + 3_600_000).toISOString().replace(/\.\d+/, '');
  const match = await feed.createMatch({ status: 'scheduled', kickoffUtc });
  await page.goto(`/matches/${match.id}`);
  await page.getByRole('switch', { name: 'Follow match' }).click();
  await expect
    .poll(() => getScheduledAlerts(page))
    .toMatchObject([{ matchId: match.id, deliverAt: Date.parse(kickoffUtc) }]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('button', { name: /^Unfollow/ }).click();
  await expect(page.getByText('No followed matches')).toBeVisible();
  await expect.poll(() => getScheduledAlerts(page)).toEqual([]);
});

test('the Follow switch works when notifications are denied', async ({ page }) => {
  await denyNotifications(page);
  await page.goto('/matches/scheduled');
  await page.getByRole('switch', { name: 'Follow match' }).click();
  await expect(page.getByRole('switch', { name: 'Follow match' })).toBeChecked();
  await expect(page.getByText('Enable notifications in settings')).toBeVisible();
});

test('a goal raises one alert on another screen, and tapping it opens the match', async ({ page, feed }) => {
  const match = await feed.createMatch({
    status: 'live',
    events: [{ type: 'goal', side: 'away', minute: 5 }],
  });
  await seedFollowedMatches(page, [match.id]);
  const liveMatch = waitForLiveMatch(page, match.id);
  await page.goto('/settings');
  await liveMatch;

  await match.deliverGoal({ side: 'home' });
  await page.getByTestId('notification').click();

  await expect(page.getByRole('heading', { name: 'Harbour Town 1–1 Riverside United' })).toBeVisible();
  expect(await getShownAlerts(page)).toMatchObject([
    { title: 'Goal for Harbour Town!', body: expect.stringContaining(match.getPlayer('home', 9).name) },
  ]);
});

test('an alert that starts the app opens its match', async ({ page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'showcase'), NOTIFIER_KEYS.launchMatchId);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Northbridge City 3–2 Calder United' })).toBeVisible();
});
