import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { PaidFeature } from '@/services/access';
import { useEntitlementStore } from '@/storage/entitlement';

export type { PaidFeature };

/** Route params must be serialisable, so the action that waits for a purchase is held here. */
let pendingAction: (() => void) | undefined;

/** Returns the action that opened Subscribe, and forgets it. */
export function takePendingAction(): (() => void) | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}

export interface Access {
  isUnlocked: boolean;
  /** Runs `action` now for a subscriber. Otherwise opens Subscribe, and runs it after a purchase. */
  requireAccess: (action?: () => void) => void;
}

export function useAccess(feature: PaidFeature): Access {
  const navigation = useNavigation();
  const isUnlocked = useEntitlementStore(({ tier }) => tier !== 'free');
  const requireAccess = useCallback(
    (action?: () => void) => {
      if (isUnlocked) return action?.();
      pendingAction = action;
      navigation.navigate('Subscribe', { feature });
    },
    [feature, isUnlocked, navigation],
  );
  return { isUnlocked, requireAccess };
}
