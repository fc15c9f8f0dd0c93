import type { EventOutcome } from '@/api/generated';

import { GOAL_RING_GAP, type Mark } from './marks';
import { buildCirclePath } from './paths';

/**
 * Successful and failed arrows are each split over several layers by minute, so that a step of a period drag
 * rebuilds one of them. It also brightens crossing lines, which within one path are painted only once.
 */
const TIME_LAYER_COUNT = 8;
const MINUTES_PER_LAYER = 12;

export interface Density {
  maxCount: number;
  opacity: number;
  failureOpacity: number;
  lineWidth: number;
  isCompact: boolean;
}

const HIGHEST_DENSITY: Density = {
  maxCount: Infinity,
  opacity: 0.22,
  failureOpacity: 0.7,
  lineWidth: 0.6,
  isCompact: true,
};
const DENSITIES: Density[] = [
  { maxCount: 15, opacity: 0.95, failureOpacity: 1, lineWidth: 1.4, isCompact: false },
  { maxCount: 60, opacity: 0.78, failureOpacity: 0.95, lineWidth: 1.2, isCompact: false },
  { maxCount: 140, opacity: 0.6, failureOpacity: 0.9, lineWidth: 1, isCompact: false },
  { maxCount: 320, opacity: 0.45, failureOpacity: 0.8, lineWidth: 0.85, isCompact: true },
  { maxCount: 650, opacity: 0.32, failureOpacity: 0.75, lineWidth: 0.7, isCompact: true },
];

/** Returns how `arrowCount` arrows are drawn: fainter and thinner as the count rises. */
export function getDensity(arrowCount: number): Density {
  return DENSITIES.find(({ maxCount }) => arrowCount <= maxCount) ?? HIGHEST_DENSITY;
}

/** Arrows are grouped by how they are painted; the other marks are path data. */
export interface MarkLayers {
  successArrows: Mark[][];
  failArrows: Mark[][];
  neutralArrows: Mark[];
  goalArrows: Mark[];
  shapes: Record<EventOutcome, string>;
  goalRings: string;
  goalDiscs: string;
}

function findArrowLayer(layers: MarkLayers, { event, outcome }: Mark): Mark[] | undefined {
  if (event.type === 'goal') return layers.goalArrows;
  if (outcome === 'none') return layers.neutralArrows;
  const timeLayers = outcome === 'fail' ? layers.failArrows : layers.successArrows;
  return timeLayers[Math.floor(event.rangeMinute / MINUTES_PER_LAYER) % TIME_LAYER_COUNT];
}

/** Sorts `marks` into a fixed number of layers. */
export function buildMarkLayers(marks: readonly Mark[], markScale: number): MarkLayers {
  const layers: MarkLayers = {
    successArrows: Array.from({ length: TIME_LAYER_COUNT }, () => []),
    failArrows: Array.from({ length: TIME_LAYER_COUNT }, () => []),
    neutralArrows: [],
    goalArrows: [],
    shapes: { success: '', fail: '', none: '' },
    goalRings: '',
    goalDiscs: '',
  };
  for (const mark of marks) {
    if (mark.arrow) findArrowLayer(layers, mark)?.push(mark);
    if (mark.event.type === 'goal') {
      layers.goalRings += buildCirclePath(mark.start, mark.radius + GOAL_RING_GAP * markScale);
      layers.goalDiscs += mark.shape;
    } else if (mark.kind !== 'arrow') {
      layers.shapes[mark.outcome] += mark.shape;
    }
  }
  return layers;
}

/** Joins the arrows of one layer into path data. */
export function joinArrowPaths(
  marks: readonly Mark[],
  isCompact: boolean,
): { lines: string; heads: string; startDots: string } {
  const paths = { lines: '', heads: '', startDots: '' };
  for (const mark of marks) {
    const arrow = isCompact ? mark.compactArrow : mark.arrow;
    paths.lines += arrow?.line ?? '';
    paths.heads += arrow?.head ?? '';
    if (mark.kind === 'arrow' && !isCompact) paths.startDots += mark.shape;
  }
  return paths;
}
