import type { MatchAnalysis } from './analysis';
import type { AnalyzedEvent } from './analyzedEvents';
import { isCompletedPassOrCross, isShot } from './eventKinds';
import { getOpenPlayExpectedGoals } from './expectedGoals';
import { getEndPoint } from './geometry';
import { getPeriodEndMinute, getPeriodStartMinute } from './matchClock';

/** The cap on a team's threat in one minute, and so the bound of momentum on either side of 0. */
export const MAX_THREAT = 0.1;

/** The weight of a minute by its age: the minute itself, then the three before it. */
const WEIGHTS_BY_AGE = [0, 1, 2, 3].map((age) => Math.exp(-0.25 * age));

export interface MomentumPoint {
  period: number;
  /** A range minute. */
  minute: number;
  /** From -MAX_THREAT (away on top) to MAX_THREAT (home on top). */
  value: number;
}

function getThreat(event: AnalyzedEvent): number {
  const point = isShot(event) ? event : isCompletedPassOrCross(event) ? getEndPoint(event) : null;
  return point ? Math.min(getOpenPlayExpectedGoals(point), MAX_THREAT) : 0;
}

/** Returns one point for each range minute up to the latest event. */
export function getMomentum(analysis: MatchAnalysis): MomentumPoint[] {
  const latestEvent = analysis.events[analysis.events.length - 1];
  if (!latestEvent) return [];

  const homeThreats = new Map<number, number>();
  const awayThreats = new Map<number, number>();
  for (const event of analysis.events) {
    const threats = event.teamId === analysis.homeTeamId ? homeThreats : awayThreats;
    threats.set(event.rangeMinute, Math.max(threats.get(event.rangeMinute) ?? 0, getThreat(event)));
  }
  const getBalance = (minute: number) => (homeThreats.get(minute) ?? 0) - (awayThreats.get(minute) ?? 0);

  const points: MomentumPoint[] = [];
  for (let period = 1; period <= latestEvent.period; period++) {
    const startMinute = getPeriodStartMinute(period);
    const endMinute = Math.min(getPeriodEndMinute(period), latestEvent.rangeMinute);
    for (let minute = startMinute; minute <= endMinute; minute++) {
      const weights = WEIGHTS_BY_AGE.slice(0, minute - startMinute + 1);
      const weightedSum = weights.reduce((sum, weight, age) => sum + weight * getBalance(minute - age), 0);
      points.push({ period, minute, value: weightedSum / weights.reduce((sum, weight) => sum + weight) });
    }
  }
  return points;
}
