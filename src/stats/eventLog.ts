import type { MatchEvent } from '@/api/generated';

import { analyzeEvents, type AnalyzedEvent } from './analyzedEvents';
import { isOnBall } from './eventKinds';

/** An immutable record of every event received for one match. */
export interface EventLog {
  /** The version of each id with the highest `seq`. Retractions stay, so that an older version cannot return. */
  versionsById: ReadonlyMap<string, MatchEvent>;
  /** The current events in match order, the shoot-out included. */
  events: readonly AnalyzedEvent[];
}

export const EMPTY_EVENT_LOG: EventLog = { versionsById: new Map(), events: [] };

function compareMatchOrder(first: MatchEvent, second: MatchEvent): number {
  return (
    first.period - second.period ||
    first.minute - second.minute ||
    first.second - second.second ||
    first.firstSeq - second.firstSeq
  );
}

/**
 * Returns the index from which `events` must be analyzed again after a change at `earliestChange`.
 * A pass depends on its team's next on-ball event, so a change reaches back to each team's previous one.
 */
function findAffectedIndex(events: readonly AnalyzedEvent[], earliestChange: MatchEvent): number {
  const teamIds = new Set<string>();
  for (let index = events.length - 1; index > 0; index--) {
    const event = events[index];
    if (event && isOnBall(event) && compareMatchOrder(event, earliestChange) < 0) teamIds.add(event.teamId);
    if (teamIds.size === 2) return index;
  }
  return 0;
}

/**
 * Returns `log` with `incomingEvents` merged in, or `log` itself when none is new.
 * The result does not depend on delivery order or on repeated delivery.
 */
export function mergeEvents(log: EventLog, incomingEvents: readonly MatchEvent[]): EventLog {
  const changesById = new Map<string, MatchEvent>();
  for (const event of incomingEvents) {
    const known = changesById.get(event.id) ?? log.versionsById.get(event.id);
    if (!known || event.seq > known.seq) changesById.set(event.id, event);
  }
  if (changesById.size === 0) return log;

  const changes = [...changesById.values()];
  const replacedVersions = changes.flatMap((event) => log.versionsById.get(event.id) ?? []);
  const earliestChange = changes
    .concat(replacedVersions)
    .reduce((earliest, event) => (compareMatchOrder(event, earliest) < 0 ? event : earliest));
  const affectedIndex = findAffectedIndex(log.events, earliestChange);
  const affectedEvents = [
    ...log.events.slice(affectedIndex).filter((event) => !changesById.has(event.id)),
    ...changes.filter((event) => !event.isDeleted),
  ].sort(compareMatchOrder);

  const versionsById = new Map(log.versionsById);
  changes.forEach((event) => versionsById.set(event.id, event));
  return { versionsById, events: log.events.slice(0, affectedIndex).concat(analyzeEvents(affectedEvents)) };
}

export function createEventLog(events: readonly MatchEvent[]): EventLog {
  return mergeEvents(EMPTY_EVENT_LOG, events);
}

/** Returns the events to store. `createEventLog` restores an equal log from them. */
export function listEventVersions(log: EventLog): MatchEvent[] {
  return [...log.versionsById.values()];
}
