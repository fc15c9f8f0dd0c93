import type { SavedComparison } from '@/hooks/useSavedComparisons';
import type { EventCategory, MinuteRange } from '@/stats';

export type ComparisonKind = SavedComparison['kind'];
export type SideName = 'left' | 'right';

/** A team or a player, as the comparison's kind says, in one match. */
export interface Side {
  matchId: string;
  subjectId: string;
}

export interface Comparison extends Record<SideName, Side> {
  kind: ComparisonKind;
  categories: EventCategory[];
}

type SavedSelection = Omit<SavedComparison, 'id' | 'name' | 'createdAt'>;

export function toSavedSelection(
  { kind, left, right, categories }: Comparison,
  range: MinuteRange,
): SavedSelection {
  return {
    kind,
    leftId: left.subjectId,
    rightId: right.subjectId,
    matchIds: [left.matchId, right.matchId],
    eventTypes: categories,
    periodStart: range.startMinute,
    periodEnd: range.endMinute,
  };
}

export function fromSavedSelection(saved: SavedSelection): { comparison: Comparison; range: MinuteRange } {
  return {
    comparison: {
      kind: saved.kind,
      left: { matchId: saved.matchIds[0], subjectId: saved.leftId },
      right: { matchId: saved.matchIds[1], subjectId: saved.rightId },
      categories: saved.eventTypes,
    },
    range: { startMinute: saved.periodStart, endMinute: saved.periodEnd },
  };
}
