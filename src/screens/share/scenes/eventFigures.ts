import { CATEGORY_SHAPES, listLegendItems, OUTCOME_COLOURS, type LegendItem } from '@/components/pitch';
import { i18n } from '@/i18n';
import {
  countCategory,
  getLengthMetres,
  getPercentage,
  sumExpectedGoals,
  type AnalyzedEvent,
  type EventCategory,
  type EventFilter,
} from '@/stats';
import { formatExpectedGoals, formatMetres } from '@/utils/formatStat';

import type { CardFigure } from './types';

const RATE_LABELS: Partial<Record<EventCategory, 'accuracy' | 'winRate'>> = {
  passes: 'accuracy',
  crosses: 'accuracy',
  takeOns: 'winRate',
  tackles: 'winRate',
};

function toFigure({ count, label, shape, outcome }: LegendItem): CardFigure {
  return {
    value: String(count),
    label: label.charAt(0).toUpperCase() + label.slice(1),
    colour: OUTCOME_COLOURS[outcome],
    glyph: { shape, outcome },
  };
}

function listCategoryTotals(
  events: readonly AnalyzedEvent[],
  { categories, outcome }: EventFilter,
): CardFigure[] {
  return categories.map((category) => ({
    value: String(countCategory(events, category).totalCount),
    label: i18n.t(`pitch.category.${category}`),
    glyph: {
      shape: CATEGORY_SHAPES[category],
      outcome: category === 'fouls' ? 'fail' : (outcome ?? 'success'),
    },
  }));
}

function getAverageLength(events: readonly AnalyzedEvent[]): string {
  const lengths = events.flatMap((event) => getLengthMetres(event) ?? []);
  if (lengths.length === 0) return '–';
  const metres = lengths.reduce((sum, length) => sum + length, 0) / lengths.length;
  return formatMetres(metres);
}

/** The figure that sums up one category, if it has one. */
function getSummaryFigure(
  events: readonly AnalyzedEvent[],
  category: EventCategory,
  hasOneOutcome: boolean,
): CardFigure | null {
  if (category === 'shots') {
    return {
      value: formatExpectedGoals(sumExpectedGoals(events)),
      label: i18n.t('share.figures.expectedGoals'),
    };
  }
  if (category === 'chances') {
    const count = events.filter(({ isAssist }) => isAssist).length;
    return { value: String(count), label: i18n.t('share.figures.assistCount', { count }) };
  }
  // With one outcome, a rate could only be 0% or 100%.
  if (hasOneOutcome) {
    const isArrow = CATEGORY_SHAPES[category] === 'arrow';
    return isArrow ? { value: getAverageLength(events), label: i18n.t('share.figures.averageLength') } : null;
  }
  const rateLabel = RATE_LABELS[category];
  if (!rateLabel) return null;
  const { successCount, totalCount } = countCategory(events, category);
  const percentage = getPercentage(successCount, totalCount);
  return { value: percentage === null ? '–' : `${percentage}%`, label: i18n.t(`share.figures.${rateLabel}`) };
}

/**
 * The figures of a chalkboard: one category by outcome, or the total of each of several. They count
 * `visibleEvents` under the labels of all its `events`, so that no label changes during an animation.
 */
export function listEventFigures(
  events: readonly AnalyzedEvent[],
  visibleEvents: readonly AnalyzedEvent[],
  filter: EventFilter,
): CardFigure[] {
  const [category] = filter.categories;
  if (!category || filter.categories.length > 1) return listCategoryTotals(visibleEvents, filter);

  const outcome = filter.passPair ? 'success' : filter.outcome;
  const visibleItems = listLegendItems(visibleEvents, category);
  const figures = listLegendItems(events, category)
    .map((item, index) => ({ ...item, count: visibleItems[index]?.count ?? 0 }))
    .filter((item) => item.outcome === outcome || !outcome)
    .map(toFigure);
  const summaryFigure = getSummaryFigure(visibleEvents, category, outcome !== undefined);
  return summaryFigure ? [...figures, summaryFigure] : figures;
}
