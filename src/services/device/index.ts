import type { PlatformServices } from '../types';
import { createDeviceFileStore } from './deviceFileStore';
import { createDeviceMedia } from './deviceMedia';
import { createDeviceNotifier } from './deviceNotifier';
import { deviceOrientation } from './deviceOrientation';

export function createDeviceServices(): PlatformServices {
  return {
    fileStore: createDeviceFileStore(),
    media: createDeviceMedia(),
    notifier: createDeviceNotifier(),
    orientation: deviceOrientation,
  };
}
