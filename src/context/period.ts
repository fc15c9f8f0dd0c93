import { createStore } from 'zustand';

import { findRangePreset, RANGE_PRESETS, type MinuteRange, type RangePreset } from '@/stats';

/** The part of a match that its statistics and chalkboards cover. */
export interface Period {
  range: MinuteRange;
  /** Shows the two halves side by side, on the screens that can. */
  isComparingHalves: boolean;
}

export type PeriodPreset = RangePreset | 'halves';

export const PERIOD_PRESETS: Record<PeriodPreset, Period> = {
  fullMatch: { range: RANGE_PRESETS.fullMatch, isComparingHalves: false },
  firstHalf: { range: RANGE_PRESETS.firstHalf, isComparingHalves: false },
  secondHalf: { range: RANGE_PRESETS.secondHalf, isComparingHalves: false },
  extraTime: { range: RANGE_PRESETS.extraTime, isComparingHalves: false },
  halves: {
    range: { startMinute: 0, endMinute: RANGE_PRESETS.secondHalf.endMinute },
    isComparingHalves: true,
  },
};

export const FULL_MATCH_PERIOD = PERIOD_PRESETS.fullMatch;

/** Returns the presets that a match ending at `lastMinute` offers, in display order. */
export function listPeriodPresets(lastMinute: number): PeriodPreset[] {
  const presets = Object.keys(PERIOD_PRESETS) as PeriodPreset[];
  return presets.filter((preset) => PERIOD_PRESETS[preset].range.startMinute < lastMinute);
}

export function findPeriodPreset(period: Period, lastMinute: number): PeriodPreset | null {
  return period.isComparingHalves ? 'halves' : findRangePreset(period.range, lastMinute);
}

/** The selected period by match id. */
export const periodStore = createStore<Record<string, Period | undefined>>(() => ({}));

export function getPeriod(matchId: string): Period {
  return periodStore.getState()[matchId] ?? FULL_MATCH_PERIOD;
}

export function setPeriod(matchId: string, period: Period): void {
  periodStore.setState({ [matchId]: period });
}
