import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Competition } from '@/api/generated';
import { competitionsQueryOptions } from '@/api/listQueries';

import { useDataSource } from './useDataSource';

export function useCompetitions(): UseQueryResult<Competition[]> {
  return useQuery(competitionsQueryOptions(useDataSource()));
}
