import { describeCount } from '@/components/pitch';
import { i18n } from '@/i18n';
import {
  countCategory,
  isInCategory,
  sumExpectedGoals,
  type AnalyzedEvent,
  type EventCategory,
  type EventFilter,
} from '@/stats';
import { formatExpectedGoals } from '@/utils/formatStat';

const MAX_NAMED_CATEGORY_COUNT = 2;
const MAX_COUNTED_CATEGORY_COUNT = 3;

/** "Passes", "Tackles & Fouls", or "Chalkboard" for more. */
export function describeCategories(categories: readonly EventCategory[]): string {
  if (categories.length > MAX_NAMED_CATEGORY_COUNT) return i18n.t('share.topics.chalkboard');
  return categories.map((category) => i18n.t(`pitch.category.${category}`)).join(' & ');
}

/** "a, b and c". */
export function joinPhrases(phrases: readonly string[]): string {
  if (phrases.length < 2) return phrases.join('');
  return i18n.t('share.text.list', {
    first: phrases.slice(0, -1).join(', '),
    last: phrases[phrases.length - 1],
  });
}

/** Says what someone did, to follow their name: "completed 62 of 68 passes". */
export function describeEvents(
  events: readonly AnalyzedEvent[],
  { categories, outcome, passPair }: EventFilter,
): string {
  const [category] = categories;
  const total = describeCount(events, categories);
  if (!category || categories.length > MAX_COUNTED_CATEGORY_COUNT) {
    return i18n.t('share.text.had', { total: i18n.t('share.text.actions', { count: events.length }) });
  }
  if (categories.length > 1) {
    const totals = categories.map((countedCategory) =>
      describeCount(
        events.filter((event) => isInCategory(event, countedCategory)),
        [countedCategory],
      ),
    );
    return i18n.t('share.text.had', { total: joinPhrases(totals) });
  }
  if (events.length === 0 || outcome || passPair) {
    return i18n.t(category === 'passes' ? 'share.text.played' : 'share.text.had', { total });
  }

  const { successCount } = countCategory(events, category);
  switch (category) {
    case 'passes':
    case 'crosses':
      return i18n.t('share.text.completed', { successCount, total });
    case 'takeOns':
    case 'tackles':
      return i18n.t('share.text.won', { successCount, total });
    case 'shots':
      return i18n.t('share.text.shots', {
        count: events.filter(({ type }) => type === 'goal').length,
        total,
        expectedGoals: formatExpectedGoals(sumExpectedGoals(events)),
      });
    case 'chances':
      return i18n.t('share.text.created', { count: events.length });
    case 'fouls':
      return i18n.t('share.text.committed', { total });
    default:
      return i18n.t('share.text.made', { total });
  }
}
