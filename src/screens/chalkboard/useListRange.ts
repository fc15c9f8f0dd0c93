import { usePeriod } from '@/hooks/usePeriod';
import { useSettledValue } from '@/hooks/useSettledValue';
import type { MinuteRange } from '@/stats';

/** The selected range once a dragged handle rests, which leaves each frame of the drag to the pitch. */
export function useListRange(matchId: string): MinuteRange {
  return useSettledValue(usePeriod(matchId).range);
}
