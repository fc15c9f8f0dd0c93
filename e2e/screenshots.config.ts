import { defineConfig } from '@playwright/test';

import { createSharedConfig, VIEWPORTS } from './support/config';
import type { Options } from './support/fixtures';

/** A scene tagged `@tablet` or `@phone` is captured on those devices only. */
const DEVICES = [
  { name: '390', viewport: VIEWPORTS.phone, deviceScaleFactor: 2, excludedTag: /@tablet/ },
  { name: '320', viewport: VIEWPORTS.smallPhone, deviceScaleFactor: 2, excludedTag: /@tablet/ },
  { name: 'tablet', viewport: VIEWPORTS.tabletLandscape, deviceScaleFactor: 1.5, excludedTag: /@phone/ },
];

export default defineConfig<Options>({
  ...createSharedConfig('exported'),
  testDir: 'screenshots',
  testMatch: '*.ts',
  projects: (['dark', 'light'] as const).flatMap((appearance) =>
    DEVICES.map(({ name, excludedTag, ...device }) => ({
      name: `${appearance}-${name}`,
      grepInvert: excludedTag,
      use: { ...device, colorScheme: appearance, preferences: { appearance } },
    })),
  ),
});
