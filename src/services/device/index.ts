import type { PlatformServices } from '../types';

export function createDeviceServices(): PlatformServices {
  return {};
}
