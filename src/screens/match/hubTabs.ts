import type { PaidFeature } from '@/hooks/useAccess';
import type { HubTabParamList } from '@/navigation/types';

export type HubTabName = keyof HubTabParamList;

/** The tabs that need a subscription. */
export const TAB_FEATURES: Partial<Record<HubTabName, PaidFeature>> = {
  Compare: 'compare',
  BuildUps: 'buildUps',
};
