import { useMemo } from 'react';

import type { MatchData } from '@/hooks/useMatch';
import { getMatchClock } from '@/stats';
import { isInPlay } from '@/utils/matchStatus';

import { createChartLayout, layOutMarkers, type ChartLayout, type PositionedMarker } from './chartLayout';
import { listMarkers } from './markers';
import { createTimeScale, getClockX, type TimeScale } from './timeScale';

const PERIOD_GAP = 6;

/** The chart's geometry, none of which depends on the selected range. */
export interface ChartModel {
  layout: ChartLayout;
  timeScale: TimeScale;
  markers: PositionedMarker[];
  /** The x that play has reached, or null when the match is over. */
  clockX: number | null;
}

function getPlayedX({ match, analysis }: MatchData, timeScale: TimeScale): number | null {
  const clock = isInPlay(match) ? getMatchClock(match) : null;
  if (!clock) return null;
  if (match.status === 'halftime') return getClockX(timeScale, { period: clock.period, minute: Infinity });
  const latestEvent = analysis.events.at(-1);
  return Math.max(getClockX(timeScale, clock), latestEvent ? getClockX(timeScale, latestEvent) : 0);
}

export function useChartModel(
  data: MatchData,
  width: number,
  graphHeight: number,
  scale: number,
): ChartModel {
  const { analysis } = data;
  const geometry = useMemo(() => {
    const layout = createChartLayout(graphHeight, scale);
    const timeScale = createTimeScale({
      width: Math.max(0, width - 2 * layout.inset),
      lastMinute: analysis.lastMinute,
      events: analysis.events,
      gap: PERIOD_GAP * scale,
    });
    return { layout, timeScale, markers: layOutMarkers(listMarkers(analysis), timeScale, layout) };
  }, [analysis, width, graphHeight, scale]);
  return useMemo(() => ({ ...geometry, clockX: getPlayedX(data, geometry.timeScale) }), [data, geometry]);
}
