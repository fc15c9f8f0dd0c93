import type { Point } from './projection';

const MAX_ITERATION_COUNT = 40;
const OVERLAP_TOLERANCE = 0.1;
/** In radians. Discs that share a centre leave it in different directions. */
const GOLDEN_ANGLE = 2.4;

export interface Disc extends Point {
  radius: number;
}

/** Moves `first` and `second` until `gap` lies between them, the smaller further. Returns whether they moved. */
function separatePair(first: Disc, second: Disc, gap: number, fallbackAngle: number): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  const overlap = first.radius + second.radius + gap - distance;
  if (overlap < OVERLAP_TOLERANCE) return false;
  const angle = distance === 0 ? fallbackAngle : Math.atan2(second.y - first.y, second.x - first.x);
  const firstShare = second.radius / (first.radius + second.radius);
  first.x -= Math.cos(angle) * overlap * firstShare;
  first.y -= Math.sin(angle) * overlap * firstShare;
  second.x += Math.cos(angle) * overlap * (1 - firstShare);
  second.y += Math.sin(angle) * overlap * (1 - firstShare);
  return true;
}

/** Returns copies of `discs` that are `gap` apart and inside `size`. A negative `gap` allows that much overlap. */
export function separateDiscs<Item extends Disc>(
  discs: readonly Item[],
  size: { width: number; height: number },
  gap = 0,
): Item[] {
  const movedDiscs = discs.map((disc) => ({ ...disc }));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    let hasMoved = false;
    movedDiscs.forEach((disc, index) => {
      for (const earlierDisc of movedDiscs.slice(0, index)) {
        if (separatePair(earlierDisc, disc, gap, index * GOLDEN_ANGLE)) hasMoved = true;
      }
    });
    for (const disc of movedDiscs) {
      disc.x = Math.min(Math.max(disc.x, disc.radius), size.width - disc.radius);
      disc.y = Math.min(Math.max(disc.y, disc.radius), size.height - disc.radius);
    }
    if (!hasMoved) break;
  }
  return movedDiscs;
}
