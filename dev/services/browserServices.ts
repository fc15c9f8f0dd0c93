import type { PlatformServices } from '@/services/types';

import { createBrowserMedia } from './browserMedia';

/** Stand-ins for what a browser lacks. */
export function createBrowserServices(): PlatformServices {
  return {
    media: createBrowserMedia(),
  };
}
