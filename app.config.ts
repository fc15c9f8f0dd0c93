import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.chalkline';

const config: ExpoConfig = {
  name: 'Chalkline',
  slug: 'chalkline',
  scheme: 'chalkline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
  extra: {
    serverUrl: process.env.CHALKLINE_SERVER_URL,
    supportUrl: process.env.CHALKLINE_SUPPORT_URL,
  },
};

export default config;
