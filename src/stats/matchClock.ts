import type { Match } from '@/api/generated';

export const SHOOTOUT_PERIOD = 5;

/** The range minute at which periods 1 to 4 end. */
export const PERIOD_END_MINUTES: readonly number[] = [45, 90, 105, 120];

/** A period and the elapsed minute on the match clock. Every event is one. */
export interface ClockTime {
  period: number;
  minute: number;
}

export function getPeriodEndMinute(period: number): number {
  return PERIOD_END_MINUTES[period - 1] ?? Infinity;
}

/** Returns the first range minute of `period`: 1, 46, 91 or 106. */
export function getPeriodStartMinute(period: number): number {
  return (PERIOD_END_MINUTES[period - 2] ?? 0) + 1;
}

/** Returns the minute label without its stoppage part, so 45+2' is 45 and 90+5' is 90. */
export function getRangeMinute({ period, minute }: ClockTime): number {
  return Math.min(minute + 1, getPeriodEndMinute(period));
}

/** Returns the minutes past the period's end: 2 for 45+2', and 0 in regular time. */
export function getStoppageMinute(time: ClockTime): number {
  return time.minute + 1 - getRangeMinute(time);
}

export function formatMinuteLabel(time: ClockTime): string {
  const stoppageMinute = getStoppageMinute(time);
  const stoppagePart = stoppageMinute > 0 ? `+${stoppageMinute}` : '';
  return `${getRangeMinute(time)}${stoppagePart}'`;
}

/**
 * Returns the clock of `match`, or null when it has no minute or is in the shoot-out.
 * A match without events has no period, and is then assumed to be in regular time.
 */
export function getMatchClock({ period, minute }: Pick<Match, 'period' | 'minute'>): ClockTime | null {
  if (minute == null || period === SHOOTOUT_PERIOD) return null;
  return { period: period ?? (minute < getPeriodEndMinute(1) ? 1 : 2), minute };
}

export function formatMatchClock(match: Pick<Match, 'period' | 'minute'>): string | null {
  const clock = getMatchClock(match);
  return clock && formatMinuteLabel(clock);
}

export function getElapsedSeconds({ minute, second }: { minute: number; second: number }): number {
  return minute * 60 + second;
}
