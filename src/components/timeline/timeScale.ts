import {
  getPeriodEndMinute,
  getPeriodStartMinute,
  getStoppageMinute,
  PERIOD_END_MINUTES,
  type ClockTime,
  type MinuteRange,
} from '@/stats';

/** Room is kept for this much stoppage time, so that a live match's axis rarely shifts. */
const MIN_STOPPAGE_MINUTES = 2;
const MAX_STOPPAGE_MINUTES = 15;

export type RangeEdge = keyof MinuteRange;

/** The stretch of the axis that one period takes, its stoppage time included. */
export interface PeriodSegment {
  period: number;
  left: number;
  right: number;
}

/** Maps match time to x coordinates. */
export interface TimeScale {
  width: number;
  lastMinute: number;
  minuteWidth: number;
  segments: PeriodSegment[];
}

interface TimeScaleOptions {
  width: number;
  lastMinute: number;
  /** The length of each period's stoppage time is taken from these. */
  events?: readonly ClockTime[];
  /** The space between two periods. */
  gap: number;
}

export function createTimeScale({ width, lastMinute, events = [], gap }: TimeScaleOptions): TimeScale {
  const durations = PERIOD_END_MINUTES.filter((endMinute) => endMinute <= lastMinute).map(
    (endMinute, index) => {
      const period = index + 1;
      const stoppageMinutes = events
        .filter((event) => event.period === period)
        .reduce((longest, event) => Math.max(longest, getStoppageMinute(event)), MIN_STOPPAGE_MINUTES);
      return endMinute - getPeriodStartMinute(period) + 1 + Math.min(stoppageMinutes, MAX_STOPPAGE_MINUTES);
    },
  );
  const totalDuration = durations.reduce((sum, duration) => sum + duration, 0);
  const minuteWidth = Math.max(0, width - gap * (durations.length - 1)) / totalDuration;

  const segments: PeriodSegment[] = [];
  let left = 0;
  for (const duration of durations) {
    const right = left + duration * minuteWidth;
    segments.push({ period: segments.length + 1, left, right });
    left = right + gap;
  }
  return { width, lastMinute, minuteWidth, segments };
}

/** Returns the x of a time on the match clock, kept inside its period's segment. */
export function getClockX(scale: TimeScale, time: ClockTime & { second?: number }): number {
  const segment = scale.segments[time.period - 1];
  if (!segment || scale.minuteWidth === 0) return scale.width;
  const minutesPlayed = time.minute + (time.second ?? 0) / 60 - (getPeriodStartMinute(time.period) - 1);
  return Math.min(segment.left + Math.max(minutesPlayed, 0) * scale.minuteWidth, segment.right);
}

export function getPeriodOfMinute(rangeMinute: number): number {
  return PERIOD_END_MINUTES.filter((endMinute) => endMinute < rangeMinute).length + 1;
}

/** Returns the x at which a range starts or ends. A period's last minute ends after its stoppage time. */
export function getEdgeX(scale: TimeScale, edge: RangeEdge, rangeMinute: number): number {
  const period = getPeriodOfMinute(rangeMinute);
  if (edge === 'startMinute') return getClockX(scale, { period, minute: rangeMinute - 1 });
  const isPeriodEnd = rangeMinute === getPeriodEndMinute(period);
  return getClockX(scale, { period, minute: isPeriodEnd ? Infinity : rangeMinute });
}

export function getRangeBounds(scale: TimeScale, range: MinuteRange): { left: number; right: number } {
  return {
    left: getEdgeX(scale, 'startMinute', range.startMinute),
    right: getEdgeX(scale, 'endMinute', range.endMinute),
  };
}

/** Returns the range minute whose `edge` is nearest to `x`. */
export function findEdgeMinute(scale: TimeScale, edge: RangeEdge, x: number): number {
  const getDistance = (minute: number): number => Math.abs(getEdgeX(scale, edge, minute) - x);
  let nearestMinute = 0;
  for (let minute = 1; minute <= scale.lastMinute; minute++) {
    if (getDistance(minute) < getDistance(nearestMinute)) nearestMinute = minute;
  }
  return nearestMinute;
}
