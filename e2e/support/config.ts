import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../dev/stack/findChromium';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import type { StackOptions } from '../../dev/stack/processes';
import { BASE_PORT, getStackUrls } from './stack';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tabletLandscape: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
};

/** The settings that the tests, the screenshots and the browser benchmarks share. */
export function createSharedConfig(preview: StackOptions['preview']): PlaywrightTestConfig {
  return {
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    globalSetup: path.join(__dirname, 'waitForStack.ts'),
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    workers: 1,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: getStackUrls().app,
      viewport: VIEWPORTS.phone,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium() },
    },
    webServer: {
      command: `npm run dev -- --localhost --preview=${preview}`,
      cwd: ROOT_DIRECTORY,
      env: { BASE_PORT: String(BASE_PORT) },
      url: getStackUrls().app,
      reuseExistingServer: preview !== 'minified',
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
  };
}
