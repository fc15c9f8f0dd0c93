import type { PlatformServices } from '@/services/types';

import { createBrowserFileStore } from './browserFileStore';
import { createBrowserMedia } from './browserMedia';
import { createBrowserNotifier } from './browserNotifier';
import { browserOrientation } from './browserOrientation';

/** Stand-ins for what a browser lacks. */
export function createBrowserServices(): PlatformServices {
  return {
    fileStore: createBrowserFileStore(),
    media: createBrowserMedia(),
    notifier: createBrowserNotifier(),
    orientation: browserOrientation,
  };
}
