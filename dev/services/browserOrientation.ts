import type { Orientation } from '@/services/orientation';

/** A browser window cannot be turned, so the requested lock is only recorded, on the root element. */
export const browserOrientation: Orientation = {
  lockLandscape: async () => {
    document.documentElement.dataset.orientationLock = 'landscape';
  },
  applyDefault: async () => {
    document.documentElement.dataset.orientationLock = 'default';
  },
};
