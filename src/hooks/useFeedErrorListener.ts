import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isFeedError } from '@/api/backoff';

/**
 * Calls `onFeedError` when the server fails a query whose earlier data is still shown.
 * A query without data shows its own error state instead.
 */
export function useFeedErrorListener(onFeedError: (retry: () => void) => void): void {
  const client = useQueryClient();
  useEffect(() => {
    const retry = (): void =>
      void client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
    return client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (event.query.state.data !== undefined && isFeedError(event.action.error)) onFeedError(retry);
    });
  }, [client, onFeedError]);
}
