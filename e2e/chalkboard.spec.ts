import type { EventSpec } from '../dev/feed/control/types';
import { openChalkboard, selectPeriodPreset, tapPitch } from './support/chalkboard';
import { expect, FULL_ACCESS, test } from './support/fixtures';
import { getPoint } from './support/Touchscreen';

const EVENTS: EventSpec[] = [
  { minute: 5, shirtNumber: 8, x: 20, y: 20, endX: 40, endY: 20 },
  { minute: 10, shirtNumber: 6, x: 70, y: 50, endX: 92, endY: 50 },
  { minute: 20, shirtNumber: 6, type: 'tackle', x: 30, y: 70, endX: null, endY: null },
  { period: 2, minute: 60, shirtNumber: 8, outcome: 'fail', x: 60, y: 85, endX: 80, endY: 85 },
];

test.use({ storeAccount: FULL_ACCESS });

test("picking a player draws only that player's events", async ({ page, feed }) => {
  const match = await feed.createMatch({ events: EVENTS, playerNames: { home: { 8: 'L. Marlow' } } });
  await openChalkboard(page, match.id);

  await page.getByRole('button', { name: 'Player: Whole team' }).tap();
  await page.getByRole('radio', { name: 'L. Marlow' }).tap();

  await expect(page.getByTestId('legend')).toHaveText('1 completed1 failed');
  await expect(page.getByTestId('event-row')).toHaveCount(2);
});

test('tapping a mark opens its callout and scrolls the list to its row', async ({ page, feed }) => {
  const earlyPasses = Array.from({ length: 40 }, (_, minute) => ({ ...EVENTS[0], minute }));
  const match = await feed.createMatch({ events: [...earlyPasses, ...EVENTS.slice(3)] });
  await openChalkboard(page, match.id);

  await tapPitch(page, { x: 70, y: 85 });

  await expect(page.getByTestId('callout')).toContainText("61'Forward pass · Failed · 21 m");
  await expect(page.getByRole('button', { name: /61' · Forward pass/ })).toBeInViewport();
});

test('tapping a row selects its mark', async ({ page, feed }) => {
  const match = await feed.createMatch({ events: EVENTS });
  await openChalkboard(page, match.id);

  await page.getByRole('button', { name: /11' · Forward pass/ }).tap();

  await expect(page.getByTestId('callout')).toContainText("11'");
});

test('the legend and the list follow a dragged handle', async ({ page, feed, touchscreen }) => {
  const match = await feed.createMatch({ events: EVENTS });
  await openChalkboard(page, match.id);
  const axis = page.getByTestId('period-bar-axis');

  await touchscreen.drag(await getPoint(axis, 0), await getPoint(axis, 0.5));

  await expect(page.getByTestId('legend')).toHaveText('0 completed1 failed');
  await expect(page.getByTestId('event-row')).toHaveCount(1);
});

test('"1st v 2nd half" draws two pitches', async ({ page, feed }) => {
  const match = await feed.createMatch({ events: EVENTS });
  await openChalkboard(page, match.id);

  await selectPeriodPreset(page, '1st v 2nd half');

  await expect(page.getByTestId('legend')).toHaveText(['2 completed0 failed', '0 completed1 failed']);
});

test('a live pass joins the chalkboard', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'live', events: EVENTS.slice(0, 1) });
  await openChalkboard(page, match.id);

  await match.deliverEvent({ outcome: 'fail' });

  await expect(page.getByTestId('legend')).toHaveText('1 completed1 failed');
});

test.describe('filters', () => {
  test('the outcome filter keeps failed passes', async ({ page, feed }) => {
    const match = await feed.createMatch({ events: EVENTS });
    await openChalkboard(page, match.id);

    await page.getByRole('button', { name: 'Filters' }).tap();
    await page.getByRole('radio', { name: 'Unsuccessful' }).tap();
    await page.getByRole('button', { name: 'Show 1 pass' }).tap();

    await expect(page.getByTestId('legend')).toHaveText('0 completed1 failed');
  });

  test('the zone filter keeps passes that end in the box', async ({ page, feed }) => {
    const match = await feed.createMatch({ events: EVENTS });
    await openChalkboard(page, match.id);

    await page.getByRole('button', { name: 'Filters' }).tap();
    await page.getByRole('radio', { name: 'Ends in' }).tap();
    await page.getByRole('radio', { name: 'The box' }).tap();
    await page.getByRole('button', { name: 'Show 1 pass' }).tap();

    await expect(page.getByTestId('event-row')).toHaveText([/^11'/]);
  });

  test('grid cells add up', async ({ page, feed }) => {
    const match = await feed.createMatch({ events: EVENTS });
    await openChalkboard(page, match.id);

    await page.getByRole('button', { name: 'Filters' }).tap();
    await page.getByRole('checkbox', { name: 'Left wing, zone 2 of 6' }).tap();
    await page.getByRole('checkbox', { name: 'Right wing, zone 4 of 6' }).tap();
    await page.getByRole('button', { name: 'Show 2 passes' }).tap();

    await expect(page.getByTestId('event-row')).toHaveText([/^6'/, /^61'/]);
  });

  test('removing a pass pair shows every pass again', async ({ page, feed }) => {
    const match = await feed.createMatch({ events: EVENTS });
    const [passer, receiver] = [await match.getPlayer('home', 8), await match.getPlayer('home', 6)];
    await openChalkboard(page, match.id, {
      teamId: passer.teamId,
      categories: ['passes'],
      passPair: [passer.id, receiver.id],
    });
    await expect(page.getByTestId('event-row')).toHaveCount(1);

    await page.getByRole('button', { name: /^Remove filter/ }).tap();

    await expect(page.getByTestId('event-row')).toHaveCount(3);
  });
});

test('the event list keeps its scroll position under another screen', async ({ page }) => {
  await openChalkboard(page, 'showcase');
  await tapPitch(page, { x: 50, y: 50 });
  const selectedRow = page.getByTestId('event-list').locator('[aria-selected="true"]');
  await expect(selectedRow).toBeInViewport();
  await expect(page.getByTestId('event-list')).not.toHaveJSProperty('scrollTop', 0);

  await page.getByRole('button', { name: 'Expand the pitch' }).tap();
  await expect(page.getByTestId('zoom-pitch')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();

  await expect(selectedRow).toBeInViewport();
});
