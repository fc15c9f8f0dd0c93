import { getDistanceMetres, reflectIntoPitch, rotatePoint, type Point } from './geometry';
import { getPlayerPoint } from './Lineup';
import type { MatchState } from './MatchState';
import { awardCorner, concedeGoalKick, concedeThrowIn } from './restarts';

const TYPICAL_PASS_METRES = 14;
/** Favours receivers on the wings, where there is more room. */
const WIDTH_BIAS = 0.022;

/** A defender clears the ball from `point`, which is in the attackers' coordinates. */
export function playClearance(state: MatchState, point: Point): void {
  const { random, defenders } = state;
  const start = rotatePoint(point);
  const end = reflectIntoPitch({
    x: start.x + random.drawUniform(15, 40),
    y: random.drawNormal(start.y, 22),
  });
  const isRetained = random.drawBoolean(0.25);
  const outcome = isRetained ? 'success' : 'fail';
  state.recordEvent(defenders, defenders.drawNearestPlayer(start).id, start, {
    type: 'clearance',
    outcome,
    end,
  });
  state.advanceClock(3);

  if (isRetained) state.losePossession(rotatePoint(end));
  else if (point.x > 86 && random.drawBoolean(0.35)) awardCorner(state);
  else state.setPossession(state.side, rotatePoint(end));
}

function resolveFailedPass(state: MatchState, end: Point): void {
  const { random } = state;
  if (Math.abs(end.y - 50) > 27 && random.drawBoolean(0.55)) {
    concedeThrowIn(state, end);
  } else if (end.x > 76 && random.drawBoolean(0.45)) {
    playClearance(state, end);
  } else {
    state.losePossession(end);
    if (random.drawBoolean(0.6)) state.recordAction({ type: 'interception', outcome: 'success' });
    state.advanceClock(1.5);
  }
}

/** `isDecisive` marks a move that must end in a planned incident: it goes forward and seldom breaks down. */
export function playPass(state: MatchState, isDecisive: boolean): void {
  const { random, ball, carrier } = state;
  const forwardBias = isDecisive ? 0.09 : 0.018;
  const reachMetres = state.restart === 'goal_kick' || random.drawBoolean(0.08) ? 30 : 7;
  const teammates = state.attackers.players.filter((player) => player !== carrier);
  const receiver = random.drawItem(teammates, (player) => {
    const point = getPlayerPoint(player, ball);
    const lengthError = Math.abs(getDistanceMetres(ball, point) - TYPICAL_PASS_METRES);
    return Math.exp(
      (point.x - ball.x) * forwardBias + Math.abs(point.y - 50) * WIDTH_BIAS - lengthError / reachMetres,
    );
  });
  const target = getPlayerPoint(receiver, ball);
  const spread = receiver.slot.position === 'GK' ? 3 : 7;
  const end = reflectIntoPitch({
    x: random.drawNormal(target.x, spread * 0.8),
    y: random.drawNormal(target.y, spread * 1.2),
  });

  const lengthMetres = getDistanceMetres(ball, end);
  const risk = 0.091 + Math.max(0, end.x - ball.x) * 0.008 + Math.max(0, end.x - 68) * 0.008;
  const isComplete = !random.drawBoolean(risk * (isDecisive ? 0.3 : 1 - state.advantage));
  state.recordAction({ type: 'pass', outcome: isComplete ? 'success' : 'fail', end });
  state.advanceClock(random.drawUniform(1.2, 3.1) + lengthMetres / 20);

  if (!isComplete) return resolveFailedPass(state, end);
  const carriedTo = { x: end.x + random.drawUniform(0, 4), y: random.drawNormal(end.y, 2) };
  state.setPossession(state.side, reflectIntoPitch(carriedTo), receiver);
}

/** Returns whether a teammate met the cross. That teammate then has the ball. */
export function playCross(state: MatchState, isDecisive: boolean): boolean {
  const { random, carrier } = state;
  const end = reflectIntoPitch({ x: random.drawNormal(91, 3), y: random.drawNormal(50, 9) });
  const isComplete = random.drawBoolean(isDecisive ? 0.8 : 0.3);
  state.recordAction({ type: 'cross', outcome: isComplete ? 'success' : 'fail', end });
  state.advanceClock(2);

  if (isComplete) {
    const teammates = state.attackers.outfieldPlayers.filter((player) => player !== carrier);
    state.setPossession(
      state.side,
      end,
      random.drawItem(teammates, ({ slot }) => slot.x ** 3),
    );
  } else if (random.drawBoolean(0.6)) {
    playClearance(state, end);
  } else {
    concedeGoalKick(state);
  }
  return isComplete;
}
