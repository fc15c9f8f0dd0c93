import type { MatchData } from '@/hooks/useMatch';
import { aggregateRange, getTeamFigures, type Figures, type MinuteRange } from '@/stats';

import { getPossessionPercentages } from './possession';

export const STAT_GROUPS = {
  key: ['possession', 'expectedGoals', 'shotOnTargetCount', 'passAccuracy'],
  attack: ['shotCount', 'chanceCreatedCount', 'takeOnCount', 'completedTakeOnCount'],
  passing: ['passCount', 'completedPassCount', 'finalThirdPassCount', 'crossCount'],
  defence: ['tackleCount', 'successfulTackleCount', 'interceptionCount', 'clearanceCount'],
  discipline: ['foulCount', 'yellowCardCount', 'redCardCount'],
} as const;

export type StatGroup = keyof typeof STAT_GROUPS;
export type StatName = (typeof STAT_GROUPS)[StatGroup][number];

/** `possession` is a whole percentage, or null without samples. */
type TeamStats = Figures & { possession: number | null };

export interface MatchStats {
  home: TeamStats;
  away: TeamStats;
}

export function getMatchStats({ analysis, possession }: MatchData, range: MinuteRange): MatchStats {
  const aggregate = aggregateRange(analysis, range);
  const shares = getPossessionPercentages(possession, range);
  return {
    home: { ...getTeamFigures(aggregate, analysis.homeTeamId), possession: shares?.home ?? null },
    away: { ...getTeamFigures(aggregate, analysis.awayTeamId), possession: shares?.away ?? null },
  };
}
