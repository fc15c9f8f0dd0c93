import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { getPeriod, periodStore, type Period } from '@/context/period';

const subscribeToNothing = () => () => {};

/** One value of a match's period. The caller re-renders only when that value changes, and only while focused. */
export function usePeriodValue<Value>(matchId: string, selectValue: (period: Period) => Value): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? periodStore.subscribe : subscribeToNothing, () =>
    selectValue(getPeriod(matchId)),
  );
}

/** The period selected for a match. A hidden screen does not re-render for it until it is focused again. */
export function usePeriod(matchId: string): Period {
  return usePeriodValue(matchId, (period) => period);
}
