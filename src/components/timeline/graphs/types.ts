import type { MatchData } from '@/hooks/useMatch';
import type { MatchColours } from '@/hooks/useMatchColours';

import type { ChartLayout } from '../chartLayout';
import type { TimeScale } from '../timeScale';

export const GRAPH_KINDS = ['possession', 'momentum', 'expectedGoals'] as const;

export type GraphKind = (typeof GRAPH_KINDS)[number];

/** A graph draws SVG elements from the top of the chart down to `layout.graphHeight`. */
export interface GraphProps {
  data: MatchData;
  timeScale: TimeScale;
  layout: ChartLayout;
  colours: MatchColours;
}
