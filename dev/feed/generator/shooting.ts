import { getPeriodStartMinute, SHOOTOUT_PERIOD } from '../periods';
import type { Score } from '../records';
import { PENALTY_SPOT, rotatePoint, type Point } from './geometry';
import type { Incident } from './incidents';
import { getOtherSide, type MatchState } from './MatchState';
import { playClearance } from './passing';
import { awardCorner, awardKickoff, concedeGoalKick, recordFoul } from './restarts';

const GOAL_CELEBRATION_SECONDS = 55;
const SHOOTOUT_ROUND_COUNT = 5;

function drawShotEnd({ random }: MatchState, isOnTarget: boolean): Point {
  const offset = isOnTarget ? random.drawUniform(0, 4.8) : random.drawUniform(6, 15);
  return { x: 100, y: 50 + (random.drawBoolean(0.5) ? offset : -offset) };
}

function recordGoal(state: MatchState, isHeader: boolean): void {
  const end = drawShotEnd(state, true);
  state.recordAction({ type: 'goal', outcome: 'success', end, ...(isHeader && { isHeader }) });
}

function recordPenalty(state: MatchState, isScored: boolean): void {
  state.ball = PENALTY_SPOT;
  state.awardRestart('penalty', 50);
  if (isScored) return recordGoal(state, false);
  const isOnTarget = state.random.drawBoolean(0.7);
  const end = drawShotEnd(state, isOnTarget);
  state.recordAction({ type: 'missed_penalty', outcome: isOnTarget ? 'success' : 'fail', end });
}

function recordOwnGoal(state: MatchState): void {
  const end = { x: state.random.drawUniform(93, 97), y: state.random.drawUniform(42, 58) };
  state.recordAction({ type: 'cross', outcome: 'fail', end });
  state.advanceClock(1);
  const point = rotatePoint(end);
  state.recordEvent(state.defenders, state.defenders.drawNearestPlayer(point).id, point, {
    type: 'goal',
    outcome: 'none',
    isOwnGoal: true,
    end: rotatePoint(drawShotEnd(state, true)),
  });
}

/** Plays a shot that is saved, blocked or wide. */
export function playShot(state: MatchState, isHeader: boolean): void {
  const { random } = state;
  const isOnTarget = random.drawBoolean(0.28);
  const end = drawShotEnd(state, isOnTarget);
  state.recordAction({
    type: 'shot',
    outcome: isOnTarget ? 'success' : 'fail',
    end,
    ...(isHeader && { isHeader }),
  });
  state.advanceClock(2);

  if (random.drawBoolean(0.2)) awardCorner(state);
  else if (isOnTarget) playClearance(state, { x: random.drawUniform(91, 96), y: random.drawNormal(50, 6) });
  else concedeGoalKick(state);
}

/** Ends the current move with the goal or penalty that `incident` plans. */
export function playAttackIncident(state: MatchState, incident: Incident, isHeader: boolean): void {
  state.completeIncident(incident);
  if (incident.type === 'goal') {
    recordGoal(state, isHeader);
  } else if (incident.type === 'own_goal') {
    recordOwnGoal(state);
  } else {
    recordFoul(state);
    state.setPossession(state.side, PENALTY_SPOT);
    recordPenalty(state, incident.type === 'penalty_goal');
  }

  if (incident.type === 'missed_penalty') concedeGoalKick(state);
  else awardKickoff(state, getOtherSide(state.side), GOAL_CELEBRATION_SECONDS);
}

/** Each team takes the same number of penalties, and misses its earliest ones to end on `score`. */
export function playShootout(state: MatchState, score: Score): void {
  state.clock = { period: SHOOTOUT_PERIOD, seconds: getPeriodStartMinute(SHOOTOUT_PERIOD) * 60 };
  const roundCount = Math.max(SHOOTOUT_ROUND_COUNT, ...score);
  const goalCounts = { home: score[0], away: score[1] };
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    for (const side of ['home', 'away'] as const) {
      const takers = state.lineups[side].outfieldPlayers.reverse();
      state.setPossession(side, PENALTY_SPOT, takers[roundIndex % takers.length]);
      recordPenalty(state, roundIndex >= roundCount - goalCounts[side]);
    }
  }
}
