import { isKeyMarker, type Marker } from '@/components/timeline/markers';
import type { MatchData } from '@/hooks/useMatch';
import { getPeriodEndMinute, isInRange, type MinuteRange } from '@/stats';

export type BreakName = 'halftime' | 'fullTime' | 'normalTime' | 'extraTime';

/** The whistle at the end of a half or of extra time, with the score at that moment. */
export interface MatchBreak {
  name: BreakName;
  homeScore: number;
  awayScore: number;
}

function getBreakName(period: number, hasExtraTime: boolean): BreakName | null {
  if (period === 1) return 'halftime';
  if (period === 2) return hasExtraTime ? 'normalTime' : 'fullTime';
  return period === 4 ? 'extraTime' : null;
}

function hasPeriodEnded({ match, analysis }: MatchData, period: number): boolean {
  if (match.status === 'finished') return getPeriodEndMinute(period) <= analysis.lastMinute;
  const currentPeriod = match.period ?? 1;
  return period < currentPeriod || (period === currentPeriod && match.status === 'halftime');
}

function findBreak(data: MatchData, period: number): MatchBreak | null {
  const { match, analysis } = data;
  const name = getBreakName(period, analysis.hasExtraTime);
  if (!name || !hasPeriodEnded(data, period)) return null;
  // The final score is the feed's, as in the header, even when it differs from the goal events.
  const isFinal = getPeriodEndMinute(period) === analysis.lastMinute;
  const score = isFinal ? match : analysis.goals.filter(({ event }) => event.period <= period).at(-1);
  return { name, homeScore: score?.homeScore ?? 0, awayScore: score?.awayScore ?? 0 };
}

/** Returns the key markers in `range`, with a break after each half that has ended in it. */
export function listEventItems(
  data: MatchData,
  markers: readonly Marker[],
  range: MinuteRange,
): (Marker | MatchBreak)[] {
  const listedMarkers = markers.filter(
    (marker) => isKeyMarker(marker) && isInRange(marker.event.rangeMinute, range),
  );
  return [1, 2, 3, 4].flatMap((period) => {
    const periodMarkers = listedMarkers.filter(({ event }) => event.period === period);
    const matchBreak = isInRange(getPeriodEndMinute(period), range) && findBreak(data, period);
    return matchBreak ? [...periodMarkers, matchBreak] : periodMarkers;
  });
}
