import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Match } from '@/api/generated';
import { liveMatchesQueryOptions } from '@/api/listQueries';

import { useDataSource } from './useDataSource';

export function useLiveMatches(): UseQueryResult<Match[]> {
  return useQuery(liveMatchesQueryOptions(useDataSource()));
}
