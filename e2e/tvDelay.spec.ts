import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getShownAlerts, seedFollowedMatches, waitForLiveMatch } from './support/following';

const DELAY_SECONDS = 30;
const getScore = (page: Page, score: string) =>
  page.getByRole('heading', { name: `Harbour Town ${score} Riverside United` });

/** Records when the label of any element, on any mounted screen and across reloads, first shows 1–0. */
async function recordGoalSighting(page: Page, teamName: string): Promise<() => Promise<number>> {
  await page.addInitScript((label) => {
    new MutationObserver(() => {
      const isShown = document.querySelector(`[aria-label*="${label}"]`) !== null;
      if (isShown && !localStorage.getItem('goalSeenAt'))
        localStorage.setItem('goalSeenAt', String(Date.now()));
    }).observe(document, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
  }, `${teamName} 1–0`);
  return () => page.evaluate(() => Number(localStorage.getItem('goalSeenAt')));
}

test.describe('with a delay', () => {
  test.use({ preferences: { tvDelaySeconds: DELAY_SECONDS } });

  test('a delayed goal appears on no screen before its time', async ({ page, feed }) => {
    test.slow();
    const homeTeam = { name: 'Lagford', shortName: 'Lagford' };
    const match = await feed.createMatch({ status: 'live', events: [], homeTeam });
    const listRow = page.getByRole('button', { name: /^Lagford 0–0/ }).filter({ visible: true });
    const getGoalSeenAt = await recordGoalSighting(page, homeTeam.name);
    await seedFollowedMatches(page, [match.id]);
    const liveMatch = waitForLiveMatch(page, match.id);
    await page.goto('/saved');
    await liveMatch;
    await expect(listRow.last()).toBeVisible();

    const dueAt = Date.now() + DELAY_SECONDS * 1000;
    await match.deliverGoal({ side: 'home' });
    // A cold start, the home list and the hub each ask the server again.
    await page.reload();
    await page.getByRole('tab', { name: 'Matches' }).click();
    await page.getByRole('tab', { name: 'Saved' }).click();
    await listRow.last().click();
    await expect(page.getByRole('button', { name: `TV delay, ${DELAY_SECONDS} s` }).last()).toBeVisible();
    expect(await getShownAlerts(page)).toEqual([]);

    await expect(page.getByRole('heading', { name: /^Lagford 1–0/ })).toBeVisible({ timeout: 60_000 });
    expect(await getGoalSeenAt()).toBeGreaterThanOrEqual(dueAt);
    await expect.poll(() => getShownAlerts(page)).toHaveLength(1);
  });
});

test('raising the delay in the hub takes a fresh goal off the screen', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'live', events: [] });
  await page.goto(`/matches/${match.id}`);
  await expect(getScore(page, '0–0')).toBeVisible();
  await match.deliverGoal({ side: 'home' });
  await expect(getScore(page, '1–0')).toBeVisible();

  await page.getByRole('button', { name: 'TV delay, Off' }).click();
  await page.getByRole('radio', { name: '90 s' }).click();
  await page.getByRole('button', { name: 'Set delay' }).click();

  await expect(getScore(page, '0–0')).toBeVisible();
});
