import { useState, type ReactElement } from 'react';

import { setPeriod } from '@/context/period';
import { usePeriod } from '@/hooks/usePeriod';
import type { HubTabProps } from '@/navigation/types';

import { useHubMatch } from '../match/HubContext';
import type { Comparison } from './comparison';
import { ComparisonEditor } from './ComparisonEditor';
import { createComparison } from './subjects';

/** An edited comparison, and the params that it started from. */
export interface ComparisonDraft {
  params: HubTabProps<'Compare'>['route']['params'];
  comparison: Comparison;
}

interface CompareTabProps extends HubTabProps<'Compare'> {
  /** The hub holds this, because its tabs unmount while the match reloads. */
  draft?: ComparisonDraft;
  onDraftChange?: (draft: ComparisonDraft) => void;
}

export function CompareTab({ route: { params }, draft, onDraftChange }: CompareTabProps): ReactElement {
  const data = useHubMatch();
  const matchId = data.match.id;
  const period = usePeriod(matchId);
  // A link can name any player, and the params remain when a link replaces the match.
  const playerId = params && data.playersById.has(params.playerId) ? params.playerId : undefined;

  // A draft from before the latest "Compare with…" is not resumed.
  const draftComparison = !playerId || draft?.params === params ? draft?.comparison : undefined;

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
      draftComparison={draftComparison}
      initialPickerSide={request.comparison.kind === 'player' && !draftComparison ? 'right' : undefined}
      hubMatchId={matchId}
      onComparisonChange={(comparison) => onDraftChange?.({ params, comparison })}
      period={period}
      onPeriodChange={(newPeriod) => setPeriod(matchId, newPeriod)}
    />
  );
}
