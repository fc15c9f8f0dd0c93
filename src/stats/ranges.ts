import type { PossessionSample } from '@/api/generated';

/** A span of range minutes that includes both ends. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export const MAX_RANGE_MINUTE = 130;

export const RANGE_PRESETS = {
  fullMatch: { startMinute: 0, endMinute: MAX_RANGE_MINUTE },
  firstHalf: { startMinute: 0, endMinute: 45 },
  secondHalf: { startMinute: 46, endMinute: 90 },
  extraTime: { startMinute: 91, endMinute: 120 },
} as const satisfies Record<string, MinuteRange>;

export type RangePreset = keyof typeof RANGE_PRESETS;

export const FULL_MATCH_RANGE: MinuteRange = RANGE_PRESETS.fullMatch;

function clampMinute(minute: number, min: number, max: number): number {
  return Number.isNaN(minute) ? min : Math.min(Math.max(Math.round(minute), min), max);
}

/** Returns whole minutes with 0 <= startMinute < endMinute <= maxMinute. A shorter selection snaps to 1 minute. */
export function clampRange(range: MinuteRange, maxMinute: number = MAX_RANGE_MINUTE): MinuteRange {
  const startMinute = clampMinute(range.startMinute, 0, maxMinute - 1);
  return { startMinute, endMinute: clampMinute(range.endMinute, startMinute + 1, maxMinute) };
}

export function isInRange(rangeMinute: number, range: MinuteRange): boolean {
  return rangeMinute >= range.startMinute && rangeMinute <= range.endMinute;
}

export function areRangesEqual(first: MinuteRange, second: MinuteRange): boolean {
  return first.startMinute === second.startMinute && first.endMinute === second.endMinute;
}

/** Returns the preset that selects the same minutes as `range` in a match that ends at `lastMinute`. */
export function findRangePreset(range: MinuteRange, lastMinute: number): RangePreset | null {
  const clampedRange = clampRange(range, lastMinute);
  const presets = Object.keys(RANGE_PRESETS) as RangePreset[];
  return (
    presets.find(
      (preset) =>
        RANGE_PRESETS[preset].startMinute < lastMinute &&
        areRangesEqual(clampRange(RANGE_PRESETS[preset], lastMinute), clampedRange),
    ) ?? null
  );
}

/** Returns the mean home share (0 to 1) of the samples in `range`, or null without any. */
export function getHomePossession(samples: readonly PossessionSample[], range: MinuteRange): number | null {
  const samplesInRange = samples.filter((sample) => isInRange(sample.minute, range));
  if (samplesInRange.length === 0) return null;
  return samplesInRange.reduce((sum, sample) => sum + sample.homeShare, 0) / samplesInRange.length;
}
