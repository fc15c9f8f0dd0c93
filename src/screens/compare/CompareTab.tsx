import { useState, type ReactElement } from 'react';

import { setPeriod } from '@/context/period';
import { usePeriod } from '@/hooks/usePeriod';
import type { HubTabProps } from '@/navigation/types';

import { useHubMatch } from '../match/HubContext';
import { ComparisonEditor } from './ComparisonEditor';
import { createComparison } from './subjects';

export function CompareTab({ route: { params } }: HubTabProps<'Compare'>): ReactElement {
  const data = useHubMatch();
  const matchId = data.match.id;
  const period = usePeriod(matchId);

  // Each "Compare with…" brings a new params object, and starts the editor afresh.
  const [request, setRequest] = useState(() => ({
    params,
    key: 0,
    comparison: createComparison(data, params?.playerId),
  }));
  if (params?.playerId && params !== request.params) {
    setRequest({ params, key: request.key + 1, comparison: createComparison(data, params.playerId) });
  }

  return (
    <ComparisonEditor
      key={request.key}
      initialComparison={request.comparison}
      initialPickerSide={request.params?.playerId ? 'right' : undefined}
      hubMatchId={matchId}
      period={period}
      onPeriodChange={(newPeriod) => setPeriod(matchId, newPeriod)}
    />
  );
}
