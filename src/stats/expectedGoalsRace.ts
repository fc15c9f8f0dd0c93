import type { MatchAnalysis } from './analysis';
import type { AnalyzedEvent } from './analyzedEvents';
import { isShot } from './eventKinds';
import { FULL_MATCH_RANGE, isInRange, type MinuteRange } from './ranges';

export interface ExpectedGoalsStep {
  event: AnalyzedEvent;
  /** The team's xG from the start of the range, this event included. */
  total: number;
  isGoal: boolean;
}

export interface ExpectedGoalsRace {
  home: ExpectedGoalsStep[];
  away: ExpectedGoalsStep[];
}

function listSteps(analysis: MatchAnalysis, teamId: string, range: MinuteRange): ExpectedGoalsStep[] {
  let total = 0;
  return analysis.events
    .filter((event) => (event.teamId === teamId ? isShot(event) : event.type === 'goal' && event.isOwnGoal))
    .filter((event) => isInRange(event.rangeMinute, range))
    .map((event) => {
      total += event.expectedGoals;
      return { event, total, isGoal: event.type === 'goal' };
    });
}

/** Returns each team's cumulative xG, a step per shot. An own goal is a flat step of the team credited. */
export function getExpectedGoalsRace(
  analysis: MatchAnalysis,
  range: MinuteRange = FULL_MATCH_RANGE,
): ExpectedGoalsRace {
  return {
    home: listSteps(analysis, analysis.homeTeamId, range),
    away: listSteps(analysis, analysis.awayTeamId, range),
  };
}
