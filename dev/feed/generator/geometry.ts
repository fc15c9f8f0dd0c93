/** A point in a team's own coordinates: 0 to 100 on both axes, attacking toward x = 100. */
export interface Point {
  x: number;
  y: number;
}

export const CENTRE_SPOT: Point = { x: 50, y: 50 };
export const PENALTY_SPOT: Point = { x: 89.5, y: 50 };
export const GOAL_CENTRE: Point = { x: 100, y: 50 };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Reflects a point that is over a line back onto the pitch, so that points do not pile up on the lines. */
export function reflectIntoPitch({ x, y }: Point): Point {
  const reflect = (value: number): number => 99 - Math.abs(98 - Math.abs(value - 1));
  return { x: reflect(x), y: reflect(y) };
}

/** Converts a point to the opponent's coordinates. */
export function rotatePoint({ x, y }: Point): Point {
  return { x: 100 - x, y: 100 - y };
}

export function getDistanceMetres(from: Point, to: Point): number {
  return Math.sqrt(((to.x - from.x) * 1.05) ** 2 + ((to.y - from.y) * 0.68) ** 2);
}
