import type { EventOutcome } from '@/api/generated';

import { GOAL_RING_GAP, type Mark } from './marks';
import { buildCirclePath } from './paths';

/**
 * One path is painted once, so its lines do not brighten where they cross. Arrows are therefore split
 * over several paths, and by minute, so that a period drag changes one layer of each outcome at a time.
 */
const MINUTE_LAYER_COUNT = 8;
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

export interface MarkLayers {
  successArrows: Mark[][];
  failArrows: Mark[][];
  neutralArrows: Mark[];
  goalArrows: Mark[];
  /** The remaining layers are path data. */
  shapes: Record<EventOutcome, string>;
  goalRings: string;
  goalDiscs: string;
}

function createMinuteLayers(): Mark[][] {
  return Array.from({ length: MINUTE_LAYER_COUNT }, () => []);
}

function findArrowLayer(layers: MarkLayers, { event, outcome }: Mark): Mark[] | undefined {
  if (event.type === 'goal') return layers.goalArrows;
  if (outcome === 'none') return layers.neutralArrows;
  const minuteLayers = outcome === 'fail' ? layers.failArrows : layers.successArrows;
  return minuteLayers[Math.floor(event.rangeMinute / MINUTES_PER_LAYER) % MINUTE_LAYER_COUNT];
}

/** Sorts `marks` into a fixed number of layers. */
export function buildMarkLayers(marks: readonly Mark[], markScale: number): MarkLayers {
  const layers: MarkLayers = {
    successArrows: createMinuteLayers(),
    failArrows: createMinuteLayers(),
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
