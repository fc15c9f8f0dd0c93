import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { getPeriod, periodStore, type Period } from '@/context/period';

const subscribeToNothing = () => () => {};

/** The period selected for a match. A hidden screen does not re-render for it until it is focused again. */
export function usePeriod(matchId: string): Period {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? periodStore.subscribe : subscribeToNothing, () =>
    getPeriod(matchId),
  );
}
