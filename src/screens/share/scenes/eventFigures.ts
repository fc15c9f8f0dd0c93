import { CATEGORY_SHAPES, listLegendItems, OUTCOME_COLOURS, type LegendItem } from '@/components/pitch';
import { i18n } from '@/i18n';
import {
  countCategory,
  getPercentage,
  type AnalyzedEvent,
  type EventCategory,
  type EventFilter,
} from '@/stats';

import type { CardFigure } from './types';

const RATE_LABELS: Partial<Record<EventCategory, 'accuracy' | 'winRate'>> = {
  passes: 'accuracy',
  crosses: 'accuracy',
  takeOns: 'winRate',
  tackles: 'winRate',
};

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '–' : `${percentage}%`;
}

export function sumExpectedGoals(events: readonly AnalyzedEvent[]): number {
  return events.reduce((sum, { expectedGoals }) => sum + expectedGoals, 0);
}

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

/** The figures under a chalkboard: one category by outcome, or the total of each of several. */
export function listEventFigures(events: readonly AnalyzedEvent[], filter: EventFilter): CardFigure[] {
  const [category] = filter.categories;
  if (!category || filter.categories.length > 1) return listCategoryTotals(events, filter);

  const outcome = filter.passPair ? 'success' : filter.outcome;
  const figures = listLegendItems(events, category)
    .filter((item) => item.outcome === outcome || !outcome)
    .map(toFigure);
  if (category === 'shots') {
    return [
      ...figures,
      { value: sumExpectedGoals(events).toFixed(2), label: i18n.t('share.figures.expectedGoals') },
    ];
  }
  if (category === 'chances') {
    const count = events.filter(({ isAssist }) => isAssist).length;
    return [...figures, { value: String(count), label: i18n.t('share.figures.assistCount', { count }) }];
  }
  // With one outcome filtered out, a rate could only be 0% or 100%.
  const rateLabel = outcome ? undefined : RATE_LABELS[category];
  if (!rateLabel) return figures;
  const { successCount, totalCount } = countCategory(events, category);
  const value = formatPercentage(getPercentage(successCount, totalCount));
  return [...figures, { value, label: i18n.t(`share.figures.${rateLabel}`) }];
}
