import type { PlatformServices } from '../types';
import { createDeviceMedia } from './deviceMedia';

export function createDeviceServices(): PlatformServices {
  return {
    media: createDeviceMedia(),
  };
}
