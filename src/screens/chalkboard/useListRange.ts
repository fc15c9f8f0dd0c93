import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePeriod } from '@/hooks/usePeriod';
import type { MinuteRange } from '@/stats';

const RANGE_DEBOUNCE_MS = 250;

/** The selected range once a dragged handle rests, which leaves each frame of the drag to the pitch. */
export function useListRange(matchId: string): MinuteRange {
  return useDebouncedValue(usePeriod(matchId).range, RANGE_DEBOUNCE_MS);
}
