import type { Mark, Point } from '@/components/pitch';
import type { Size } from '@/hooks/useLayoutSize';

export const CALLOUT_MARGIN = 4;
const MARK_GAP = 14;
const TAIL_INSET = 14;

export interface CalloutPosition extends Point {
  isAbove: boolean;
  /** The tail's distance from the callout's left edge. */
  tailX: number;
}

function clamp(value: number, min: number, max: number): number {
  return Math.max(Math.min(value, max), min);
}

/** Places a callout inside `pitch`, on the side of the mark that its arrow leaves free when there is room. */
export function getCalloutPosition(
  { start, end, radius }: Pick<Mark, 'start' | 'end' | 'radius'>,
  callout: Size,
  pitch: Size,
): CalloutPosition {
  const aboveY = start.y - radius - MARK_GAP - callout.height;
  const belowY = start.y + radius + MARK_GAP;
  const fitsAbove = aboveY >= CALLOUT_MARGIN;
  const fitsBelow = belowY + callout.height <= pitch.height - CALLOUT_MARGIN;
  const isArrowUpward = end !== null && end.y < start.y;
  const isAbove = fitsAbove && !(isArrowUpward && fitsBelow);
  const x = clamp(start.x - callout.width / 2, CALLOUT_MARGIN, pitch.width - callout.width - CALLOUT_MARGIN);
  const tailX = clamp(start.x - x, TAIL_INSET, callout.width - TAIL_INSET);
  return { x, y: isAbove ? aboveY : belowY, isAbove, tailX };
}
