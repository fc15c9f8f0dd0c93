import type { EventOutcome, MatchEvent } from '@/api/generated';

export function isOnBall({ type }: MatchEvent): boolean {
  return type !== 'card' && type !== 'substitution' && type !== 'chance_created';
}

/** Goals and missed penalties are shots. Own goals are not. */
export function isShot({ type, isOwnGoal }: MatchEvent): boolean {
  return type === 'shot' || type === 'missed_penalty' || (type === 'goal' && !isOwnGoal);
}

export function isShotOnTarget(event: MatchEvent): boolean {
  return isShot(event) && getOutcome(event) === 'success';
}

export function isPenalty({ type, setPiece }: MatchEvent): boolean {
  return type === 'missed_penalty' || setPiece === 'penalty';
}

export function isCompletedPassOrCross({ type, outcome }: MatchEvent): boolean {
  return (type === 'pass' || type === 'cross') && outcome === 'success';
}

export function isSendingOff({ type, cardColour }: MatchEvent): boolean {
  return type === 'card' && (cardColour === 'red' || cardColour === 'second_yellow');
}

/** Returns the event's outcome. A goal is a success, whatever outcome the feed gives it. */
export function getOutcome({ type, outcome }: MatchEvent): EventOutcome {
  return type === 'goal' ? 'success' : outcome;
}
