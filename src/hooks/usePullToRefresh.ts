import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { useIsOffline } from './useIsOffline';

/** Props for a `RefreshControl` that spins for the user's own pull only, not for polls. */
export function usePullToRefresh(...queries: { refetch: () => Promise<unknown> }[]): RefreshControlProps {
  const { colours } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    // Offline, a refetch stays paused until the connection returns.
    refreshing: isRefreshing && !isOffline,
    tintColor: colours.secondaryText,
    colors: [colours.primary],
    progressBackgroundColor: colours.surface,
    onRefresh: () => {
      setIsRefreshing(true);
      void Promise.all(queries.map((query) => query.refetch())).finally(() => setIsRefreshing(false));
    },
  };
}
