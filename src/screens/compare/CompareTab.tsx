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
  // A link can name any player, and the params remain when a link replaces the match.
  const playerId = params && data.playersById.has(params.playerId) ? params.playerId : undefined;

  // Each "Compare with…" brings a new params object, and starts the editor afresh.
  const [request, setRequest] = useState(() => ({
    params,
    key: 0,
    comparison: createComparison(data, playerId),
  }));
  if (playerId && params !== request.params) {
    setRequest({ params, key: request.key + 1, comparison: createComparison(data, playerId) });
  }

  return (
    <ComparisonEditor
      key={request.key}
      initialComparison={request.comparison}
      initialPickerSide={request.comparison.kind === 'player' ? 'right' : undefined}
      hubMatchId={matchId}
      period={period}
      onPeriodChange={(newPeriod) => setPeriod(matchId, newPeriod)}
    />
  );
}
