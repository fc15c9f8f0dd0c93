import type { PlatformServices } from '@/services/types';

/** Stand-ins for what a browser lacks. */
export function createBrowserServices(): PlatformServices {
  return {};
}
