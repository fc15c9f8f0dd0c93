import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccess, type PaidFeature } from '@/hooks/useAccess';

import { EmptyState } from '../ui';
import { LockedBoard } from './LockedBoard';

/** Says what `feature` offers, with a button that opens Subscribe. */
export function LockedState({ feature }: { feature: PaidFeature }): ReactElement {
  const { t } = useTranslation();
  const { requireAccess } = useAccess(feature);
  return (
    <EmptyState
      icon={<LockedBoard />}
      title={t(`subscribe.locked.${feature}.title`)}
      help={t(`subscribe.locked.${feature}.help`)}
      action={{ label: t('subscribe.unlock'), onPress: () => requireAccess() }}
    />
  );
}
