import { subDays } from 'date-fns';

import type { EventSpec } from '../dev/feed/control/types';
import { selectPeriodPreset } from './support/chalkboard';
import { expect, FULL_ACCESS, test } from './support/fixtures';

const playerNames = { home: { 8: 'A. Ash', 9: 'B. Birch' } };

const events: EventSpec[] = [
  { shirtNumber: 8, minute: 10, second: 0, x: 70, y: 30, endX: 90, endY: 50 },
  { shirtNumber: 9, minute: 10, second: 2, x: 90, y: 50, type: 'goal' },
  { side: 'away', period: 2, minute: 60, x: 89, y: 50, type: 'goal', setPiece: 'penalty' },
];

test.describe('with a subscription that expired yesterday', () => {
  test.use({ storeAccount: { tier: 'full', expiresAt: subDays(new Date(), 1).toISOString() } });

  test('acceptance 11: Build-ups is locked after an online check', async ({ page }) => {
    await page.goto('/matches/showcase');

    await page.getByRole('tab', { name: 'Build-ups, locked' }).tap();

    await expect(page).toHaveURL(/subscribe/);
    await expect(page.getByTestId('build-up')).toHaveCount(0);
  });

  test('a link to Build-ups is locked', async ({ page }) => {
    await page.goto('/matches/showcase/build-ups');

    await expect(page.getByText('Replay every goal')).toBeVisible();
    await expect(page.getByTestId('build-up')).toHaveCount(0);
  });
});

test.describe('with Full Access', () => {
  test.use({ storeAccount: FULL_ACCESS });

  test('a build-up plays from its first step to the goal', async ({ page, feed }) => {
    const match = await feed.createMatch({ playerNames, events });
    await page.goto(`/matches/${match.id}/build-ups`);

    await page.getByRole('button', { name: 'Play', exact: true }).tap();

    await expect(page.getByText('Ash finds Birch')).toBeVisible();
    await expect(page.getByText('Birch scores from 11 m')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  });

  test('the cards follow the period', async ({ page, feed }) => {
    const match = await feed.createMatch({ playerNames, events });
    await page.goto(`/matches/${match.id}/build-ups`);
    await expect(page.getByTestId('build-up')).toHaveCount(2);

    await selectPeriodPreset(page, '2nd half');

    await expect(page.getByTestId('build-up')).toHaveText([/Scored from the spot/]);
  });

  test('a linked goal scrolls into view and plays', async ({ page, feed }) => {
    const moves = [10, 20, 30, 40].flatMap((minute) =>
      events.slice(0, 2).map((event) => ({ ...event, minute })),
    );
    const match = await feed.createMatch({ playerNames, events: moves });
    const lastGoal = (await match.getCurrentEvents()).at(-1);

    await page.goto(`/matches/${match.id}/build-ups?goalId=${lastGoal?.id}`);

    await expect(page.getByTestId('build-up').last().getByRole('button', { name: 'Pause' })).toBeInViewport();
  });

  test('a retracted goal loses its card', async ({ page, feed }) => {
    const match = await feed.createMatch({ status: 'live', minute: 30, events: [] });
    const goal = await match.deliverGoal();
    await page.goto(`/matches/${match.id}/build-ups`);
    await expect(page.getByTestId('build-up')).toHaveCount(1);

    await match.retractEvent(goal.id);

    await expect(page.getByText('No goals yet')).toBeVisible();
  });
});
