import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccess, type PaidFeature } from '@/hooks/useAccess';

import { EmptyState } from '../ui';
import { LockedBoard } from './LockedBoard';

/** Shows `children` to subscribers, and a lock that opens Subscribe to everyone else. */
export function AccessGate({
  feature,
  children,
}: {
  feature: PaidFeature;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, requireAccess } = useAccess(feature);
  if (isUnlocked) return <>{children}</>;
  return (
    <EmptyState
      icon={<LockedBoard />}
      title={t(`subscribe.locked.${feature}.title`)}
      help={t(`subscribe.locked.${feature}.help`)}
      action={{ label: t('subscribe.unlock'), onPress: () => requireAccess() }}
    />
  );
}
