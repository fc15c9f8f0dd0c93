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

/** Moves both rectangles equally along the axis of least overlap. Returns whether they moved. */
function separatePair(first: Rectangle, second: Rectangle): boolean {
  const overlap = getOverlap(first, second);
  if (Math.min(overlap.width, overlap.height) < OVERLAP_TOLERANCE) return false;
  const [axis, extent] =
    overlap.width < overlap.height ? (['x', 'width'] as const) : (['y', 'height'] as const);
  const direction = first[axis] + first[extent] / 2 <= second[axis] + second[extent] / 2 ? 1 : -1;
  first[axis] -= (direction * overlap[extent]) / 2;
  second[axis] += (direction * overlap[extent]) / 2;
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
        if (separatePair(earlierRectangle, rectangle)) hasMoved = true;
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
