import { useCallback, type ReactElement } from 'react';

import { getPeriod } from '@/context/period';
import type { ShareSubject } from '@/navigation/shareSubject';
import type { HubTabProps } from '@/navigation/types';
import type { EventFilter } from '@/stats';

import { useHubMatch } from '../match/HubContext';
import { useHubShare } from '../match/useHubShare';
import { Chalkboard } from './Chalkboard';
import { useResolvedFilter } from './useResolvedFilter';

/** The filter is the route's parameter, so other screens and links open the tab on a filter of their own. */
export function ChalkboardTab({ navigation, route }: HubTabProps<'Chalkboard'>): ReactElement {
  const data = useHubMatch();
  const filter = useResolvedFilter(route.params?.filter, data);
  const handleFilterChange = useCallback(
    (nextFilter: EventFilter) => navigation.setParams({ filter: nextFilter }),
    [navigation],
  );

  const getShareSubject = (): ShareSubject => {
    const matchId = data.match.id;
    const { range, isComparingHalves } = getPeriod(matchId);
    return isComparingHalves
      ? { kind: 'halves', matchId, filter }
      : { kind: 'chalkboard', matchId, filter, range };
  };
  useHubShare(getShareSubject, filter.categories.length > 0);

  return <Chalkboard data={data} filter={filter} onFilterChange={handleFilterChange} />;
}
