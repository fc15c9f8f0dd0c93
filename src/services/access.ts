import { addHours, isAfter } from 'date-fns';

import type { Entitlement, Tier } from './billing';

const OFFLINE_GRACE_HOURS = 7 * 24;

/** What a subscription unlocks. Everything else is free. */
export type PaidFeature =
  | 'chalkboards'
  | 'influence'
  | 'playerAnalysis'
  | 'passNetwork'
  | 'compare'
  | 'buildUps'
  | 'secondScreen'
  | 'share';

export function wasExpiredAtCheck({ expiresAt, checkedAt }: Entitlement): boolean {
  return expiresAt !== null && !isAfter(expiresAt, checkedAt);
}

/** The tier in force at `now`, given the last entitlement that the store reported. */
export function resolveTier(entitlement: Entitlement | null, now: Date): Tier {
  if (!entitlement || wasExpiredAtCheck(entitlement)) return 'free';
  const graceEnd = addHours(entitlement.checkedAt, OFFLINE_GRACE_HOURS);
  return isAfter(now, graceEnd) ? 'free' : entitlement.tier;
}
