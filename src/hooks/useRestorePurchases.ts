import { useTranslation } from 'react-i18next';

import { showToast } from '@/context/toast';

import { getBillingFailure, useRestore } from './useSubscription';

/** Restores purchases, and reports the outcome in a toast. `onRestored` runs when one was found. */
export function useRestorePurchases(onRestored?: () => void): {
  restorePurchases: () => void;
  isRestoring: boolean;
} {
  const { t } = useTranslation();
  const restore = useRestore();
  const restorePurchases = (): void =>
    restore.mutate(undefined, {
      onError: (error) =>
        showToast({ kind: 'error', message: t(`subscribe.restoreFailures.${getBillingFailure(error)}`) }),
      onSuccess: (tier) => {
        if (tier === 'free') return showToast({ message: t('subscribe.nothingToRestore') });
        showToast({
          kind: 'success',
          message: t('subscribe.restored', { tier: t(`subscribe.tiers.${tier}`) }),
        });
        onRestored?.();
      },
    });
  return { restorePurchases, isRestoring: restore.isPending };
}
