import type { EventOutcome } from '@/api/generated';

import { GOAL_RING_GAP, type Mark } from './marks';
import { buildCirclePath } from './paths';

/**
 * One path is painted once, so its lines do not brighten where they cross. Successful arrows are therefore
 * split over several paths, and by minute, so that a period drag changes one path at a time.
 */
const SUCCESS_LAYER_COUNT = 8;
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

/** Path data, by how it is painted. */
export interface ArrowLayer {
  lines: string;
  heads: string;
  startDots: string;
}

export interface MarkLayers {
  successArrows: ArrowLayer[];
  failArrows: ArrowLayer;
  neutralArrows: ArrowLayer;
  goalArrows: ArrowLayer;
  shapes: Record<EventOutcome, string>;
  goalRings: string;
  goalDiscs: string;
}

function createArrowLayer(): ArrowLayer {
  return { lines: '', heads: '', startDots: '' };
}

function findArrowLayer(layers: MarkLayers, { event, outcome }: Mark): ArrowLayer | undefined {
  if (event.type === 'goal') return layers.goalArrows;
  if (outcome === 'fail') return layers.failArrows;
  if (outcome === 'none') return layers.neutralArrows;
  return layers.successArrows[Math.floor(event.rangeMinute / MINUTES_PER_LAYER) % SUCCESS_LAYER_COUNT];
}

/** Joins the paths of `marks` into a fixed number of layers. */
export function buildMarkLayers(
  marks: readonly Mark[],
  { isCompact }: Density,
  markScale: number,
): MarkLayers {
  const layers: MarkLayers = {
    successArrows: Array.from({ length: SUCCESS_LAYER_COUNT }, createArrowLayer),
    failArrows: createArrowLayer(),
    neutralArrows: createArrowLayer(),
    goalArrows: createArrowLayer(),
    shapes: { success: '', fail: '', none: '' },
    goalRings: '',
    goalDiscs: '',
  };
  for (const mark of marks) {
    const arrow = isCompact ? mark.compactArrow : mark.arrow;
    const arrowLayer = findArrowLayer(layers, mark);
    if (arrow && arrowLayer) {
      arrowLayer.lines += arrow.line;
      arrowLayer.heads += arrow.head;
      if (mark.kind === 'arrow' && !isCompact) arrowLayer.startDots += mark.shape;
    }
    if (mark.event.type === 'goal') {
      layers.goalRings += buildCirclePath(mark.start, mark.radius + GOAL_RING_GAP * markScale);
      layers.goalDiscs += mark.shape;
    } else if (mark.kind !== 'arrow') {
      layers.shapes[mark.outcome] += mark.shape;
    }
  }
  return layers;
}
