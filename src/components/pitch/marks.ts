import type { EventOutcome } from '@/api/generated';
import { getEndPoint, getEventCategory, getOutcome, type AnalyzedEvent, type EventCategory } from '@/stats';

import { buildArrowPaths, buildShapePath, moveToward, type ArrowPaths, type MarkShape } from './paths';
import type { PitchProjection, Point } from './projection';
import { separateDiscs } from './separateDiscs';

const POINT_RADIUS = 4;
/** A pass without an end point, such as a blocked one. */
const LONE_START_RADIUS = 2.6;
const ARROW_START_RADIUS = 1.7;
const ARROWHEAD_LENGTH = 5.5;
const COMPACT_ARROWHEAD_LENGTH = 3.4;
/** Overlapping shots are moved apart, but no further than this from where they were taken. */
const MAX_SHOT_SHIFT_METRES = 1.5;
/** A whole pitch shows fewer pixels per metre than the attacking end, so its shots are smaller. */
const WHOLE_PITCH_SHOT_SCALE = 0.72;
export const GOAL_RING_GAP = 2.6;

/** Shapes tell the single-point categories apart when several are on one chalkboard. */
export const CATEGORY_SHAPES: Record<EventCategory, MarkShape | 'arrow'> = {
  passes: 'arrow',
  shots: 'circle',
  crosses: 'arrow',
  chances: 'arrow',
  takeOns: 'triangle',
  tackles: 'diamond',
  interceptions: 'square',
  clearances: 'invertedTriangle',
  fouls: 'cross',
};

/** The geometry of one event in one projection. */
export interface Mark {
  event: AnalyzedEvent;
  kind: 'arrow' | 'point' | 'shot';
  outcome: EventOutcome;
  start: Point;
  /** The tip of the drawn arrow, or null when the mark has none. */
  end: Point | null;
  radius: number;
  /** The path of the shape at `start`. */
  shape: string;
  arrow: ArrowPaths | null;
  /** `arrow` with a smaller head, for a crowded chalkboard. */
  compactArrow: ArrowPaths | null;
}

export function getShotRadius(expectedGoals: number, { view, markScale }: PitchProjection): number {
  const viewScale = view === 'attackingEnd' ? 1 : WHOLE_PITCH_SHOT_SCALE;
  return (2 + 15 * Math.sqrt(expectedGoals)) * markScale * viewScale;
}

function buildMark(event: AnalyzedEvent, { project, markScale }: PitchProjection): Mark {
  const categoryShape = CATEGORY_SHAPES[getEventCategory(event) ?? 'passes'];
  const endPoint = getEndPoint(event);
  const start = project(event);
  const end = endPoint && project(endPoint);
  const isArrow = end !== null && categoryShape === 'arrow';
  const pointRadius = categoryShape === 'arrow' ? LONE_START_RADIUS : POINT_RADIUS;
  const radius = (isArrow ? ARROW_START_RADIUS : pointRadius) * markScale;
  return {
    event,
    kind: isArrow ? 'arrow' : 'point',
    outcome: getOutcome(event),
    start,
    end,
    radius,
    shape: buildShapePath(categoryShape === 'arrow' ? 'circle' : categoryShape, start, radius),
    arrow: end && buildArrowPaths(start, end, ARROWHEAD_LENGTH * markScale, radius),
    compactArrow: end && buildArrowPaths(start, end, COMPACT_ARROWHEAD_LENGTH * markScale),
  };
}

/** Events and projections are immutable, so a period drag reuses every mark that it has already drawn. */
const marksByProjection = new WeakMap<PitchProjection, WeakMap<AnalyzedEvent, Mark>>();

function getMarkCache(projection: PitchProjection): WeakMap<AnalyzedEvent, Mark> {
  let marksByEvent = marksByProjection.get(projection);
  if (!marksByEvent) marksByProjection.set(projection, (marksByEvent = new WeakMap()));
  return marksByEvent;
}

function isDrawnAsShot(event: AnalyzedEvent): boolean {
  return event.type === 'goal' || getEventCategory(event) === 'shots';
}

/** A shot's position depends on its neighbours, so shots are laid out together. Only a goal has an arrow. */
function layOutShots(shots: readonly AnalyzedEvent[], projection: PitchProjection): Map<AnalyzedEvent, Mark> {
  const { project, markScale, pixelsPerMetre } = projection;
  const discs = shots.map((event) => {
    const shotRadius = getShotRadius(event.expectedGoals, projection);
    const ringGap = event.type === 'goal' ? GOAL_RING_GAP * markScale : 0;
    return { ...project(event), radius: shotRadius + ringGap, shotRadius, event };
  });
  const marks = separateDiscs(discs, projection).map((disc): Mark => {
    const { event, shotRadius } = disc;
    const start = moveToward(
      project(event),
      { x: disc.x, y: disc.y },
      MAX_SHOT_SHIFT_METRES * pixelsPerMetre,
    );
    const endPoint = event.type === 'goal' ? getEndPoint(event) : null;
    const end = endPoint && project(endPoint);
    const arrow = end && buildArrowPaths(start, end, ARROWHEAD_LENGTH * markScale, disc.radius);
    const shape = buildShapePath('circle', start, shotRadius);
    const outcome = getOutcome(event);
    return {
      event,
      kind: 'shot',
      outcome,
      start,
      end,
      radius: shotRadius,
      shape,
      arrow,
      compactArrow: arrow,
    };
  });
  return new Map(marks.map((mark) => [mark.event, mark]));
}

/** Returns the marks of `events`, in the same order. */
export function layOutMarks(events: readonly AnalyzedEvent[], projection: PitchProjection): Mark[] {
  const shotMarks = layOutShots(events.filter(isDrawnAsShot), projection);
  const markCache = getMarkCache(projection);
  return events.map((event) => {
    let mark = markCache.get(event) ?? shotMarks.get(event);
    if (!mark) markCache.set(event, (mark = buildMark(event, projection)));
    return mark;
  });
}
