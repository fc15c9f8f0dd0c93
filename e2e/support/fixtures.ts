import { test as base, expect } from '@playwright/test';

import type { Preferences } from '@/storage/preferences';

import { STORE_ACCOUNT_KEY, type StoreAccount } from '../../dev/billing/storeAccount';
import { getDataDirectory, getMailboxPath } from '../../dev/stack/paths';
import { FeedFixture } from './FeedFixture';
import { Mailbox } from './Mailbox';
import { BASE_PORT, getStackUrls, type StackUrls } from './stack';
import { Touchscreen } from './Touchscreen';

/** What Chromium itself logs for a failed request or socket. */
export const NETWORK_ERROR = /Failed to load resource|WebSocket (connection|is closed)/;

export const FULL_ACCESS: Partial<StoreAccount> = { tier: 'full', expiresAt: '2099-01-01T00:00:00Z' };

export interface Options {
  /** The stored preferences at the first launch: `test.use({ preferences: { appearance: 'light' } })`. */
  preferences: Partial<Preferences>;
  /** The fake store's account at the first launch: `test.use({ storeAccount: FULL_ACCESS })`. */
  storeAccount: Partial<StoreAccount>;
}

interface Fixtures {
  stackUrls: StackUrls;
  feed: FeedFixture;
  mailbox: Mailbox;
  touchscreen: Touchscreen;
  /** Any console error, console warning or uncaught error fails the test, unless it matches an allowed pattern. */
  allowConsoleMessage: (pattern: RegExp) => void;
}

export const test = base.extend<Options & Fixtures>({
  preferences: [{}, { option: true }],
  storeAccount: [{}, { option: true }],

  stackUrls: getStackUrls(),

  storageState: async ({ preferences, storeAccount, stackUrls }, provide) => {
    const localStorage = [
      { name: 'preferences', value: JSON.stringify({ state: preferences, version: 1 }) },
      { name: STORE_ACCOUNT_KEY, value: JSON.stringify(storeAccount) },
    ];
    await provide({ cookies: [], origins: [{ origin: stackUrls.app, localStorage }] });
  },

  feed: async ({ stackUrls }, provide) => {
    const feed = new FeedFixture(stackUrls);
    await provide(feed);
    await feed.dispose();
  },

  mailbox: new Mailbox(getMailboxPath(getDataDirectory(BASE_PORT))),

  touchscreen: async ({ page, context }, provide) => {
    await provide(new Touchscreen(page, await context.newCDPSession(page)));
  },

  allowConsoleMessage: [
    async ({ context }, provide) => {
      const allowedPatterns: RegExp[] = [];
      const messages: string[] = [];
      context.on('weberror', (webError) => messages.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await provide((pattern) => allowedPatterns.push(pattern));
      const unexpectedMessages = messages.filter(
        (text) => !allowedPatterns.some((pattern) => pattern.test(text)),
      );
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
