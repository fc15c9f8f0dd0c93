import { selectEvents, FULL_MATCH_RANGE, type EventFilter, type MatchAnalysis } from '@/stats';

import { getDepthMetres, type PitchOptions } from './projection';

export type ChalkboardView = Pick<PitchOptions, 'view' | 'depthMetres'>;

/**
 * Shots alone are drawn on the attacking end, and anything else on the whole pitch.
 * The crop fits the shots of the whole match, so that it keeps its size while the period changes.
 */
export function getChalkboardView(analysis: MatchAnalysis, filter: EventFilter): ChalkboardView {
  if (filter.categories.length !== 1 || filter.categories[0] !== 'shots') return { view: 'horizontal' };
  const shots = selectEvents(analysis, filter, FULL_MATCH_RANGE);
  return { view: 'attackingEnd', depthMetres: getDepthMetres(shots) };
}
