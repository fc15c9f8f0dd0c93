import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { createDeviceServices } from '@/services/device';
import { unavailableBilling } from '@/services/device/unavailableBilling';
import type { Services } from '@/services/types';

import { App } from './App';

const services: Services = {
  ...createDeviceServices(),
  serverUrl: Constants.expoConfig?.extra?.serverUrl,
  billing: unavailableBilling,
};

registerRootComponent(() => createElement(App, { services }));
