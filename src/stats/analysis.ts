import type { Match } from '@/api/generated';

import type { AnalyzedEvent } from './analyzedEvents';
import { isShot } from './eventKinds';
import type { EventLog } from './eventLog';
import { getPeriodEndMinute, SHOOTOUT_PERIOD } from './matchClock';
import { isInRange, type MinuteRange } from './ranges';

export interface Goal {
  event: AnalyzedEvent;
  /** The index of `event` in `MatchAnalysis.events`. */
  eventIndex: number;
  /** The team credited: the opponent of `event.teamId` for an own goal. */
  teamId: string;
  /** The score after this goal, counted from goal events. */
  homeScore: number;
  awayScore: number;
  assist: AnalyzedEvent | null;
}

export interface ShootoutKick {
  event: AnalyzedEvent;
  isScored: boolean;
  /** The shoot-out tally after this kick. */
  homeScore: number;
  awayScore: number;
}

export interface MatchAnalysis {
  homeTeamId: string;
  awayTeamId: string;
  /** The current events of periods 1 to 4, in match order. */
  events: readonly AnalyzedEvent[];
  goals: readonly Goal[];
  shootoutKicks: readonly ShootoutKick[];
  hasExtraTime: boolean;
  /** The range minute at which the match ends: 90, or 120 with extra time. */
  lastMinute: number;
}

type MatchTeams = Pick<Match, 'homeTeamId' | 'awayTeamId'>;

function findAssist(
  events: readonly AnalyzedEvent[],
  goalIndex: number,
  teamId: string,
): AnalyzedEvent | null {
  for (let index = goalIndex - 1; index >= 0; index--) {
    const event = events[index];
    if (event?.teamId === teamId && event.cellIndex !== null) return event.isAssist ? event : null;
  }
  return null;
}

function listGoals(events: readonly AnalyzedEvent[], { homeTeamId, awayTeamId }: MatchTeams): Goal[] {
  const goals: Goal[] = [];
  const score = { homeScore: 0, awayScore: 0 };
  events.forEach((event, eventIndex) => {
    if (event.type !== 'goal') return;
    const isHomeGoal = (event.teamId === homeTeamId) !== event.isOwnGoal;
    score[isHomeGoal ? 'homeScore' : 'awayScore']++;
    const assist = findAssist(events, eventIndex, event.teamId);
    goals.push({ event, eventIndex, teamId: isHomeGoal ? homeTeamId : awayTeamId, ...score, assist });
  });
  return goals;
}

function listShootoutKicks(shootoutEvents: readonly AnalyzedEvent[], homeTeamId: string): ShootoutKick[] {
  const score = { homeScore: 0, awayScore: 0 };
  return shootoutEvents.filter(isShot).map((event) => {
    const isScored = event.type === 'goal';
    if (isScored) score[event.teamId === homeTeamId ? 'homeScore' : 'awayScore']++;
    return { event, isScored, ...score };
  });
}

export function analyzeMatch(log: EventLog, match: MatchTeams): MatchAnalysis {
  let shootoutIndex = log.events.length;
  while (log.events[shootoutIndex - 1]?.period === SHOOTOUT_PERIOD) shootoutIndex--;
  const events = log.events.slice(0, shootoutIndex);
  const hasExtraTime = (events[events.length - 1]?.period ?? 1) > 2;
  return {
    homeTeamId: match.homeTeamId,
    awayTeamId: match.awayTeamId,
    events,
    goals: listGoals(events, match),
    shootoutKicks: listShootoutKicks(log.events.slice(shootoutIndex), match.homeTeamId),
    hasExtraTime,
    lastMinute: getPeriodEndMinute(hasExtraTime ? 4 : 2),
  };
}

export function selectGoals(analysis: MatchAnalysis, range: MinuteRange): Goal[] {
  return analysis.goals.filter((goal) => isInRange(goal.event.rangeMinute, range));
}
