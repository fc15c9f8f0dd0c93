import type { Page } from '@playwright/test';

import type { EventFilter } from '@/stats';

import { expect } from './fixtures';
import { getPoint, type Point } from './Touchscreen';

export async function openChalkboard(page: Page, matchId: string, filter?: EventFilter): Promise<void> {
  const query = filter ? `?filter=${encodeURIComponent(JSON.stringify(filter))}` : '';
  await page.goto(`/matches/${matchId}/chalkboard${query}`);
  await expect(page.getByTestId('chalkboard-pitch')).toBeVisible();
}

export async function selectPeriodPreset(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /Full match/ }).tap();
  await page.getByRole('dialog').getByRole('radio', { name, exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Taps the horizontal pitch at a position in feed coordinates. */
export async function tapPitch(page: Page, { x, y }: Point): Promise<void> {
  const point = await getPoint(
    page.getByTestId('chalkboard-pitch'),
    (3.5 + x * 1.05) / 112,
    (3.5 + y * 0.68) / 75,
  );
  await page.touchscreen.tap(point.x, point.y);
}
