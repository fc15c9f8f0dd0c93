import type { Page } from '@playwright/test';

import { openChalkboard } from './support/chalkboard';
import { expect, FULL_ACCESS, test } from './support/fixtures';
import { getPoint } from './support/Touchscreen';

/** Three parallel passes through the centre, 0.7 m apart: about 3 px on the unzoomed pitch. */
const CROWD = [49, 50, 51].map((y, index) => ({ minute: 10 * index, x: 40, y, endX: 60, endY: y }));

test.use({ storeAccount: FULL_ACCESS });

test.beforeEach(async ({ page, feed }) => {
  const match = await feed.createMatch({ events: CROWD });
  await openChalkboard(page, match.id);
  await page.getByRole('button', { name: 'Expand the pitch' }).tap();
});

async function zoomInFully(page: Page): Promise<void> {
  for (let step = 0; step < 3; step++) await page.getByRole('button', { name: 'Zoom in' }).tap();
}

test('a pinch lets one pass of a crowd be tapped', async ({ page, touchscreen }) => {
  const { x, y } = await getPoint(page.getByTestId('zoom-pitch'));

  await touchscreen.pinch(
    { from: { x, y: y - 20 }, to: { x, y: y - 280 } },
    { from: { x, y: y + 20 }, to: { x, y: y + 280 } },
    40,
  );
  await page.touchscreen.tap(x + 35, y);

  await expect(page.getByTestId('selected-event')).toContainText("21'");
});

test('a drag pans the zoomed pitch', async ({ page, touchscreen }) => {
  await zoomInFully(page);
  const { x, y } = await getPoint(page.getByTestId('zoom-pitch'));

  await touchscreen.drag({ x, y }, { x: x + 150, y }, 30);
  await page.touchscreen.tap(x + 100, y);

  await expect(page.getByTestId('selected-event')).toContainText("· 1'");
});

test('the arrows step through the events in match order', async ({ page }) => {
  await page.getByRole('button', { name: 'Next event' }).tap();
  await page.getByRole('button', { name: 'Next event' }).tap();

  await expect(page.getByTestId('selected-event')).toContainText("11'");
});
