import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { kickoffsQueryOptions } from '@/api/listQueries';

import { useDataSource } from './useDataSource';

/** The distinct kick-off instants of a competition's current season. */
export function useKickoffs(competitionId: string): UseQueryResult<string[]> {
  return useQuery(kickoffsQueryOptions(useDataSource(), competitionId));
}
