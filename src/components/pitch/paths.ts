import type { Point, Rectangle } from './projection';

// Closed shapes all run clockwise, so that overlapping shapes in one path do not cut holes in each other.

export type MarkShape = 'circle' | 'diamond' | 'square' | 'triangle' | 'invertedTriangle' | 'cross';

/** Vertices in units of the radius, sized so that every shape looks as heavy as the circle. */
// prettier-ignore
const SHAPE_VERTICES: Record<Exclude<MarkShape, 'circle'>, [number, number][]> = {
  diamond: [[0, -1.25], [1.25, 0], [0, 1.25], [-1.25, 0]],
  square: [[-0.9, -0.9], [0.9, -0.9], [0.9, 0.9], [-0.9, 0.9]],
  triangle: [[0, -1.2], [1.2, 0.9], [-1.2, 0.9]],
  invertedTriangle: [[-1.2, -0.9], [1.2, -0.9], [0, 1.2]],
  cross: [[-0.9, -0.9], [0, -0.1], [0.9, -0.9], [0.1, 0], [0.9, 0.9], [0, 0.1], [-0.9, 0.9], [-0.1, 0]],
};
const ARROWHEAD_HALF_WIDTH = 0.42;

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function buildLinePath(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function buildRectanglePath({ x, y, width, height }: Rectangle): string {
  const [right, bottom] = [x + width, y + height];
  return `${buildLinePath({ x, y }, { x: right, y }, { x: right, y: bottom }, { x, y: bottom })}Z`;
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 0 1 `;
  const left = formatPoint({ x: x - radius, y });
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}Z`;
}

export function buildShapePath(shape: MarkShape, centre: Point, radius: number): string {
  if (shape === 'circle') return buildCirclePath(centre, radius);
  const vertices = SHAPE_VERTICES[shape].map(([x, y]) => ({
    x: centre.x + x * radius,
    y: centre.y + y * radius,
  }));
  return `${buildLinePath(...vertices)}Z`;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the point `distance` from `from` in the direction of `to`, and never past `to`. */
export function moveToward(from: Point, to: Point, distance: number): Point {
  const length = getDistance(from, to);
  if (distance >= length) return to;
  const ratio = distance / length;
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

export interface ArrowPaths {
  /** To stroke. */
  line: string;
  /** To fill. */
  head: string;
}

/** Builds an arrow whose tip is at `end`. Its line begins `startInset` from `start`, clear of a disc there. */
export function buildArrowPaths(start: Point, end: Point, headLength: number, startInset = 0): ArrowPaths {
  const lineStart = moveToward(start, end, startInset);
  const base = moveToward(end, lineStart, headLength);
  const offsetX = (base.y - end.y) * ARROWHEAD_HALF_WIDTH;
  const offsetY = (end.x - base.x) * ARROWHEAD_HALF_WIDTH;
  const firstCorner = { x: base.x + offsetX, y: base.y + offsetY };
  const secondCorner = { x: base.x - offsetX, y: base.y - offsetY };
  return { line: buildLinePath(lineStart, base), head: `${buildLinePath(end, firstCorner, secondCorner)}Z` };
}
