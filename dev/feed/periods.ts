export const SHOOTOUT_PERIOD = 5;

/** The elapsed minutes at which periods 1 to 4 start and end, without stoppage time. */
const PERIOD_BOUNDARY_MINUTES = [0, 45, 90, 105, 120];

export interface MatchClock {
  period: number;
  /** Elapsed match time. It restarts from the period's start minute after stoppage time. */
  seconds: number;
}

export function getPeriodStartMinute(period: number): number {
  return PERIOD_BOUNDARY_MINUTES[period - 1] ?? 120;
}

export function getPeriodEndMinute(period: number): number {
  return getPeriodStartMinute(period + 1);
}

/** Returns the period that holds the elapsed `minute` when it is not stoppage time, up to period 2. */
export function getRegulationPeriod(minute: number): number {
  return minute < getPeriodEndMinute(1) ? 1 : 2;
}

/** Returns the minute that a possession sample uses for `clock`: stoppage time joins the period's last. */
export function getRangeMinute(clock: MatchClock): number {
  return Math.min(Math.floor(clock.seconds / 60) + 1, getPeriodEndMinute(clock.period));
}

export function getEventClock(event: { period: number; minute: number; second: number }): MatchClock {
  return { period: event.period, seconds: event.minute * 60 + event.second };
}

export function compareClocks(left: MatchClock, right: MatchClock): number {
  return left.period - right.period || left.seconds - right.seconds;
}
