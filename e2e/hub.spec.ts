import { expect, FULL_ACCESS, NETWORK_ERROR, test } from './support/fixtures';
import { getPoint } from './support/Touchscreen';

const GOAL_DEADLINE_MS = 10_000;

test('acceptance 2: a goal from the feed updates the score and adds a marker', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'live', minute: 30, events: [] });
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByRole('heading', { name: 'Harbour Town 0–0 Riverside United' })).toBeVisible();

  await match.deliverGoal({ side: 'home', minute: 30 });

  await expect(page.getByRole('heading', { name: 'Harbour Town 1–0 Riverside United' })).toBeVisible({
    timeout: GOAL_DEADLINE_MS,
  });
  const axis = page.getByTestId('timeline-axis');
  const marker = await getPoint(axis.getByRole('button', { name: /^31', Goal/ }));
  const label = await getPoint(axis.getByText("30'"));
  expect(Math.abs(marker.x - label.x)).toBeLessThan(6);
});

test('a disallowed goal leaves the score and the timeline', async ({ page, feed }) => {
  const match = await feed.createMatch({
    status: 'live',
    events: [{ id: 'goal', type: 'goal', minute: 20 }],
  });
  await page.goto(`/matches/${match.id}`);
  const goalButtons = page.getByRole('button', { name: /^21', Goal/ });
  await expect(goalButtons).toHaveCount(2);

  await match.retractEvent('goal');

  await expect(page.getByRole('heading', { name: 'Harbour Town 0–0 Riverside United' })).toBeVisible();
  await expect(goalButtons).toHaveCount(0);
});

test('acceptance 10: a basic-coverage match has a notice and no Chalkboard tab', async ({ page }) => {
  await page.goto('/matches/basic');

  await expect(page.getByText('Detailed data not available')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chalkboard' })).toHaveCount(0);
});

test('a link opens a tab', async ({ page }) => {
  await page.goto('/matches/showcase/players');

  await expect(page.getByRole('tab', { name: 'Players' })).toHaveAttribute('aria-selected', 'true');
});

test('Back leaves the hub after a change of tab', async ({ page }) => {
  await page.goto('/matches/showcase');
  await page.getByRole('tab', { name: 'Chalkboard' }).tap();

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('tab', { name: 'Timeline' })).toHaveCount(0);
  await expect(page.getByText('Albion League').first()).toBeVisible();
});

test('a link to an unknown match leads back to the matches', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await page.goto('/matches/no-such-match');

  await page.getByRole('button', { name: 'Browse matches' }).tap();

  await expect(page.getByText('Albion League').first()).toBeVisible();
});

test('Pre-Match gives way to the hub at kick-off', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'scheduled', kickoffUtc: new Date().toISOString() });
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByRole('switch')).not.toHaveCount(0);

  await match.playUntil({ minute: 1 });

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

test.describe('with Full Access', () => {
  test.use({ storeAccount: FULL_ACCESS });

  test('a period dragged on the bar applies to Timeline', async ({ page, touchscreen }) => {
    await page.goto('/matches/goalless/chalkboard');
    const handle = page.getByRole('slider', { name: 'Period start' });

    await touchscreen.drag(await getPoint(handle), await getPoint(page.getByTestId('period-bar-axis'), 0.25));
    const startMinute = await handle.getAttribute('aria-valuenow');
    await page.getByRole('tab', { name: 'Timeline' }).tap();

    expect(Number(startMinute)).toBeGreaterThan(20);
    await expect(page.getByRole('img', { name: `Possession graph, ${startMinute}' – 90'` })).toBeVisible();
  });
});
