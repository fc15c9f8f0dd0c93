import type { ReactElement, ReactNode } from 'react';

import { useAccess, type PaidFeature } from '@/hooks/useAccess';

import { LockedState } from './LockedState';

/** Shows `children` to subscribers, and a lock that opens Subscribe to everyone else. */
export function AccessGate({
  feature,
  children,
}: {
  feature: PaidFeature;
  children: ReactNode;
}): ReactElement {
  return useAccess(feature).isUnlocked ? <>{children}</> : <LockedState feature={feature} />;
}
