import { clampRange, type MinuteRange } from '@/stats';

/** Formats `range` as "46' – 90'", ending no later than `lastMinute`. */
export function formatRange(range: MinuteRange, lastMinute: number): string {
  const { startMinute, endMinute } = clampRange(range, lastMinute);
  return `${startMinute}' – ${endMinute}'`;
}
