import type { Match } from '@/api/generated';
import { getStatusDisplay, type StatusDisplay } from '@/utils/matchStatus';

import { useIsOffline } from './useIsOffline';

export function useMatchStatus(match: Match): StatusDisplay {
  return getStatusDisplay(match, useIsOffline());
}
