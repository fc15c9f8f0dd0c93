import type { Billing } from './billing';
import type { MediaServices } from './media';

/** Everything that the app needs from the device or the store. The entry point supplies it. */
export interface Services {
  /** Base address of the Chalkline server, without a trailing slash. */
  serverUrl: string;
  billing: Billing;
  media: MediaServices;
}

export type PlatformServices = Omit<Services, 'serverUrl' | 'billing'>;
