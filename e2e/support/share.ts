import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

/** The browser captures and encodes every frame in software. */
export const VIDEO_TIMEOUT_MS = 300_000;

/** Taps the current screen's Share button, and returns the card's preview. */
export async function openComposer(page: Page, buttonName: string | RegExp = /^Share$/): Promise<Locator> {
  await page.getByRole('button', { name: buttonName }).first().tap();
  const card = page.getByTestId('share-card');
  await expect(card).toBeVisible();
  return card;
}

export async function selectOption(
  page: Page,
  name: 'Image' | 'Animation' | 'Square' | '16:9',
): Promise<void> {
  await page.getByRole('radio', { name }).tap();
}

export async function tapShare(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Share', exact: true }).tap();
}

/** Returns the file that reaches the share sheet, whose stand-in downloads it. */
export async function shareFile(page: Page): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: VIDEO_TIMEOUT_MS }),
    tapShare(page),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function denyPhotoPermission(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('dev.photoPermission', 'denied'));
}

export async function breakVideoEncoder(page: Page): Promise<void> {
  await page.evaluate(() => Reflect.deleteProperty(window, 'VideoEncoder'));
}
