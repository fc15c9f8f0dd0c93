import { useEffect } from 'react';

import { FULL_MATCH_PERIOD, setPeriod } from '@/context/period';

/** An alert or a head-to-head row can open a match that is already lower in the stack. */
const screenCountsByMatchId = new Map<string, number>();

function addScreenCount(matchId: string, increment: number): number {
  const screenCount = (screenCountsByMatchId.get(matchId) ?? 0) + increment;
  screenCountsByMatchId.set(matchId, screenCount);
  return screenCount;
}

/** Returns the match's period to the full match when the last screen that shows the match closes. */
export function usePeriodReset(matchId: string): void {
  useEffect(() => {
    addScreenCount(matchId, 1);
    return () => {
      if (addScreenCount(matchId, -1) === 0) setPeriod(matchId, FULL_MATCH_PERIOD);
    };
  }, [matchId]);
}
