/** A position in feed coordinates: 0 to 100 on both axes, attacking toward x = 100. */
export interface PitchPoint {
  x: number;
  y: number;
}

export interface PitchSegment extends PitchPoint {
  endX?: number | null;
  endY?: number | null;
}

export const METRES_PER_X_UNIT = 1.05;
export const METRES_PER_Y_UNIT = 0.68;
export const GOAL_CENTRE: PitchPoint = { x: 100, y: 50 };

export function getEndPoint({ endX, endY }: PitchSegment): PitchPoint | null {
  return endX == null || endY == null ? null : { x: endX, y: endY };
}

function getDistanceMetres(from: PitchPoint, to: PitchPoint): number {
  return Math.hypot((to.x - from.x) * METRES_PER_X_UNIT, (to.y - from.y) * METRES_PER_Y_UNIT);
}

export function getGoalDistanceMetres(point: PitchPoint): number {
  return getDistanceMetres(point, GOAL_CENTRE);
}

/** Returns the distance from the start to the end of `segment`, or null without an end point. */
export function getLengthMetres(segment: PitchSegment): number | null {
  const endPoint = getEndPoint(segment);
  return endPoint && getDistanceMetres(segment, endPoint);
}

/** Returns `segment` in the opponent's direction of attack. */
export function rotateSegment<Segment extends PitchSegment>(segment: Segment): Segment {
  const endPoint = getEndPoint(segment);
  return {
    ...segment,
    x: 100 - segment.x,
    y: 100 - segment.y,
    endX: endPoint && 100 - endPoint.x,
    endY: endPoint && 100 - endPoint.y,
  };
}
