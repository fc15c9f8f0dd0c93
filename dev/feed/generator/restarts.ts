import type { Side } from '../records';
import { CENTRE_SPOT, clamp, rotatePoint, type Point } from './geometry';
import { getOtherSide, type MatchState } from './MatchState';

export function awardKickoff(state: MatchState, side: Side, delaySeconds: number): void {
  state.setPossession(side, CENTRE_SPOT);
  state.awardRestart(undefined, delaySeconds);
}

/** Awards a throw-in to the defending team, on the touchline nearest to the attackers' `point`. */
export function concedeThrowIn(state: MatchState, point: Point): void {
  state.losePossession({ x: clamp(point.x, 5, 95), y: point.y < 50 ? 0 : 100 });
  state.awardRestart('throw_in', 14);
}

export function concedeGoalKick(state: MatchState): void {
  const point = { x: 5, y: state.random.drawUniform(40, 60) };
  const goalkeeper = state.defenders.players.find(({ slot }) => slot.position === 'GK');
  state.setPossession(getOtherSide(state.side), point, goalkeeper);
  state.awardRestart('goal_kick', 24);
}

export function awardCorner(state: MatchState): void {
  state.setPossession(state.side, { x: 99.5, y: state.ball.y < 50 ? 0.5 : 99.5 });
  state.awardRestart('corner', 26);
}

const BOOKING_PROBABILITY = 0.16;

/** Records a foul on the ball carrier, with any card. The caller awards the set piece. */
export function recordFoul(state: MatchState, isRedCard = false): void {
  const { defenders } = state;
  const point = rotatePoint(state.ball);
  const offender = defenders.drawNearestPlayer(point);
  state.recordEvent(defenders, offender.id, point, { type: 'foul', outcome: 'fail' });

  if (isRedCard) {
    state.recordEvent(defenders, offender.id, point, { type: 'card', outcome: 'none', cardColour: 'red' });
    defenders.removePlayer(offender);
  } else if (!offender.isBooked && state.random.drawBoolean(BOOKING_PROBABILITY)) {
    state.recordEvent(defenders, offender.id, point, { type: 'card', outcome: 'none', cardColour: 'yellow' });
    offender.isBooked = true;
  }
}
