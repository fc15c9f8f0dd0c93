import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { resolveTier } from '@/services/access';
import type { Entitlement, Tier } from '@/services/billing';

const instantSchema = z.iso.datetime({ offset: true });
const storedStateSchema = z.object({
  entitlement: z.object({
    tier: z.enum(['free', 'full', 'patron']),
    expiresAt: instantSchema.nullable(),
    source: z.string(),
    checkedAt: instantSchema,
  }),
});

interface EntitlementState {
  /** The store's last answer. */
  entitlement: Entitlement | null;
  /** The tier in force, as of the last check or attempt. */
  tier: Tier;
}

function buildState(entitlement: Entitlement | null): EntitlementState {
  return { entitlement, tier: resolveTier(entitlement, new Date()) };
}

export const useEntitlementStore = create<EntitlementState>()(
  persist(() => buildState(null), {
    name: 'entitlement',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ entitlement }) => ({ entitlement }),
    merge: (storedState) => buildState(storedStateSchema.safeParse(storedState).data?.entitlement ?? null),
    skipHydration: true,
  }),
);

export function saveEntitlement(entitlement: Entitlement | null): void {
  useEntitlementStore.setState(buildState(entitlement));
}
