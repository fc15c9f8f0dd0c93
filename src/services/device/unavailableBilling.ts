import { BillingError, type Billing } from '../billing';

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** Billing for a build without a store adapter: the free tier, and no purchases. */
export const unavailableBilling: Billing = {
  getEntitlement: async () => ({
    tier: 'free',
    expiresAt: null,
    source: 'none',
    checkedAt: new Date().toISOString(),
  }),
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
