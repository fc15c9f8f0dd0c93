import { MIN_TOUCH_SIZE } from '@/config/theme';
import { clampRange, type MinuteRange } from '@/stats';

import { findEdgeMinute, getEdgeX, getRangeBounds, type RangeEdge, type TimeScale } from './timeScale';

/** Returns `range` with one edge at `minute`, stopped a minute short of the other edge. */
export function moveEdge(
  range: MinuteRange,
  edge: RangeEdge,
  minute: number,
  lastMinute: number,
): MinuteRange {
  const { startMinute, endMinute } = clampRange(range, lastMinute);
  return clampRange(
    edge === 'startMinute'
      ? { startMinute: Math.min(minute, endMinute - 1), endMinute }
      : { startMinute, endMinute: minute },
    lastMinute,
  );
}

/** Returns the range between two x coordinates, given in either order. */
export function getRangeBetween(scale: TimeScale, firstX: number, secondX: number): MinuteRange {
  return clampRange(
    {
      startMinute: findEdgeMinute(scale, 'startMinute', Math.min(firstX, secondX)),
      endMinute: findEdgeMinute(scale, 'endMinute', Math.max(firstX, secondX)),
    },
    scale.lastMinute,
  );
}

/**
 * Returns the range after a finger has moved from `fromX` to `toX`, where `range` was selected at `fromX`.
 * A drag from a handle moves that handle, one from inside a partial range moves the whole range, and any
 * other selects the minutes that it covers.
 */
export function getDraggedRange(
  scale: TimeScale,
  range: MinuteRange,
  fromX: number,
  toX: number,
): MinuteRange {
  const { lastMinute } = scale;
  const { startMinute, endMinute } = clampRange(range, lastMinute);
  const { left, right } = getRangeBounds(scale, range);
  const findMovedMinute = (edge: RangeEdge): number =>
    findEdgeMinute(scale, edge, getEdgeX(scale, edge, range[edge]) + toX - fromX);

  if (Math.min(Math.abs(fromX - left), Math.abs(fromX - right)) <= MIN_TOUCH_SIZE / 2) {
    const edge = fromX < (left + right) / 2 ? 'startMinute' : 'endMinute';
    return moveEdge(range, edge, findMovedMinute(edge), lastMinute);
  }

  const duration = endMinute - startMinute;
  if (fromX > left && fromX < right && duration < lastMinute) {
    const movedStartMinute = Math.min(findMovedMinute('startMinute'), lastMinute - duration);
    return { startMinute: movedStartMinute, endMinute: movedStartMinute + duration };
  }

  return getRangeBetween(scale, fromX, toX);
}
