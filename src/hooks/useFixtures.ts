import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Match } from '@/api/generated';
import { fixturesQueryOptions } from '@/api/listQueries';

import { useDataSource } from './useDataSource';

/** Each range is cached by its exact ends, so pass the starts of days or months. */
export function useFixtures(competitionId: string, fromDate: Date, toDate: Date): UseQueryResult<Match[]> {
  return useQuery(fixturesQueryOptions(useDataSource(), competitionId, fromDate, toDate));
}
