import { getPeriodEndMinute, getPeriodStartMinute } from '../periods';
import { CENTRE_SPOT, getDistanceMetres, GOAL_CENTRE, reflectIntoPitch, rotatePoint } from './geometry';
import { ATTACK_INCIDENT_TYPES, type Incident } from './incidents';
import type { MatchState } from './MatchState';
import { playCross, playPass } from './passing';
import { awardKickoff, recordFoul } from './restarts';
import { playAttackIncident, playShot } from './shooting';

/** Probabilities per action in open play. They are tuned to the means in generateMatch.test.ts. */
const FOUL_PROBABILITY = 0.031;
const TAKE_ON_PROBABILITY = 0.04;
const TACKLE_PROBABILITY = 0.034;
const WIDE_CROSS_PROBABILITY = 0.36;

const PENALTY_AREA_START_X = 84;

function isInPenaltyArea({ ball }: MatchState): boolean {
  return ball.x > PENALTY_AREA_START_X && Math.abs(ball.y - 50) < 29;
}

function getShotProbability({ ball }: MatchState): number {
  const isTightAngle = Math.abs(ball.y - 50) > Math.min(27, (100 - ball.x) * 2.5);
  if (isTightAngle) return 0;
  const distanceMetres = getDistanceMetres(ball, GOAL_CENTRE);
  return distanceMetres > 32 ? 0 : Math.exp(-distanceMetres / 11.5);
}

function playTackle(state: MatchState): void {
  const { defenders } = state;
  const point = rotatePoint(state.ball);
  const tackler = defenders.drawNearestPlayer(point);
  const isWon = state.random.drawBoolean(0.82);
  state.recordEvent(defenders, tackler.id, point, { type: 'tackle', outcome: isWon ? 'success' : 'fail' });
  state.advanceClock(2);
  if (isWon) state.losePossession(state.ball, tackler);
}

function playTakeOn(state: MatchState): void {
  const { random, ball } = state;
  const isComplete = random.drawBoolean(0.6);
  state.recordAction({ type: 'take_on', outcome: isComplete ? 'success' : 'fail' });
  state.advanceClock(2);
  if (!isComplete) return playTackle(state);
  state.ball = reflectIntoPitch({ x: ball.x + random.drawUniform(3, 10), y: ball.y + (50 - ball.y) * 0.25 });
}

function playFoul(state: MatchState, isRedCard = false): void {
  recordFoul(state, isRedCard);
  state.awardRestart('free_kick', 28);
}

function finishMove(state: MatchState, incident: Incident | undefined, isHeader: boolean): void {
  if (incident) playAttackIncident(state, incident, isHeader);
  else playShot(state, isHeader);
}

function playCrossAndFinish(state: MatchState, incident: Incident | undefined): void {
  const isMet = playCross(state, incident !== undefined);
  if (isMet && state.random.drawBoolean(0.55)) finishMove(state, incident, state.random.drawBoolean(0.55));
}

function playRestart(state: MatchState, incident: Incident | undefined): void {
  const isCrossed = state.restart === 'corner' || (state.restart === 'free_kick' && state.ball.x > 68);
  if (isCrossed) playCrossAndFinish(state, incident);
  else playPass(state, incident !== undefined);
}

/** `incident` is the attack incident that is due for the team in possession. */
function playOpenAction(state: MatchState, incident: Incident | undefined): void {
  const { random, ball } = state;
  const isWide = ball.x > 74 && Math.abs(ball.y - 50) > 24;
  const canFinish = incident === undefined || incident.type === 'goal' || isInPenaltyArea(state);
  const isChallenged = incident === undefined && state.carrier.slot.position !== 'GK';

  if (canFinish && random.drawBoolean(getShotProbability(state))) finishMove(state, incident, false);
  else if (isWide && random.drawBoolean(WIDE_CROSS_PROBABILITY)) playCrossAndFinish(state, incident);
  else if (ball.x > 45 && random.drawBoolean(TAKE_ON_PROBABILITY)) playTakeOn(state);
  else if (isChallenged && !isInPenaltyArea(state) && random.drawBoolean(FOUL_PROBABILITY)) playFoul(state);
  else if (isChallenged && random.drawBoolean(TACKLE_PROBABILITY)) playTackle(state);
  else playPass(state, incident !== undefined);
}

function playSubstitution(state: MatchState, incident: Incident): void {
  const lineup = state.lineups[incident.side];
  const { leavingId, enteringId } = lineup.substitutePlayer(state.carrier);
  state.completeIncident(incident);
  state.recordEvent(lineup, leavingId, CENTRE_SPOT, {
    type: 'substitution',
    outcome: 'none',
    relatedPlayerId: enteringId,
  });
}

function playAction(state: MatchState): void {
  const attack = state.findDueIncident(ATTACK_INCIDENT_TYPES);
  const ownAttack = attack?.side === state.side ? attack : undefined;

  if (state.restart) {
    const substitution = state.findDueIncident(['substitution']);
    return substitution ? playSubstitution(state, substitution) : playRestart(state, ownAttack);
  }
  const redCard = state.findDueIncident(['red_card']);
  if (redCard && redCard.side !== state.side && !isInPenaltyArea(state)) {
    state.completeIncident(redCard);
    return playFoul(state, true);
  }
  playOpenAction(state, ownAttack);
}

/** Plays `period` to the end of its stoppage time, and on until its planned incidents have happened. */
export function playPeriod(state: MatchState, period: number): void {
  const stoppageMinutes = period === 2 ? state.random.drawUniform(2, 5) : state.random.drawUniform(0.5, 2.5);
  const endSeconds = (getPeriodEndMinute(period) + stoppageMinutes) * 60;
  state.clock = { period, seconds: getPeriodStartMinute(period) * 60 };
  awardKickoff(state, period % 2 === 1 ? 'home' : 'away', 0);
  playPass(state, false);
  while (state.clock.seconds < endSeconds || state.hasPendingIncident()) playAction(state);
}
