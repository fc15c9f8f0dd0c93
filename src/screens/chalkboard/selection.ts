import {
  findNearestMark,
  layOutMarks,
  type Mark,
  type PitchProjection,
  type Point,
} from '@/components/pitch';
import { MIN_TOUCH_SIZE } from '@/config/theme';
import type { AnalyzedEvent } from '@/stats';

export function findSelectedMark(
  events: readonly AnalyzedEvent[],
  projection: PitchProjection,
  selectedEventId: string | undefined,
): Mark | undefined {
  if (selectedEventId === undefined) return undefined;
  return layOutMarks(events, projection).find(({ event }) => event.id === selectedEventId);
}

/** Returns the id of the event within a fingertip of `point`, on a drawing magnified by `zoom`. */
export function findTappedEventId(
  events: readonly AnalyzedEvent[],
  projection: PitchProjection,
  point: Point,
  zoom = 1,
): string | undefined {
  return findNearestMark(layOutMarks(events, projection), point, MIN_TOUCH_SIZE / 2 / zoom)?.event.id;
}
