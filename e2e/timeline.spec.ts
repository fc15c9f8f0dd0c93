import type { Page } from '@playwright/test';

import type { EventSpec, MatchSpec } from '../dev/feed/control/types';
import { expect, FULL_ACCESS, test } from './support/fixtures';
import { getPoint } from './support/Touchscreen';

const repeatEvent = (count: number, event: EventSpec): EventSpec[] =>
  Array.from({ length: count }, () => event);

/** The home team has four shots in the first half and two in the second, with a goal in each. */
const TWO_GOAL_MATCH: MatchSpec = {
  playerNames: { home: { 7: 'B. Winger', 9: 'A. Striker' } },
  events: [
    ...repeatEvent(2, { type: 'shot', outcome: 'fail', period: 1, minute: 10 }),
    { type: 'pass', shirtNumber: 7, period: 1, minute: 19, x: 80, y: 20, endX: 90, endY: 50 },
    { type: 'goal', period: 1, minute: 20, x: 90, y: 50 },
    { type: 'shot', outcome: 'fail', period: 1, minute: 46 },
    { type: 'card', cardColour: 'yellow', side: 'away', period: 2, minute: 55 },
    { type: 'shot', outcome: 'fail', period: 2, minute: 60 },
    { type: 'goal', period: 2, minute: 70, x: 85, y: 40 },
  ],
  possession: Array.from({ length: 90 }, (_, index) => ({
    minute: index + 1,
    homeShare: index < 45 ? 0.7 : 0.4,
  })),
};

const getAxis = (page: Page) => page.getByTestId('timeline-axis');
const getStatRow = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test.describe('a match with a goal in each half', () => {
  test.beforeEach(async ({ page, feed }) => {
    await page.goto(`/matches/${(await feed.createMatch(TWO_GOAL_MATCH)).id}`);
    await expect(getStatRow(page, 'Possession: 55% to 45%')).toBeVisible();
  });

  test('acceptance 3: pinching to 46–90 leaves only the second half', async ({ page, touchscreen }) => {
    const axis = getAxis(page);

    await touchscreen.pinch(
      { from: await getPoint(axis, 0.68), to: await getPoint(axis, 0.51) },
      { from: await getPoint(axis, 0.8), to: await getPoint(axis, 1) },
    );

    await expect(page.getByRole('radio', { name: '2nd half', exact: true })).toBeChecked();
    await expect(getStatRow(page, 'Possession: 40% to 60%')).toBeVisible();
    await page.getByRole('tab', { name: 'Chalkboard' }).tap();
    await expect(page.getByRole('heading', { name: '2 shots' })).toBeVisible();
  });

  test('dragging the end handle to half-time keeps stoppage time', async ({ page, touchscreen }) => {
    const handle = page.getByRole('slider', { name: 'Period end' });

    await touchscreen.drag(await getPoint(handle), await getPoint(getAxis(page), 0.49));

    await expect(handle).toHaveAttribute('aria-valuenow', '45');
    await expect(getStatRow(page, 'Shots: 4 to 0')).toBeAttached();
  });

  test('a vertical swipe on the chart scrolls, and keeps the period', async ({ page, touchscreen }) => {
    const from = await getPoint(page.getByRole('slider', { name: 'Period start' }));

    await touchscreen.drag(from, { x: from.x + 10, y: from.y - 200 });

    await expect.poll(async () => (await getAxis(page).boundingBox())?.y).toBeLessThan(from.y - 250);
    await expect(page.getByRole('radio', { name: 'Full match' })).toBeChecked();
  });

  test('a preset filters the statistics and the event list', async ({ page }) => {
    await page.getByRole('radio', { name: '1st half', exact: true }).tap();

    await expect(getStatRow(page, 'Possession: 70% to 30%')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Match events' }).getByRole('button')).toHaveCount(1);
  });

  test('"1st v 2nd half" shows the halves side by side', async ({ page }) => {
    await page.getByRole('radio', { name: '1st v 2nd half' }).tap();

    await expect(getStatRow(page, 'Possession: 1st half 70% to 30%, 2nd half 40% to 60%')).toBeVisible();
  });

  test('the graph switch shows momentum and xG', async ({ page }) => {
    await page.getByRole('radio', { name: 'Momentum' }).tap();
    await expect(
      page.getByRole('img', { name: /^Momentum graph.*Harbour.* [1-9]\d*, Riverside.* 0$/ }),
    ).toBeVisible();

    await page.getByRole('radio', { name: 'xG' }).tap();
    await expect(page.getByRole('img', { name: /^Expected goals graph.*Riverside.* 0\.00$/ })).toBeVisible();
  });

  test('the info button explains the selected graph', async ({ page }) => {
    await page.getByRole('radio', { name: 'xG' }).tap();

    await page.getByRole('button', { name: 'About Expected goals (xG)' }).tap();

    await expect(page.getByRole('dialog')).toContainText("It's an estimate");
  });

  test('a marker opens its sheet, which steps to the next event', async ({ page }) => {
    const sheet = page.getByRole('dialog');

    await getAxis(page)
      .getByRole('button', { name: /^21', Goal/ })
      .tap();
    await expect(sheet).toContainText('Assist: B. Winger');

    await sheet.getByRole('button', { name: 'Next event' }).tap();
    await expect(sheet.getByRole('heading', { name: 'Yellow card' })).toBeVisible();
  });

  test.describe('with Full Access', () => {
    test.use({ storeAccount: FULL_ACCESS });

    test('"Play build-up" opens the Build-ups tab', async ({ page }) => {
      await getAxis(page)
        .getByRole('button', { name: /^71', Goal/ })
        .tap();

      await page.getByRole('dialog').getByRole('button', { name: 'Play build-up' }).tap();

      await expect(page.getByRole('tab', { name: 'Build-ups' })).toHaveAttribute('aria-selected', 'true');
      await expect(page.getByRole('dialog')).toBeHidden();
    });
  });
});

test('acceptance 6: 240 of 300 passes show as 80% accuracy', async ({ page, feed }) => {
  const events = [...repeatEvent(240, { outcome: 'success' }), ...repeatEvent(60, { outcome: 'fail' })];

  await page.goto(`/matches/${(await feed.createMatch({ events })).id}`);

  await expect(getStatRow(page, 'Pass accuracy: 80% to –')).toContainText('80%');
});

test('a shoot-out has its own tally, and extra time its own preset', async ({ page, feed }) => {
  await page.goto(`/matches/${(await feed.createMatch({ score: [1, 1], shootoutScore: [3, 4] })).id}`);

  await expect(page.getByRole('heading', { name: 'Harbour Town 1–1 Riverside United' })).toBeVisible();
  await expect(page.getByText('3–4 on penalties')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Extra time' })).toBeVisible();
  await expect(
    page.getByRole('region', { name: 'Penalty shoot-out' }).getByRole('group').last(),
  ).toContainText('3–4');
});
