import type { MatchAnalysis } from './analysis';
import type { AnalyzedEvent } from './analyzedEvents';
import { getOutcome, isOnBall, isShot } from './eventKinds';
import { getEndPoint } from './geometry';
import { isInRange, type MinuteRange } from './ranges';
import { isInZoneArea, type ZoneArea } from './zones';

export const EVENT_CATEGORIES = [
  'passes',
  'shots',
  'crosses',
  'chances',
  'takeOns',
  'tackles',
  'interceptions',
  'clearances',
  'fouls',
] as const;

export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export interface ZoneFilter {
  area: ZoneArea;
  /** An event without an end point ends where it starts. */
  point: 'start' | 'end';
}

/** What a chalkboard shows. It is plain JSON, so it can be stored or passed as a route parameter. */
export interface EventFilter {
  teamId: string;
  playerId?: string;
  /** All of them together select every on-ball event, so own goals too, like the heat grid. */
  categories: EventCategory[];
  outcome?: 'success' | 'fail';
  zone?: ZoneFilter;
  /** Two player ids: keeps the completed passes between them, in either direction. */
  passPair?: [string, string];
}

const CATEGORY_BY_TYPE: Partial<Record<AnalyzedEvent['type'], EventCategory>> = {
  pass: 'passes',
  cross: 'crosses',
  take_on: 'takeOns',
  tackle: 'tackles',
  interception: 'interceptions',
  clearance: 'clearances',
  foul: 'fouls',
};

/** Returns the category of the event's type. A chance created is in `chances` as well. */
export function getEventCategory(event: AnalyzedEvent): EventCategory | null {
  return CATEGORY_BY_TYPE[event.type] ?? (isShot(event) ? 'shots' : null);
}

export function isInCategory(event: AnalyzedEvent, category: EventCategory): boolean {
  return category === 'chances' ? event.isChanceCreated : getEventCategory(event) === category;
}

function isInZone(event: AnalyzedEvent, { area, point }: ZoneFilter): boolean {
  return isInZoneArea(point === 'end' ? (getEndPoint(event) ?? event) : event, area);
}

function isPassBetween(
  { type, playerId, receiverId }: AnalyzedEvent,
  [firstId, secondId]: string[],
): boolean {
  return (
    type === 'pass' &&
    ((playerId === firstId && receiverId === secondId) || (playerId === secondId && receiverId === firstId))
  );
}

/** Returns the events in `range` that satisfy every part of `filter`, in match order. */
export function selectEvents(
  analysis: MatchAnalysis,
  filter: EventFilter,
  range: MinuteRange,
): AnalyzedEvent[] {
  const { teamId, playerId, categories, outcome, zone, passPair } = filter;
  const hasEveryCategory = EVENT_CATEGORIES.every((category) => categories.includes(category));
  return analysis.events.filter(
    (event) =>
      event.teamId === teamId &&
      isInRange(event.rangeMinute, range) &&
      (!playerId || event.playerId === playerId) &&
      (hasEveryCategory ? isOnBall(event) : categories.some((category) => isInCategory(event, category))) &&
      (!outcome || getOutcome(event) === outcome) &&
      (!zone || isInZone(event, zone)) &&
      (!passPair || isPassBetween(event, passPair)),
  );
}

export interface OutcomeCounts {
  totalCount: number;
  successCount: number;
  failCount: number;
}

/** Counts the `events` in `category` by outcome, for a legend. Events with outcome `none` are in the total only. */
export function countCategory(events: readonly AnalyzedEvent[], category: EventCategory): OutcomeCounts {
  const counts = { totalCount: 0, successCount: 0, failCount: 0 };
  for (const event of events) {
    if (!isInCategory(event, category)) continue;
    const outcome = getOutcome(event);
    counts.totalCount++;
    if (outcome === 'success') counts.successCount++;
    if (outcome === 'fail') counts.failCount++;
  }
  return counts;
}
