import type { MatchEvent } from '@/api/generated';

import { isPenalty, isShot } from './eventKinds';
import { GOAL_CENTRE, METRES_PER_X_UNIT, METRES_PER_Y_UNIT, type PitchPoint } from './geometry';

const PENALTY_EXPECTED_GOALS = 0.73;
const GOAL_WIDTH_METRES = 7.32;

/** A logistic regression on shot location. docs/statistics.md gives its source and accuracy. */
const COEFFICIENTS = { intercept: -1.053, distance: -0.108, angle: 1.582, header: -1.014, freeKick: 0.88 };

function getLocationLogit({ x, y }: PitchPoint): number {
  const dx = (GOAL_CENTRE.x - x) * METRES_PER_X_UNIT;
  const dy = (y - GOAL_CENTRE.y) * METRES_PER_Y_UNIT;
  const angle = Math.atan2(GOAL_WIDTH_METRES * dx, dx ** 2 + dy ** 2 - (GOAL_WIDTH_METRES / 2) ** 2);
  return COEFFICIENTS.intercept + COEFFICIENTS.distance * Math.hypot(dx, dy) + COEFFICIENTS.angle * angle;
}

function toProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Returns the xG of an open-play, footed shot from `point`. */
export function getOpenPlayExpectedGoals(point: PitchPoint): number {
  return toProbability(getLocationLogit(point));
}

/** Returns the xG of a shot, and 0 for any other event. */
export function getExpectedGoals(event: MatchEvent): number {
  if (!isShot(event)) return 0;
  if (isPenalty(event)) return PENALTY_EXPECTED_GOALS;
  return toProbability(
    getLocationLogit(event) +
      (event.isHeader ? COEFFICIENTS.header : 0) +
      (event.setPiece === 'free_kick' ? COEFFICIENTS.freeKick : 0),
  );
}

export function sumExpectedGoals(events: readonly { expectedGoals: number }[]): number {
  return events.reduce((sum, { expectedGoals }) => sum + expectedGoals, 0);
}
