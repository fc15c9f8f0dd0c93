import type { Page } from '@playwright/test';

import type { MatchAlert, ScheduledAlert } from '@/services/notifier';

import { NOTIFIER_KEYS } from '../../dev/services/browserNotifier';

/** Stores the matches as followed, before each page load. */
export async function seedFollowedMatches(page: Page, matchIds: string[]): Promise<void> {
  await page.addInitScript((ids) => {
    for (const matchId of ids) {
      const record = { matchId, notifyKickoff: true, notifyGoals: true, createdAt: new Date().toISOString() };
      localStorage.setItem(`followedMatches/${matchId}`, JSON.stringify({ version: 1, record }));
    }
  }, matchIds);
}

export async function denyNotifications(page: Page): Promise<void> {
  await page.addInitScript((key) => localStorage.setItem(key, 'denied'), NOTIFIER_KEYS.permission);
}

export function getScheduledAlerts(page: Page): Promise<ScheduledAlert[]> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), NOTIFIER_KEYS.scheduledAlerts);
}

export function getShownAlerts(page: Page): Promise<MatchAlert[]> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), NOTIFIER_KEYS.shownAlerts);
}

/** Resolves once the app has received a first message on the socket of `matchId`. Call it before navigating. */
export function waitForLiveMatch(page: Page, matchId: string): Promise<void> {
  return new Promise((resolve) => {
    page.on('websocket', (socket) => {
      if (socket.url().includes(`/matches/${matchId}/live`)) socket.once('framereceived', () => resolve());
    });
  });
}
