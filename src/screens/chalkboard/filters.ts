import { describeZone } from '@/components/pitch';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { EVENT_CATEGORIES, type EventCategory, type EventFilter, type ZoneArea } from '@/stats';
import { findShortName, getPlayerName } from '@/utils/players';
import { getTeam } from '@/utils/teams';

export const FREE_CATEGORY: EventCategory = 'shots';

/** Returns what the chalkboard may show for `requested`, which can come from a link or outlive a subscription. */
export function resolveFilter(
  requested: EventFilter | undefined,
  { match, playersById }: Pick<MatchData, 'match' | 'playersById'>,
  isUnlocked: boolean,
): EventFilter {
  const teamId = requested?.teamId === match.awayTeamId ? match.awayTeamId : match.homeTeamId;
  if (!isUnlocked) return { teamId, categories: [FREE_CATEGORY] };
  if (!requested) return { teamId, categories: ['passes'] };
  const isInTeam = (playerId: string): boolean => playersById.get(playerId)?.teamId === teamId;
  const { playerId, categories, passPair } = requested;
  return {
    ...requested,
    teamId,
    playerId: playerId && isInTeam(playerId) ? playerId : undefined,
    categories: EVENT_CATEGORIES.filter((category) => categories.includes(category)),
    passPair: passPair?.every(isInTeam) ? passPair : undefined,
  };
}

function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** A pass pair holds passes only, so changing the categories ends it. */
export function toggleCategory(filter: EventFilter, category: EventCategory): EventFilter {
  return { ...filter, categories: toggleItem(filter.categories, category), passPair: undefined };
}

export function selectSubject(filter: EventFilter, teamId: string, playerId?: string): EventFilter {
  return { ...filter, teamId, playerId, passPair: undefined };
}

/** Adds or removes a grid cell. Returns undefined when no cell is left. */
export function toggleCell(area: ZoneArea | undefined, cellIndex: number): ZoneArea | undefined {
  const cells = toggleItem(area?.kind === 'cells' ? area.cells : [], cellIndex);
  return cells.length > 0 ? { kind: 'cells', cells } : undefined;
}

export function clearConditions({ teamId, playerId, categories }: EventFilter): EventFilter {
  return { teamId, playerId, categories };
}

export interface Condition {
  key: 'passPair' | 'outcome' | 'zone';
  label: string;
}

/** Returns the parts of `filter` that narrow its subject's events. */
export function listConditions(filter: EventFilter, playersById: MatchData['playersById']): Condition[] {
  const { passPair, outcome, zone } = filter;
  const conditions: Condition[] = [];
  if (passPair) {
    const [first, second] = passPair.map(
      (playerId) => findShortName(playersById, playerId) ?? i18n.t('pitch.unknownPlayer'),
    );
    conditions.push({ key: 'passPair', label: i18n.t('chalkboard.passPair', { first, second }) });
  }
  if (outcome) conditions.push({ key: 'outcome', label: i18n.t(`pitch.filter.${outcome}`) });
  if (zone) conditions.push({ key: 'zone', label: describeZone(zone) });
  return conditions;
}

/** Returns the name of the player of `filter`, or of its team. */
export function getSubjectName({ teamId, playerId }: EventFilter, { match, playersById }: MatchData): string {
  if (playerId) return getPlayerName(playersById.get(playerId));
  return getTeam(match, teamId).name;
}
