import { getEventClock, getPeriodEndMinute, getPeriodStartMinute } from './periods';
import type { MatchFile } from './records';
import type { ServedMatch } from './ServedMatch';

export const HALFTIME_SECONDS = 15 * 60;

function getHalfSeconds(script: MatchFile, period: number): number {
  const eventSeconds = script.events
    .filter((event) => event.period === period)
    .map((event) => getEventClock(event).seconds);
  return Math.max(getPeriodEndMinute(period) * 60, ...eventSeconds) - getPeriodStartMinute(period) * 60;
}

/** Plays a scripted match in real time from its kick-off. Extra time is delivered at once, at full time. */
export class RealTimeClock {
  private readonly firstHalfSeconds: number;
  private readonly secondHalfSeconds: number;

  constructor(
    private readonly match: ServedMatch,
    script: MatchFile,
  ) {
    this.firstHalfSeconds = getHalfSeconds(script, 1);
    this.secondHalfSeconds = getHalfSeconds(script, 2);
  }

  advanceTo(now: Date): void {
    const { kickoffUtc, status } = this.match.file.match;
    const seconds = (now.getTime() - Date.parse(kickoffUtc)) / 1000;
    const secondHalfElapsed = seconds - this.firstHalfSeconds - HALFTIME_SECONDS;

    if (seconds < 0 || status === 'finished') return;
    if (seconds <= this.firstHalfSeconds) this.match.playUntil({ period: 1, seconds });
    else if (secondHalfElapsed < 0) this.match.playUntilBreak('halftime');
    else if (secondHalfElapsed > this.secondHalfSeconds) this.match.playUntilBreak('finished');
    else this.match.playUntil({ period: 2, seconds: getPeriodStartMinute(2) * 60 + secondHalfElapsed });
  }
}
