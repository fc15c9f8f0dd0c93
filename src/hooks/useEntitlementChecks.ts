import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { Billing } from '@/services/billing';
import { saveEntitlement, useEntitlementStore } from '@/storage/entitlement';

export async function checkEntitlement(billing: Billing): Promise<void> {
  const lastEntitlement = useEntitlementStore.getState().entitlement;
  // Ends an elapsed grace period even when the store never answers.
  saveEntitlement(lastEntitlement);
  const entitlement = await billing.getEntitlement().catch(() => null);
  // A purchase that completed during the check is newer than its answer.
  const isSuperseded = useEntitlementStore.getState().entitlement !== lastEntitlement;
  if (entitlement && !isSuperseded) saveEntitlement(entitlement);
}

/** Checks the entitlement at launch and on each return to the foreground. */
export function useEntitlementChecks(): void {
  const { billing } = useServices();
  useEffect(() => {
    void checkEntitlement(billing);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void checkEntitlement(billing);
    });
    return () => subscription.remove();
  }, [billing]);
}
