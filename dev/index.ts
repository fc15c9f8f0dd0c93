import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { fakeBilling } from './billing/fakeBilling';
import { DevApp } from './DevApp';
import { getServerPort } from './ports';
import { preserveCoveredScreenLayout } from './services/coveredScreens';

/* eslint-disable @typescript-eslint/no-require-imports -- Each set of services loads only on its own platform. */
function createPlatformServices() {
  if (Platform.OS === 'web') {
    return (
      require('./services/browserServices') as typeof import('./services/browserServices')
    ).createBrowserServices();
  }
  return (require('@/services/device') as typeof import('@/services/device')).createDeviceServices();
}
/* eslint-enable @typescript-eslint/no-require-imports */

/** The server runs on the machine that serves the bundle. */
function getServerUrl(): string {
  const bundlerUrl = Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  const { hostname, port } = new URL(bundlerUrl);
  return `http://${hostname}:${getServerPort(Number(port))}`;
}

const services: Services = { ...createPlatformServices(), serverUrl: getServerUrl(), billing: fakeBilling };

if (Platform.OS === 'web') preserveCoveredScreenLayout();

registerRootComponent(() => createElement(DevApp, { services }));
