import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { getPeriod, periodStore, type Period } from '@/context/period';
import type { MinuteRange } from '@/stats';

const DEBOUNCE_MS = 250;

type Subscribe = (onChange: () => void) => () => void;

const subscribeToNothing: Subscribe = () => () => {};

const subscribeDebounced: Subscribe = (onChange) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = periodStore.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(onChange, DEBOUNCE_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};

function useFocusedSubscription<Value>(subscribe: Subscribe, getValue: () => Value): Value {
  return useSyncExternalStore(useIsFocused() ? subscribe : subscribeToNothing, getValue);
}

/** One value of a match's period. The caller re-renders only when that value changes, and only while focused. */
export function usePeriodValue<Value>(matchId: string, selectValue: (period: Period) => Value): Value {
  return useFocusedSubscription(periodStore.subscribe, () => selectValue(getPeriod(matchId)));
}

/** The period selected for a match. A hidden screen does not re-render for it until it is focused again. */
export function usePeriod(matchId: string): Period {
  return usePeriodValue(matchId, (period) => period);
}

/** The selected range. The caller re-renders once a dragged handle rests, and not on each step of the drag. */
export function useDebouncedRange(matchId: string): MinuteRange {
  return useFocusedSubscription(subscribeDebounced, () => getPeriod(matchId).range);
}
