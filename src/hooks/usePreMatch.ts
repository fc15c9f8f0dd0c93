import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PreMatch } from '@/api/generated';
import { preMatchQueryOptions } from '@/api/listQueries';

import { useDataSource } from './useDataSource';

export function usePreMatch(matchId: string): UseQueryResult<PreMatch> {
  return useQuery(preMatchQueryOptions(useDataSource(), matchId));
}
