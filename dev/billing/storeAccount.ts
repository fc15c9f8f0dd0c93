import type { BillingFailure, Tier } from '@/services/billing';

/** Key of the fake store's account in AsyncStorage, which is localStorage in a browser. */
export const STORE_ACCOUNT_KEY = 'dev.storeAccount';

/** What the fake store knows, and how it answers. */
export interface StoreAccount {
  tier: Tier;
  expiresAt: string | null;
  /** False for a subscription bought on another device, which only Restore finds. */
  isOnDevice: boolean;
  delayMs: number;
  /** `cancelled` and `refused` affect purchases and restores; the others affect every request. */
  failure: BillingFailure | null;
}

export const DEFAULT_STORE_ACCOUNT: StoreAccount = {
  tier: 'free',
  expiresAt: null,
  isOnDevice: true,
  delayMs: 0,
  failure: null,
};
