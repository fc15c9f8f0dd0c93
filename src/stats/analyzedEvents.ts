import type { MatchEvent } from '@/api/generated';

import { isCompletedPassOrCross, isOnBall, isPenalty, isShot } from './eventKinds';
import { getExpectedGoals } from './expectedGoals';
import { getRangeMinute } from './matchClock';
import { getCellIndex } from './zones';

/** A current event with its optional fields filled in, and the values derived from the whole match. */
export interface AnalyzedEvent extends Required<MatchEvent> {
  rangeMinute: number;
  /** The grid cell of the start point, or null when the event is not on the ball. */
  cellIndex: number | null;
  /** 0 unless the event is a shot. */
  expectedGoals: number;
  isChanceCreated: boolean;
  isAssist: boolean;
  /** The team-mate who received a completed pass or cross, when known. */
  receiverId: string | null;
}

/** Lists every field, so that all events share one object shape and property reads stay fast without a JIT. */
function createAnalyzedEvent(event: MatchEvent): AnalyzedEvent {
  return {
    id: event.id,
    matchId: event.matchId,
    seq: event.seq,
    firstSeq: event.firstSeq,
    period: event.period,
    minute: event.minute,
    second: event.second,
    teamId: event.teamId,
    playerId: event.playerId ?? null,
    type: event.type,
    outcome: event.outcome,
    x: event.x,
    y: event.y,
    endX: event.endX ?? null,
    endY: event.endY ?? null,
    cardColour: event.cardColour ?? null,
    relatedPlayerId: event.relatedPlayerId ?? null,
    setPiece: event.setPiece ?? null,
    isDeleted: false,
    isOwnGoal: event.isOwnGoal ?? false,
    isHeader: event.isHeader ?? false,
    rangeMinute: getRangeMinute(event),
    cellIndex: isOnBall(event) ? getCellIndex(event) : null,
    expectedGoals: getExpectedGoals(event),
    isChanceCreated: false,
    isAssist: false,
    receiverId: null,
  };
}

/** Sets the fields of a completed `pass` that depend on `next`, its team's next on-ball event. */
function linkPass(pass: AnalyzedEvent, next: AnalyzedEvent, isConsecutive: boolean): void {
  const isOtherPlayer = next.playerId !== pass.playerId;
  pass.isChanceCreated = isShot(next) && next.setPiece === null && !isPenalty(next);
  pass.isAssist = pass.isChanceCreated && next.type === 'goal' && isOtherPlayer;
  pass.receiverId = isConsecutive && isOtherPlayer ? next.playerId : null;
}

/** Analyzes `events`, which must be in match order and run to the end of the log. */
export function analyzeEvents(events: readonly MatchEvent[]): AnalyzedEvent[] {
  const analyzedEvents = events.map(createAnalyzedEvent);
  const previousByTeam = new Map<string, AnalyzedEvent>();
  let previousTeamId: string | undefined;
  for (const event of analyzedEvents) {
    if (!isOnBall(event)) continue;
    const previous = previousByTeam.get(event.teamId);
    if (previous?.period === event.period && isCompletedPassOrCross(previous)) {
      linkPass(previous, event, previousTeamId === event.teamId);
    }
    previousByTeam.set(event.teamId, event);
    previousTeamId = event.teamId;
  }
  return analyzedEvents;
}
