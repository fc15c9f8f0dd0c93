import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { keepDelayedData } from '@/api/cachedQuery';
import type { MatchSearchResult } from '@/api/generated';
import { searchQueryOptions } from '@/api/searchQuery';

import { useDataSource } from './useDataSource';

/** Searches the server, or the stored matches when offline. The last results stay while it loads. */
export function useMatchSearch(searchText: string): UseQueryResult<MatchSearchResult[]> {
  const source = useDataSource();
  return useQuery({
    ...searchQueryOptions(source, searchText),
    placeholderData: (results, previousQuery) => keepDelayedData(results, previousQuery, source),
  });
}
