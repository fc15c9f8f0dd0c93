import type { MatchUpdate } from '@/api/generated';
import {
  aggregateRange,
  analyzeMatch,
  clampRange,
  createEventLog,
  formatMinuteLabel,
  getBuildUp,
  getHomePossession,
  MAX_RANGE_MINUTE,
  type MinuteRange,
  type RangeAggregate,
} from '@/stats';

export interface MatchReport {
  matchId: string;
  score: [number, number];
  shootoutScore: [number, number] | null;
  goals: { eventId: string; minuteLabel: string; teamId: string; buildUpEventIds: string[] }[];
  ranges: (MinuteRange & RangeAggregate & { homePossession: number | null })[];
}

/** Parses the value of a `--range` option, and clamps it as the app does. */
export function parseRange(text: string): MinuteRange {
  const [, start, end] = /^(\d+)-(\d+)$/.exec(text) ?? [];
  if (!start || !end || Number(start) > Number(end)) {
    throw new Error(`Invalid --range=${text}: expected START-END, ascending, from 0 to ${MAX_RANGE_MINUTE}.`);
  }
  return clampRange({ startMinute: Number(start), endMinute: Number(end) });
}

export function createMatchReport(
  { match, events, possession }: MatchUpdate,
  ranges: MinuteRange[],
): MatchReport {
  const analysis = analyzeMatch(createEventLog(events), match);
  const { homeShootoutScore, awayShootoutScore } = match;
  return {
    matchId: match.id,
    score: [match.homeScore, match.awayScore],
    shootoutScore:
      homeShootoutScore === null || awayShootoutScore === null
        ? null
        : [homeShootoutScore, awayShootoutScore],
    goals: analysis.goals.map((goal) => ({
      eventId: goal.event.id,
      minuteLabel: formatMinuteLabel(goal.event),
      teamId: goal.teamId,
      buildUpEventIds: getBuildUp(analysis, goal).events.map((event) => event.id),
    })),
    ranges: ranges.map((range) => ({
      ...range,
      homePossession: getHomePossession(possession, range),
      ...aggregateRange(analysis, range),
    })),
  };
}
