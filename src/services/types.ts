import type { Billing } from './billing';
import type { FileStore } from './fileStore';
import type { MediaServices } from './media';
import type { Notifier } from './notifier';
import type { Orientation } from './orientation';

/** Everything that the app needs from the device or the store. The entry point supplies it. */
export interface Services {
  /** Base address of the Chalkline server, without a trailing slash. */
  serverUrl: string;
  billing: Billing;
  fileStore: FileStore;
  media: MediaServices;
  notifier: Notifier;
  orientation: Orientation;
}

export type PlatformServices = Omit<Services, 'serverUrl' | 'billing'>;
