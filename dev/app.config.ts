import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config';

/** Describes the dev entry point to Metro. Native projects, and their icons, come from the root's config. */
const { icon, ios, android, plugins, ...sharedConfig } = baseConfig;

const config: ExpoConfig = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
