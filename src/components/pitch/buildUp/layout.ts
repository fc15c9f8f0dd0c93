import { getEndPoint, GOAL_CENTRE, type AnalyzedEvent, type BuildUp } from '@/stats';

import { getDistance, moveToward } from '../paths';
import { getDepthMetres, type PitchOptions, type PitchProjection, type Point } from '../projection';
import { separateDiscs, type Disc } from '../separateDiscs';
import { listBuildUpSteps } from './steps';

const DISC_RADIUS = 10.5;
const DISC_GAP = 13;
const ARROW_GAP = 2;
/** A ball that lands within this many radii of either disc is drawn straight to the next. */
const SNAP_RADII = 2.6;
const MIN_DEPTH_METRES = 32;
/** The deepest upright view that fits a phone's screen. */
const MAX_UPRIGHT_DEPTH_METRES = 88;

/** One player's consecutive events at about the same point. */
export interface StepDisc extends Disc {
  /** The last of those events. */
  event: AnalyzedEvent;
  firstStepIndex: number;
  lastStepIndex: number;
}

export interface Segment {
  start: Point;
  end: Point;
}

export interface StepPath {
  disc: StepDisc;
  /** The ball's flight, or null for an event without an end point. */
  flight: Segment | null;
  /** The ball's way on to the next disc, or null when it is there already. */
  carry: Segment | null;
}

export interface BuildUpLayout {
  discs: StepDisc[];
  paths: StepPath[];
}

/** Returns the view that shows the whole of `buildUp` at the largest scale. A deeper move lies on the whole pitch. */
export function getBuildUpView(
  buildUp: BuildUp,
  maxDepthMetres = MAX_UPRIGHT_DEPTH_METRES,
): Pick<PitchOptions, 'view' | 'depthMetres'> {
  const points = listBuildUpSteps(buildUp).flatMap((event) => [event, getEndPoint(event) ?? event]);
  const depthMetres = getDepthMetres(points, MIN_DEPTH_METRES);
  return depthMetres > maxDepthMetres ? { view: 'horizontal' } : { view: 'attackingEnd', depthMetres };
}

function layOutDiscs(steps: readonly AnalyzedEvent[], projection: PitchProjection): StepDisc[] {
  const radius = DISC_RADIUS * projection.markScale;
  const discs: StepDisc[] = [];
  steps.forEach((event, stepIndex) => {
    const centre = projection.project(event);
    const previous = discs[discs.length - 1];
    const isSameDisc =
      previous?.event.playerId === event.playerId && getDistance(previous, centre) < SNAP_RADII * radius;
    if (isSameDisc) discs.pop();
    const firstStepIndex = isSameDisc ? previous.firstStepIndex : stepIndex;
    discs.push({ ...centre, radius, event, firstStepIndex, lastStepIndex: stepIndex });
  });
  return separateDiscs(discs, projection, DISC_GAP * projection.markScale);
}

function layOutPath(disc: StepDisc, nextDisc: StepDisc | undefined, projection: PitchProjection): StepPath {
  const inset = disc.radius + ARROW_GAP * projection.markScale;
  const buildSegmentTo = (end: Point): Segment => ({ start: moveToward(disc, end, inset), end });
  const endPoint = getEndPoint(disc.event);
  if (!nextDisc)
    return { disc, flight: buildSegmentTo(projection.project(endPoint ?? GOAL_CENTRE)), carry: null };

  const direct = buildSegmentTo(moveToward(nextDisc, disc, inset));
  if (!endPoint) return { disc, flight: null, carry: direct };
  const landing = projection.project(endPoint);
  const nearestDistance = Math.min(getDistance(landing, disc), getDistance(landing, nextDisc));
  if (nearestDistance < SNAP_RADII * disc.radius) return { disc, flight: direct, carry: null };
  return {
    disc,
    flight: buildSegmentTo(landing),
    carry: { start: landing, end: moveToward(nextDisc, landing, inset) },
  };
}

/** Returns the discs of `buildUp` and one path for each of its steps. */
export function layOutBuildUp(buildUp: BuildUp, projection: PitchProjection): BuildUpLayout {
  const discs = layOutDiscs(listBuildUpSteps(buildUp), projection);
  const paths = discs.flatMap((disc, discIndex) => [
    ...Array.from({ length: disc.lastStepIndex - disc.firstStepIndex }, () => ({
      disc,
      flight: null,
      carry: null,
    })),
    layOutPath(disc, discs[discIndex + 1], projection),
  ]);
  return { discs, paths };
}
