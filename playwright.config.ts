import { defineConfig } from '@playwright/test';

import { createSharedConfig } from './e2e/support/config';

export default defineConfig(createSharedConfig('exported'), { testDir: 'e2e', testMatch: '*.spec.ts' });
