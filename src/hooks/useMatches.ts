import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { keepDelayedData } from '@/api/cachedQuery';
import type { Match } from '@/api/generated';
import { matchesQueryOptions } from '@/api/listQueries';

import { useDataSource } from './useDataSource';

/** The headers of the given matches, in no particular order. Unknown ids are left out. */
export function useMatches(matchIds: string[]): UseQueryResult<Match[]> {
  const source = useDataSource();
  return useQuery({
    ...matchesQueryOptions(source, matchIds),
    placeholderData: (matches, previousQuery) =>
      keepDelayedData(matches, previousQuery, source)?.filter((match) => matchIds.includes(match.id)),
  });
}
