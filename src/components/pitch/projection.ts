import { METRES_PER_X_UNIT, METRES_PER_Y_UNIT, type PitchBounds, type PitchPoint } from '@/stats';

export const PITCH_LENGTH_METRES = 105;
export const PITCH_WIDTH_METRES = 68;
const DEFAULT_DEPTH_METRES = 42;
const MAX_DEPTH_METRES = 108.5;
/** The width of a full-width pitch on a phone, at which `markScale` is 1. */
const REFERENCE_WIDTH = 356;

/** The attack runs to the right in `horizontal`, and upward in the other views. */
export type PitchView = 'horizontal' | 'vertical' | 'attackingEnd';

/** A position in the drawing, in layout pixels from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface PitchOptions {
  view: PitchView;
  width: number;
  /** The distance from the goal line that `attackingEnd` shows. */
  depthMetres?: number;
  /** The size of marks and lines. By default they grow in proportion to `width`. */
  markScale?: number;
}

export interface PitchProjection {
  view: PitchView;
  width: number;
  height: number;
  pixelsPerMetre: number;
  /** Multiply every radius, stroke width and font size by this. */
  markScale: number;
  project: (point: PitchPoint) => Point;
}

/** The grass around the lines, and the width in metres that fills `REFERENCE_WIDTH` at `markScale` 1. */
const VIEW_LAYOUTS = {
  horizontal: { goalLineMargin: 3.5, touchlineMargin: 3.5, referenceMetres: 112 },
  vertical: { goalLineMargin: 3.5, touchlineMargin: 3.5, referenceMetres: 112 },
  attackingEnd: { goalLineMargin: 4, touchlineMargin: 1.75, referenceMetres: 71.5 },
} as const;

function getViewMetres(view: PitchView, depthMetres: number): { width: number; height: number } {
  const { goalLineMargin, touchlineMargin } = VIEW_LAYOUTS[view];
  const length = PITCH_LENGTH_METRES + 2 * goalLineMargin;
  const breadth = PITCH_WIDTH_METRES + 2 * touchlineMargin;
  if (view === 'horizontal') return { width: length, height: breadth };
  return { width: breadth, height: view === 'vertical' ? length : goalLineMargin + depthMetres };
}

/** Returns width ÷ height of `view`. */
export function getPitchAspectRatio(view: PitchView, depthMetres = DEFAULT_DEPTH_METRES): number {
  const { width, height } = getViewMetres(view, depthMetres);
  return width / height;
}

/** Returns the `depthMetres` at which `attackingEnd` shows all of `points`, and at least `minDepthMetres`. */
export function getDepthMetres(points: readonly PitchPoint[], minDepthMetres = DEFAULT_DEPTH_METRES): number {
  const paddingMetres = 5;
  const minX = points.reduce((lowest, { x }) => Math.min(lowest, x), 100);
  const depthMetres = Math.ceil((100 - minX) * METRES_PER_X_UNIT + paddingMetres);
  return Math.min(Math.max(depthMetres, minDepthMetres), MAX_DEPTH_METRES);
}

export function createProjection({
  view,
  width,
  depthMetres = DEFAULT_DEPTH_METRES,
  markScale,
}: PitchOptions): PitchProjection {
  const { goalLineMargin, touchlineMargin, referenceMetres } = VIEW_LAYOUTS[view];
  const viewMetres = getViewMetres(view, depthMetres);
  const pixelsPerMetre = width / viewMetres.width;
  const scaleLength = (x: number): number => (goalLineMargin + x * METRES_PER_X_UNIT) * pixelsPerMetre;
  const scaleBreadth = (y: number): number => (touchlineMargin + y * METRES_PER_Y_UNIT) * pixelsPerMetre;
  return {
    view,
    width,
    height: viewMetres.height * pixelsPerMetre,
    pixelsPerMetre,
    markScale: markScale ?? (pixelsPerMetre * referenceMetres) / REFERENCE_WIDTH,
    project:
      view === 'horizontal'
        ? ({ x, y }) => ({ x: scaleLength(x), y: scaleBreadth(y) })
        : ({ x, y }) => ({ x: scaleBreadth(y), y: scaleLength(100 - x) }),
  };
}

/** Returns `projection` for the team that attacks the other way. */
export function mirrorProjection(projection: PitchProjection): PitchProjection {
  return { ...projection, project: ({ x, y }) => projection.project({ x: 100 - x, y: 100 - y }) };
}

export function projectBounds({ project }: PitchProjection, bounds: PitchBounds): Rectangle {
  const first = project({ x: bounds.minX, y: bounds.minY });
  const second = project({ x: bounds.maxX, y: bounds.maxY });
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y),
  };
}
