import { i18n } from '@/i18n';
import { clampRange, findRangePreset, type MinuteRange } from '@/stats';

/** Formats `range` as "46' – 90'", ending no later than `lastMinute`. */
export function formatRange(range: MinuteRange, lastMinute: number): string {
  const { startMinute, endMinute } = clampRange(range, lastMinute);
  return `${startMinute}' – ${endMinute}'`;
}

/** Names `range` by its preset, such as "2nd half", or else by its minutes. */
export function describeRange(range: MinuteRange, lastMinute: number): string {
  const preset = findRangePreset(range, lastMinute);
  return preset ? i18n.t(`timeline.presets.${preset}`) : formatRange(range, lastMinute);
}
