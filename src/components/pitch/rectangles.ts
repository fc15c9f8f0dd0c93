import type { Point, Rectangle } from './projection';

const MAX_ITERATION_COUNT = 60;
const OVERLAP_TOLERANCE = 0.25;

export function getSquareAround({ x, y }: Point, radius: number): Rectangle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

function getOverlap(first: Rectangle, second: Rectangle): { width: number; height: number } {
  return {
    width: Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x),
    height: Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y),
  };
}

export function getOverlapArea(first: Rectangle, second: Rectangle): number {
  const { width, height } = getOverlap(first, second);
  return Math.max(width, 0) * Math.max(height, 0);
}

/** Moves both rectangles equally along the line between their centres. Returns whether they moved. */
function separatePair(first: Rectangle, second: Rectangle, fallbackAngle: number): boolean {
  const overlap = getOverlap(first, second);
  if (Math.min(overlap.width, overlap.height) < OVERLAP_TOLERANCE) return false;
  const offsetX = second.x + second.width / 2 - (first.x + first.width / 2);
  const offsetY = second.y + second.height / 2 - (first.y + first.height / 2);
  const angle = offsetX === 0 && offsetY === 0 ? fallbackAngle : Math.atan2(offsetY, offsetX);
  const [unitX, unitY] = [Math.cos(angle), Math.sin(angle)];
  const distance = Math.min(overlap.width / Math.abs(unitX), overlap.height / Math.abs(unitY)) / 2;
  first.x -= unitX * distance;
  first.y -= unitY * distance;
  second.x += unitX * distance;
  second.y += unitY * distance;
  return true;
}

/** Returns copies of `rectangles` that lie inside `size` and do not overlap. */
export function separateRectangles<Item extends Rectangle>(
  rectangles: readonly Item[],
  size: { width: number; height: number },
): Item[] {
  const movedRectangles = rectangles.map((rectangle) => ({ ...rectangle }));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    let hasMoved = false;
    movedRectangles.forEach((rectangle, index) => {
      for (const earlierRectangle of movedRectangles.slice(0, index)) {
        if (separatePair(earlierRectangle, rectangle, index)) hasMoved = true;
      }
    });
    for (const rectangle of movedRectangles) {
      rectangle.x = Math.min(Math.max(rectangle.x, 0), size.width - rectangle.width);
      rectangle.y = Math.min(Math.max(rectangle.y, 0), size.height - rectangle.height);
    }
    if (!hasMoved && iteration > 0) break;
  }
  return movedRectangles;
}
