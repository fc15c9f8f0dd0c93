/** The share of the whole animation that one item takes to appear. */
const ITEM_DURATION = 0.25;

/** Returns how far item `index` of `itemCount` has appeared, from 0 to 1, when they appear in turn. */
export function getReveal(progress: number, index: number, itemCount: number): number {
  const startProgress = (index / itemCount) * (1 - ITEM_DURATION);
  return Math.min(Math.max((progress - startProgress) / ITEM_DURATION, 0), 1);
}
