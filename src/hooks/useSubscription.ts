import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import {
  BillingError,
  type BillingFailure,
  type Entitlement,
  type Offer,
  type PaidTier,
  type Tier,
} from '@/services/billing';
import { saveEntitlement, useEntitlementStore } from '@/storage/entitlement';

/** The store is not our server, so its requests go ahead while the server is unreachable. */
const STORE_REQUEST = { networkMode: 'always', retry: false } as const;

export function getBillingFailure(error: Error): BillingFailure {
  return error instanceof BillingError ? error.reason : 'refused';
}

export function useEntitlement(): { tier: Tier; entitlement: Entitlement | null } {
  return useEntitlementStore();
}

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({ ...STORE_REQUEST, queryKey: ['offers'], queryFn: () => billing.getOffers() });
}

/** Stores the store's answer, and resolves to the tier that it puts in force. */
function useStoreTransaction<Input>(
  request: (input: Input) => Promise<Entitlement>,
): UseMutationResult<Tier, Error, Input> {
  return useMutation({
    ...STORE_REQUEST,
    mutationFn: async (input) => {
      saveEntitlement(await request(input));
      return useEntitlementStore.getState().tier;
    },
  });
}

export function usePurchase(): UseMutationResult<Tier, Error, PaidTier> {
  const { billing } = useServices();
  return useStoreTransaction(async (tier) => {
    const entitlement = await billing.purchase(tier);
    if (entitlement.tier === 'free') throw new BillingError('refused');
    return entitlement;
  });
}

export function useRestore(): UseMutationResult<Tier, Error, void> {
  const { billing } = useServices();
  return useStoreTransaction(() => billing.restore());
}
