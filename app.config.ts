import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { z } from 'zod';

import packageJson from './package.json';

const APPLICATION_ID = 'app.chalkline';
const BACKGROUND_COLOUR = '#14181c';
const PITCH_COLOUR = '#13261f';
const ACCENT_COLOUR = '#00a83f';

/** The settings that release and development builds share. */
export const baseConfig: ExpoConfig = {
  name: 'Chalkline',
  slug: 'chalkline',
  scheme: 'chalkline',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOUR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // Without this an iPad refuses Second Screen's landscape lock.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    // Android's manifest cannot tell phones from tablets, so there the orientation service does this.
    infoPlist: {
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      'UISupportedInterfaceOrientations~ipad': [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationPortraitUpsideDown',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PITCH_COLOUR,
    },
    // Without it, Android 12 and later can deliver a kick-off alert up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOUR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOUR }],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Chalkline adds the images and videos that you choose to save to your photos.',
        // Never requested, but App Store Connect rejects a binary that links PhotoKit's read calls without it.
        photosPermission:
          'Chalkline only adds the images and videos that you save. It never reads your photos.',
        granularPermissions: [],
      },
    ],
  ],
};

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

function assertHttpsServerUrl(serverUrl: string | undefined): void {
  if (!z.url({ protocol: /^https$/ }).safeParse(serverUrl).success) {
    throw new Error(`A release build needs an https:// address, but CHALKLINE_SERVER_URL=${serverUrl ?? ''}`);
  }
}

export default function createConfig(): ExpoConfig {
  const serverUrl = process.env.CHALKLINE_SERVER_URL?.replace(/\/+$/, '');
  const supportUrl = process.env.CHALKLINE_SUPPORT_URL;
  // Expo CLI sets NODE_ENV to production whenever it bundles a release.
  if (process.env.NODE_ENV === 'production') assertHttpsServerUrl(serverUrl);
  return withoutPushEntitlement({ ...baseConfig, extra: { serverUrl, supportUrl } });
}
