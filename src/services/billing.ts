export type PaidTier = 'full' | 'patron';
export type Tier = 'free' | PaidTier;

export interface Entitlement {
  tier: Tier;
  /** ISO 8601 instant, or null when the tier does not expire. */
  expiresAt: string | null;
  source: string;
  /** ISO 8601 instant at which the store last answered. */
  checkedAt: string;
}

export interface Offer {
  tier: PaidTier;
  /** Yearly price as the store formats it, such as "£9.99". */
  price: string;
}

export type BillingFailure = 'cancelled' | 'refused' | 'unreachable' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly reason: BillingFailure) {
    super(`Billing request failed: reason=${reason}`);
  }
}

/** The app store's subscriptions. Every method rejects with a `BillingError`. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  getOffers(): Promise<Offer[]>;
  purchase(tier: PaidTier): Promise<Entitlement>;
  /** Resolves to the free tier when there is nothing to restore. */
  restore(): Promise<Entitlement>;
}
