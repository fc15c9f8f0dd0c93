import type { Player } from '@/api/generated';
import { i18n } from '@/i18n';
import {
  countCategory,
  formatMinuteLabel,
  getEndPoint,
  getEventCategory,
  getGoalDistanceMetres,
  getLengthMetres,
  getOutcome,
  getPercentage,
  getThird,
  isPenalty,
  isShot,
  METRES_PER_X_UNIT,
  METRES_PER_Y_UNIT,
  sumExpectedGoals,
  type AnalyzedEvent,
  type EventCategory,
  type EventFilter,
  type ZoneFilter,
} from '@/stats';
import { formatExpectedGoals, formatMetres } from '@/utils/formatStat';
import { joinDetails } from '@/utils/joinDetails';
import { getPlayerName } from '@/utils/players';

import { listLegendItems } from './legendItems';

/** A pass within 45° of the direction of attack is forward, and within 45° of its opposite is backward. */
function getPassDirection(event: AnalyzedEvent): 'forward' | 'sideways' | 'backward' | 'unknown' {
  const end = getEndPoint(event);
  if (!end) return 'unknown';
  const forwardMetres = (end.x - event.x) * METRES_PER_X_UNIT;
  if (Math.abs(forwardMetres) <= Math.abs(end.y - event.y) * METRES_PER_Y_UNIT) return 'sideways';
  return forwardMetres > 0 ? 'forward' : 'backward';
}

/** Names the action: "Forward pass", "Assist", "Tackle". */
export function describeAction(event: AnalyzedEvent): string {
  const category = getEventCategory(event) ?? 'shots';
  if (event.isAssist) return i18n.t('pitch.action.assist');
  if (event.isChanceCreated) return i18n.t('pitch.action.chances');
  if (category === 'passes') return i18n.t(`pitch.pass.${getPassDirection(event)}`);
  return i18n.t(`pitch.action.${category}`);
}

/** Names the result: "Completed", "Won", "Goal". Returns null when the event has none. */
export function describeOutcome(event: AnalyzedEvent): string | null {
  const category = getEventCategory(event);
  const outcome = getOutcome(event);
  if (event.type === 'goal') return i18n.t(event.isOwnGoal ? 'pitch.outcome.ownGoal' : 'pitch.outcome.goal');
  if (category === 'shots')
    return i18n.t(outcome === 'success' ? 'pitch.outcome.saved' : 'pitch.outcome.missed');
  if (outcome === 'none' || category === 'fouls') return null;
  const isDuel = category === 'takeOns' || category === 'tackles' || category === 'interceptions';
  if (isDuel) return i18n.t(outcome === 'success' ? 'pitch.outcome.won' : 'pitch.outcome.lost');
  return i18n.t(outcome === 'success' ? 'pitch.outcome.completed' : 'pitch.outcome.failed');
}

/** Gives a shot's distance from goal, or another event's length: "23 m". */
export function describeDistance(event: AnalyzedEvent): string | null {
  const metres = isShot(event) ? getGoalDistanceMetres(event) : getLengthMetres(event);
  return metres === null ? null : formatMetres(metres);
}

/** Says how a shot was taken, or returns null for a kick in open play. */
export function describeTechnique(shot: AnalyzedEvent): string | null {
  if (isPenalty(shot)) return i18n.t('pitch.technique.penalty');
  if (shot.isHeader) return i18n.t('pitch.technique.header');
  return shot.setPiece === 'free_kick' ? i18n.t('pitch.technique.freeKick') : null;
}

export function describeLocation(event: AnalyzedEvent): string {
  const area = i18n.t(`pitch.area.${getThird(event)}`);
  return i18n.t(getEndPoint(event) ? 'pitch.location.from' : 'pitch.location.in', { area });
}

export function describeExpectedGoals(expectedGoals: number): string {
  return i18n.t('pitch.expectedGoals', { value: formatExpectedGoals(expectedGoals) });
}

/** Returns the two lines of a callout: "L. Modrić · 69'" and "Forward pass · Completed · 23 m". */
export function describeEvent(
  event: AnalyzedEvent,
  player: Player | undefined,
): { title: string; detail: string } {
  const details = isShot(event)
    ? [describeOutcome(event), describeTechnique(event), describeExpectedGoals(event.expectedGoals)]
    : [describeAction(event), describeOutcome(event), describeDistance(event)];
  return {
    title: joinDetails([getPlayerName(player), formatMinuteLabel(event)]),
    detail: joinDetails(details),
  };
}

/** Counts `events` in words: "35 passes", or "49 events" for several categories. */
export function describeCount(
  events: readonly AnalyzedEvent[],
  categories: readonly EventCategory[],
): string {
  const [category = 'events'] = categories.length === 1 ? categories : [];
  return `${events.length} ${i18n.t(`pitch.noun.${category}`, { count: events.length })}`;
}

/** Gives the main figure of a single category, "91% accuracy" or "1.33 xG", or null when it has none. */
export function describeHeadline(
  events: readonly AnalyzedEvent[],
  categories: readonly EventCategory[],
): string | null {
  const [category] = categories;
  if (!category || categories.length > 1 || events.length === 0) return null;
  if (category === 'shots') return describeExpectedGoals(sumExpectedGoals(events));
  const { totalCount, successCount } = countCategory(events, category);
  const percentage = getPercentage(successCount, totalCount);
  if (category === 'passes' || category === 'crosses') return i18n.t('pitch.accuracy', { percentage });
  return category === 'takeOns' || category === 'tackles' ? i18n.t('pitch.winRate', { percentage }) : null;
}

/** Says in words what a chalkboard shows: "Passes: 32 completed, 3 failed." */
export function summarizeEvents(
  events: readonly AnalyzedEvent[],
  categories: readonly EventCategory[],
): string {
  const sentences = categories.map((category) => {
    const counts = listLegendItems(events, category).map(({ count, label }) => `${count} ${label}`);
    return `${i18n.t(`pitch.category.${category}`)}: ${counts.join(', ')}.`;
  });
  return sentences.join(' ');
}

export function describeZone({ area, point }: ZoneFilter): string {
  const areaName =
    area.kind === 'cells'
      ? i18n.t('pitch.area.cells', { count: area.cells.length })
      : i18n.t(`pitch.area.${area.kind === 'box' ? 'box' : area.third}`);
  return i18n.t(`pitch.zone.${point}`, { area: areaName });
}

/** Names the outcome and zone conditions of `filter`: "Successful", "Ending in the box". */
export function describeConditions({ outcome, zone }: EventFilter): string[] {
  return [outcome && i18n.t(`pitch.filter.${outcome}`), zone && describeZone(zone)].filter(
    (condition) => condition !== undefined,
  );
}
