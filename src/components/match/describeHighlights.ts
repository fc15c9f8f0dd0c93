import { i18n } from '@/i18n';
import type { Figures } from '@/stats';

const MAX_HIGHLIGHT_COUNT = 2;

/** In order of importance. */
const HIGHLIGHT_FIELDS = [
  'goalCount',
  'assistCount',
  'ownGoalCount',
  'chanceCreatedCount',
  'completedTakeOnCount',
  'successfulTackleCount',
  'completedPassCount',
] as const;

/** Names the most notable things that a player did: ["1 goal", "2 chances"]. */
export function describeHighlights(figures: Figures): string[] {
  return HIGHLIGHT_FIELDS.filter((field) => figures[field] > 0)
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map((field) => i18n.t(`players.highlight.${field}`, { count: figures[field] }));
}
