import { onlineManager, type UseQueryOptions } from '@tanstack/react-query';

import { foldText } from '@/utils/foldText';
import { hasFullCoverage, hasStarted } from '@/utils/matchStatus';

import { getRemainingDelayMs, SERVER_QUERY_KEY, type DataSource, type Snapshot } from './cachedQuery';
import { sendRequest } from './connection';
import { searchMatches, type MatchDetail, type MatchSearchResult } from './generated';

const MAX_RESULT_COUNT = 30;

/** The offline counterpart of the server's search, over the matches stored on the device. */
function searchStoredMatches(details: MatchDetail[], searchText: string): MatchSearchResult[] {
  const foldedText = foldText(searchText.trim());
  const hasName = ({ name }: { name: string }): boolean => foldText(name).includes(foldedText);
  return details
    .filter(({ match }) => hasFullCoverage(match) && hasStarted(match))
    .map(({ match, players }) => ({ match, players: foldedText ? players.filter(hasName) : [] }))
    .filter(({ match, players }) => players.length > 0 || hasName(match.homeTeam) || hasName(match.awayTeam))
    .sort((a, b) => Date.parse(b.match.kickoffUtc) - Date.parse(a.match.kickoffUtc))
    .slice(0, MAX_RESULT_COUNT);
}

export function searchQueryOptions(
  { cache, delaySeconds }: DataSource,
  searchText: string,
): UseQueryOptions<MatchSearchResult[]> {
  const query = { query: searchText.trim(), delaySeconds };
  return {
    queryKey: [SERVER_QUERY_KEY, delaySeconds, 'search', query.query],
    queryFn: async ({ client, signal }) => {
      try {
        return (await sendRequest(() => searchMatches({ query, signal }))).data;
      } catch (error) {
        if (onlineManager.isOnline()) throw error;
      }
      // One read of the summaries serves every keystroke of a search.
      const summaries = await client.fetchQuery({
        queryKey: [SERVER_QUERY_KEY, 'summaries'],
        queryFn: () => cache.readAllSummaries<Snapshot<MatchDetail>>(),
        networkMode: 'always',
        staleTime: 10_000,
      });
      const visibleSummaries = summaries.filter(
        (summary) => getRemainingDelayMs(summary, delaySeconds) === 0,
      );
      return searchStoredMatches(
        visibleSummaries.map((summary) => summary.data),
        searchText,
      );
    },
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  };
}
