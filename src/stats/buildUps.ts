import type { Goal, MatchAnalysis } from './analysis';
import type { AnalyzedEvent } from './analyzedEvents';
import { isOnBall, isPenalty, isShot } from './eventKinds';
import { rotateSegment } from './geometry';
import { getElapsedSeconds } from './matchClock';

const MAX_CHAIN_LENGTH = 10;
const MAX_REBOUND_SECONDS = 5;

/** `looseBall` is an open-play goal straight after an opponent's touch, and `move` is one with a chain. */
export type BuildUpKind = 'ownGoal' | 'penalty' | 'freeKick' | 'rebound' | 'looseBall' | 'move';

export interface BuildUp {
  goal: Goal;
  kind: BuildUpKind;
  /** The chain in match order, without the goal. It may be empty. */
  events: AnalyzedEvent[];
  /** The goal event in the credited team's direction of attack, so an own goal is rotated. */
  shot: AnalyzedEvent;
  /** The passes and crosses in the chain. */
  passCount: number;
  durationSeconds: number;
}

function getChain(analysis: MatchAnalysis, goal: Goal): AnalyzedEvent[] {
  const chain: AnalyzedEvent[] = [];
  for (let index = goal.eventIndex - 1; chain.length < MAX_CHAIN_LENGTH; index--) {
    const event = analysis.events[index];
    if (event?.period !== goal.event.period) break;
    if (!isOnBall(event)) continue;
    if (event.teamId !== goal.teamId) break;
    chain.unshift(event);
  }
  return chain;
}

/** A rebound is a goal within seconds of the same team's shot, with only opponents' touches between. */
function isRebound(analysis: MatchAnalysis, { event: goalEvent, eventIndex, teamId }: Goal): boolean {
  const previous = analysis.events
    .slice(0, eventIndex)
    .reverse()
    .find((event) => event.teamId === teamId && isOnBall(event));
  return (
    previous?.period === goalEvent.period &&
    isShot(previous) &&
    getElapsedSeconds(goalEvent) - getElapsedSeconds(previous) <= MAX_REBOUND_SECONDS
  );
}

function getKind(analysis: MatchAnalysis, goal: Goal, chainLength: number): BuildUpKind {
  if (goal.event.isOwnGoal) return 'ownGoal';
  if (isPenalty(goal.event)) return 'penalty';
  if (goal.event.setPiece === 'free_kick') return 'freeKick';
  if (isRebound(analysis, goal)) return 'rebound';
  return chainLength === 0 ? 'looseBall' : 'move';
}

export function getBuildUp(analysis: MatchAnalysis, goal: Goal): BuildUp {
  const events = getChain(analysis, goal);
  return {
    goal,
    kind: getKind(analysis, goal, events.length),
    events,
    shot: goal.event.isOwnGoal ? rotateSegment(goal.event) : goal.event,
    passCount: events.filter(({ type }) => type === 'pass' || type === 'cross').length,
    durationSeconds: getElapsedSeconds(goal.event) - getElapsedSeconds(events[0] ?? goal.event),
  };
}
