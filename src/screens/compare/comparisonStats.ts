import {
  aggregateRange,
  EVENT_CATEGORIES,
  getPercentage,
  getPlayerFigures,
  getTeamFigures,
  type EventCategory,
  type MinuteRange,
} from '@/stats';
import { getPossessionPercentages } from '@/utils/possession';

import type { ComparisonKind } from './comparison';
import type { Subject } from './subjects';

const CATEGORY_STATS = {
  passes: ['passCount', 'passAccuracy', 'finalThirdPassCount'],
  shots: ['shotCount', 'shotOnTargetCount', 'goalCount', 'expectedGoals'],
  crosses: ['crossCount', 'crossAccuracy'],
  chances: ['chanceCreatedCount', 'assistCount'],
  takeOns: ['takeOnCount', 'takeOnSuccessRate'],
  tackles: ['tackleCount', 'tackleSuccessRate'],
  interceptions: ['interceptionCount'],
  clearances: ['clearanceCount'],
  fouls: ['foulCount', 'yellowCardCount', 'redCardCount'],
} as const satisfies Record<EventCategory, string[]>;

export type ComparisonStat = (typeof CATEGORY_STATS)[EventCategory][number] | 'possession' | 'influenceScore';

/** The rows about the drawn categories, and the rows about all the others. */
export function groupStats(
  kind: ComparisonKind,
  categories: EventCategory[],
): Record<'main' | 'other', ComparisonStat[]> {
  const otherCategories = EVENT_CATEGORIES.filter((category) => !categories.includes(category));
  return {
    main: [
      ...categories.flatMap((category) => CATEGORY_STATS[category]),
      kind === 'team' ? 'possession' : 'influenceScore',
    ],
    other: otherCategories.flatMap((category) => CATEGORY_STATS[category]),
  };
}

export function getSubjectStats(
  { data, team, playerId }: Subject,
  range: MinuteRange,
): Record<ComparisonStat, number | null> {
  const aggregate = aggregateRange(data.analysis, range);
  const figures = playerId ? getPlayerFigures(aggregate, playerId) : getTeamFigures(aggregate, team.id);
  const possession = getPossessionPercentages(data.possession, range);
  return {
    ...figures,
    crossAccuracy: getPercentage(figures.completedCrossCount, figures.crossCount),
    takeOnSuccessRate: getPercentage(figures.completedTakeOnCount, figures.takeOnCount),
    tackleSuccessRate: getPercentage(figures.successfulTackleCount, figures.tackleCount),
    possession: possession?.[team.id === data.match.homeTeamId ? 'home' : 'away'] ?? null,
  };
}
