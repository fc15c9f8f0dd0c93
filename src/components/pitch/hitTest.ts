import type { Mark } from './marks';
import { getDistance } from './paths';
import type { Point } from './projection';

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const position = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  const ratio = Math.min(Math.max(position, 0), 1);
  return getDistance(point, { x: start.x + deltaX * ratio, y: start.y + deltaY * ratio });
}

/** Returns the distance from `point` to the mark. It is negative inside its shape, which so wins over a line. */
function getMarkDistance({ start, end, radius }: Mark, point: Point): number {
  const shapeDistance = getDistance(point, start) - radius;
  return end ? Math.min(shapeDistance, getSegmentDistance(point, start, end)) : shapeDistance;
}

/** Returns the mark nearest to `point`, or undefined when none is within `maxDistance`. */
export function findNearestMark(marks: readonly Mark[], point: Point, maxDistance: number): Mark | undefined {
  let nearestMark: Mark | undefined;
  let nearestDistance = maxDistance;
  for (const mark of marks) {
    const distance = getMarkDistance(mark, point);
    if (distance <= nearestDistance) [nearestMark, nearestDistance] = [mark, distance];
  }
  return nearestMark;
}
