import type { EventSpec } from '../dev/feed/control/types';
import { selectPeriodPreset } from './support/chalkboard';
import { expect, FULL_ACCESS, test } from './support/fixtures';

const playerNames = { home: { 8: 'A. Ash', 9: 'B. Birch' }, away: { 4: 'D. Dale' } };

/** Ash and Birch exchange three passes, and Birch scores. Dale wins a tackle in the second half. */
const events: EventSpec[] = [
  { shirtNumber: 8, minute: 10, second: 0, x: 40, y: 30, endX: 55, endY: 60 },
  { shirtNumber: 9, minute: 10, second: 2, x: 55, y: 60, endX: 70, endY: 30 },
  { shirtNumber: 8, minute: 10, second: 4, x: 70, y: 30, endX: 90, endY: 55 },
  { shirtNumber: 9, minute: 10, second: 6, x: 90, y: 55, type: 'goal' },
  { shirtNumber: 8, minute: 20, x: 20, y: 20, endX: 30, endY: 20, outcome: 'fail' },
  { side: 'away', shirtNumber: 4, period: 2, minute: 60, type: 'tackle' },
];

test("a fan sees a player's counts, and a lock in place of the heat grid", async ({ page, feed }) => {
  const match = await feed.createMatch({ playerNames, events });
  await page.goto(`/matches/${match.id}/players`);

  await page.getByRole('button', { name: /^B\. Birch, Forward/ }).tap();

  await expect(page.getByLabel('Goals: 1')).toBeVisible();
  await expect(page.getByText('Actions by zone')).toBeHidden();
  await page.getByRole('button', { name: 'Unlock' }).tap();
  await expect(page).toHaveURL(/subscribe/);
});

test.describe('with Full Access', () => {
  test.use({ storeAccount: FULL_ACCESS });

  test('top players follow the period across both teams', async ({ page, feed }) => {
    const match = await feed.createMatch({ playerNames, events });
    await page.goto(`/matches/${match.id}/players`);
    const rows = page.getByRole('button', { name: /, Influence / });
    await page.getByRole('radio', { name: 'Top players' }).tap();
    await expect(rows).toHaveText([/B\. Birch.*12\.0/, /A\. Ash.*4\.0/, /D\. Dale.*1\.5/]);

    await selectPeriodPreset(page, '2nd half');

    await expect(rows).toHaveText([/D\. Dale.*1\.5/]);
  });

  test('a pass combination opens its passes on the chalkboard', async ({ page, feed }) => {
    const match = await feed.createMatch({ playerNames, events });
    await page.goto(`/matches/${match.id}/players`);
    await page.getByRole('radio', { name: 'Pass network' }).tap();

    await page.getByRole('button', { name: 'A. Ash and B. Birch, 3 passes' }).tap();

    await expect(page.getByTestId('chalkboard-pitch')).toBeVisible();
    await expect(page.getByTestId('event-row')).toHaveCount(3);
  });

  test("a heat cell opens the player's events there on the chalkboard", async ({ page, feed }) => {
    const match = await feed.createMatch({ playerNames, events });
    await page.goto(`/matches/${match.id}/players`);
    await page.getByRole('button', { name: /^B\. Birch, Forward/ }).tap();

    await page.getByRole('button', { name: "1 action, right of centre, by the opponents' goal line" }).tap();

    await expect(page.getByTestId('chalkboard-pitch')).toBeVisible();
    await expect(page.getByTestId('event-row')).toHaveText([/Goal/]);
  });

  test('Player Detail updates when the player scores', async ({ page, feed }) => {
    const match = await feed.createMatch({ status: 'live', minute: 30, events: [] });
    await page.goto(`/matches/${match.id}/players/${match.getPlayer('home', 9).id}`);
    await expect(page.getByLabel('Influence 0.0')).toBeVisible();

    await match.deliverGoal({ side: 'home', shirtNumber: 9 });

    await expect(page.getByLabel('Influence 12.0')).toBeVisible();
  });
});
