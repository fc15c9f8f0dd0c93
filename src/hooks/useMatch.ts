import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { keepDelayedData } from '@/api/cachedQuery';
import { subscribeToMatch } from '@/api/liveMatch';
import { selectMatchData, type MatchData } from '@/api/matchData';
import { matchQueryOptions } from '@/api/matchQuery';

import { useDataSource } from './useDataSource';

export type { MatchData };

interface MatchOptions {
  /** When false, the match is read once, with no socket or polling. */
  isLive?: boolean;
}

/** A match with its lineups and events. Any number of components share one socket and one analysis. */
export function useMatch(matchId: string, { isLive = true }: MatchOptions = {}): UseQueryResult<MatchData> {
  const client = useQueryClient();
  const source = useDataSource();
  const query = useQuery({
    ...matchQueryOptions(source, matchId),
    select: selectMatchData,
    placeholderData: (record, previousQuery) =>
      record?.match.id === matchId ? keepDelayedData(record, previousQuery, source) : undefined,
  });

  useEffect(
    () => (isLive ? subscribeToMatch(client, source, matchId) : undefined),
    [client, source, matchId, isLive],
  );

  return query;
}
