import type { EventOutcome } from '@/api/generated';
import { i18n } from '@/i18n';
import { countCategory, type AnalyzedEvent, type EventCategory } from '@/stats';

import type { GlyphShape } from './MarkGlyph';
import { CATEGORY_SHAPES } from './marks';

export interface LegendItem {
  shape: GlyphShape;
  outcome: EventOutcome;
  count: number;
  label: string;
}

function listShotItems(events: readonly AnalyzedEvent[]): LegendItem[] {
  const { totalCount, successCount } = countCategory(events, 'shots');
  const goalCount = events.filter(({ type }) => type === 'goal').length;
  const goalLabel = i18n.t('pitch.legend.goals', { count: goalCount });
  return [
    { shape: 'goal', outcome: 'success', count: goalCount, label: goalLabel },
    {
      shape: 'circle',
      outcome: 'success',
      count: successCount - goalCount,
      label: i18n.t('pitch.legend.saved'),
    },
    {
      shape: 'circle',
      outcome: 'fail',
      count: totalCount - successCount,
      label: i18n.t('pitch.legend.missed'),
    },
  ];
}

/** Returns what the marks of `category` mean, with their counts in `events`. */
export function listLegendItems(events: readonly AnalyzedEvent[], category: EventCategory): LegendItem[] {
  if (category === 'shots') return listShotItems(events);
  const shape = CATEGORY_SHAPES[category];
  const { totalCount, successCount, failCount } = countCategory(events, category);
  if (category === 'fouls') {
    return [{ shape, outcome: 'fail', count: totalCount, label: i18n.t('pitch.legend.committed') }];
  }
  if (category === 'chances') {
    return [{ shape, outcome: 'success', count: totalCount, label: i18n.t('pitch.legend.ledToShot') }];
  }
  const items: LegendItem[] = [
    { shape, outcome: 'success', count: successCount, label: i18n.t(`pitch.legend.success.${category}`) },
    { shape, outcome: 'fail', count: failCount, label: i18n.t(`pitch.legend.fail.${category}`) },
  ];
  const otherCount = totalCount - successCount - failCount;
  if (otherCount === 0) return items;
  return [...items, { shape, outcome: 'none', count: otherCount, label: i18n.t('pitch.legend.other') }];
}

/** Returns one item for each of `categories` that occurs in `events`, without splitting by outcome. */
export function listTotalItems(
  events: readonly AnalyzedEvent[],
  categories: readonly EventCategory[],
): LegendItem[] {
  return categories.flatMap((category): LegendItem[] => {
    const count = countCategory(events, category).totalCount;
    const label = i18n.t(`pitch.noun.${category}`, { count });
    const outcome = category === 'fouls' ? 'fail' : 'success';
    return count === 0 ? [] : [{ shape: CATEGORY_SHAPES[category], outcome, count, label }];
  });
}
