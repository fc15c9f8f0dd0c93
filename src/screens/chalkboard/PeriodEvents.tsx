import { useMemo, type ReactNode } from 'react';

import type { MatchData } from '@/hooks/useMatch';
import { usePeriod } from '@/hooks/usePeriod';
import {
  FULL_MATCH_RANGE,
  isInRange,
  selectEvents,
  type AnalyzedEvent,
  type EventFilter,
  type MinuteRange,
} from '@/stats';

export interface EventSource {
  data: MatchData;
  filter: EventFilter;
  /** Replaces the selected period. */
  fixedRange?: MinuteRange;
}

interface PeriodEventsProps {
  source: EventSource;
  children: (events: readonly AnalyzedEvent[]) => ReactNode;
}

/** Gives `children` the events of the selected period. A period drag re-renders them, and nothing around them. */
export function PeriodEvents({
  source: { data, filter, fixedRange },
  children,
}: PeriodEventsProps): ReactNode {
  const { range } = usePeriod(data.match.id);
  const matchEvents = useMemo(
    () => selectEvents(data.analysis, filter, FULL_MATCH_RANGE),
    [data.analysis, filter],
  );
  return children(matchEvents.filter(({ rangeMinute }) => isInRange(rangeMinute, fixedRange ?? range)));
}
