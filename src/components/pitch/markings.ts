import { METRES_PER_X_UNIT, METRES_PER_Y_UNIT } from '@/stats';

import { buildCirclePath, buildLinePath, buildRectanglePath, formatPoint } from './paths';
import {
  mirrorProjection,
  PITCH_LENGTH_METRES,
  PITCH_WIDTH_METRES,
  type PitchProjection,
  type Point,
} from './projection';

// Dimensions in metres, from Law 1 of the Laws of the Game. The goal's depth is a drawing convention.
const HALF_LENGTH = PITCH_LENGTH_METRES / 2;
const HALF_WIDTH = PITCH_WIDTH_METRES / 2;
const PENALTY_AREA = { depth: 16.5, halfWidth: 20.16 };
const GOAL_AREA = { depth: 5.5, halfWidth: 9.16 };
const GOAL = { depth: -1.8, halfWidth: 3.66 };
const PENALTY_SPOT_DEPTH = 11;
const CIRCLE_RADIUS = 9.15;
const CORNER_RADIUS = 1.2;
const SPOT_RADIUS = 0.35;
const STRIPE_COUNT = 12;

/** Projects the point `depth` metres from the attacked goal line and `offset` metres right of the goal's centre. */
function projectMetres({ project }: PitchProjection, depth: number, offset: number): Point {
  return project({ x: 100 - depth / METRES_PER_X_UNIT, y: 50 + offset / METRES_PER_Y_UNIT });
}

function buildBoxPath(projection: PitchProjection, { depth, halfWidth }: typeof GOAL): string {
  return buildLinePath(
    projectMetres(projection, 0, -halfWidth),
    projectMetres(projection, depth, -halfWidth),
    projectMetres(projection, depth, halfWidth),
    projectMetres(projection, 0, halfWidth),
  );
}

function buildClockwiseArcPath(from: Point, to: Point, radius: number): string {
  return `M${formatPoint(from)}A${formatPoint({ x: radius, y: radius })} 0 0 1 ${formatPoint(to)}`;
}

function buildEndPath(projection: PitchProjection): string {
  const { pixelsPerMetre } = projection;
  const arcHalfWidth = Math.sqrt(CIRCLE_RADIUS ** 2 - (PENALTY_AREA.depth - PENALTY_SPOT_DEPTH) ** 2);
  return [
    ...[PENALTY_AREA, GOAL_AREA, GOAL].map((box) => buildBoxPath(projection, box)),
    buildClockwiseArcPath(
      projectMetres(projection, PENALTY_AREA.depth, arcHalfWidth),
      projectMetres(projection, PENALTY_AREA.depth, -arcHalfWidth),
      CIRCLE_RADIUS * pixelsPerMetre,
    ),
    buildClockwiseArcPath(
      projectMetres(projection, 0, CORNER_RADIUS - HALF_WIDTH),
      projectMetres(projection, CORNER_RADIUS, -HALF_WIDTH),
      CORNER_RADIUS * pixelsPerMetre,
    ),
    buildClockwiseArcPath(
      projectMetres(projection, CORNER_RADIUS, HALF_WIDTH),
      projectMetres(projection, 0, HALF_WIDTH - CORNER_RADIUS),
      CORNER_RADIUS * pixelsPerMetre,
    ),
  ].join('');
}

export function buildLinesPath(projection: PitchProjection): string {
  return [
    `${buildBoxPath(projection, { depth: PITCH_LENGTH_METRES, halfWidth: HALF_WIDTH })}Z`,
    buildLinePath(
      projectMetres(projection, HALF_LENGTH, -HALF_WIDTH),
      projectMetres(projection, HALF_LENGTH, HALF_WIDTH),
    ),
    buildCirclePath(projectMetres(projection, HALF_LENGTH, 0), CIRCLE_RADIUS * projection.pixelsPerMetre),
    buildEndPath(projection),
    buildEndPath(mirrorProjection(projection)),
  ].join('');
}

export function buildSpotsPath(projection: PitchProjection): string {
  const radius = SPOT_RADIUS * projection.pixelsPerMetre;
  return [PENALTY_SPOT_DEPTH, HALF_LENGTH, PITCH_LENGTH_METRES - PENALTY_SPOT_DEPTH]
    .map((depth) => buildCirclePath(projectMetres(projection, depth, 0), radius))
    .join('');
}

/** Builds every other mown stripe. Stripes run across the whole drawing, margins included. */
export function buildStripesPath({ view, width, height, pixelsPerMetre, project }: PitchProjection): string {
  const stripeSize = (PITCH_LENGTH_METRES / STRIPE_COUNT) * pixelsPerMetre;
  return Array.from({ length: STRIPE_COUNT / 2 }, (_, index) => {
    const { x, y } = project({ x: (index * 200) / STRIPE_COUNT, y: 0 });
    return buildRectanglePath(
      view === 'horizontal'
        ? { x, y: 0, width: stripeSize, height }
        : { x: 0, y: y - stripeSize, width, height: stripeSize },
    );
  }).join('');
}
