import { useEffect } from 'react';

import { FULL_MATCH_PERIOD, setPeriod } from '@/context/period';

/** Returns the match's period to the full match when the calling screen closes. */
export function usePeriodReset(matchId: string): void {
  useEffect(() => () => setPeriod(matchId, FULL_MATCH_PERIOD), [matchId]);
}
