import type { Match } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatMatchClock, SHOOTOUT_PERIOD } from '@/stats';

import { formatTime } from './dates';

export interface StatusDisplay {
  /** `running` has a ticking clock; `frozen` is in play, but its data is not arriving. */
  kind: 'scheduled' | 'running' | 'interval' | 'frozen' | 'finished' | 'postponed';
  label: string;
  /** For list rows and one-line headers. */
  shortLabel: string;
}

export function isInPlay({ status }: Pick<Match, 'status'>): boolean {
  return status === 'live' || status === 'halftime';
}

export function hasStarted(match: Pick<Match, 'status'>): boolean {
  return isInPlay(match) || match.status === 'finished';
}

/** "France 4–2 Croatia", or "France v Croatia" before kick-off. */
export function formatMatchTitle(match: Match): string {
  const names = { home: match.homeTeam.shortName, away: match.awayTeam.shortName };
  if (!hasStarted(match)) return i18n.t('common.fixture', names);
  return i18n.t('common.result', { ...names, homeScore: match.homeScore, awayScore: match.awayScore });
}

export function getShootoutLabels({
  homeShootoutScore: home,
  awayShootoutScore: away,
}: Match): Omit<StatusDisplay, 'kind'> | undefined {
  if (home === null || away === null) return undefined;
  return {
    label: i18n.t('common.status.shootout', { home, away }),
    shortLabel: i18n.t('common.status.shootoutShort', { home, away }),
  };
}

function getFinishedDisplay(match: Match): StatusDisplay {
  const key = (match.period ?? 0) > 2 ? 'extraTime' : 'finished';
  const labels = { label: i18n.t(`common.status.${key}`), shortLabel: i18n.t(`common.status.${key}Short`) };
  return { kind: 'finished', ...(getShootoutLabels(match) ?? labels) };
}

function getLiveDisplay(match: Match, isOffline: boolean): StatusDisplay {
  if (match.isStale) {
    const label = i18n.t('common.status.stale', { time: formatTime(match.updatedAt) });
    return { kind: 'frozen', label, shortLabel: label };
  }
  const kind = isOffline ? 'frozen' : 'running';
  const shootoutLabels = match.period === SHOOTOUT_PERIOD && getShootoutLabels(match);
  if (shootoutLabels) return { kind, ...shootoutLabels };
  const minute = formatMatchClock(match);
  const minuteLabel = minute && isOffline ? i18n.t('common.status.offline', { minute }) : minute;
  const label = minuteLabel ?? i18n.t('common.status.live');
  return { kind, label, shortLabel: label };
}

export function getStatusDisplay(match: Match, isOffline: boolean): StatusDisplay {
  switch (match.status) {
    case 'scheduled':
      return {
        kind: 'scheduled',
        label: formatTime(match.kickoffUtc),
        shortLabel: formatTime(match.kickoffUtc),
      };
    case 'postponed':
      return {
        kind: 'postponed',
        label: i18n.t('common.status.postponed'),
        shortLabel: i18n.t('common.status.postponed'),
      };
    case 'halftime':
      return {
        kind: isOffline ? 'frozen' : 'interval',
        label: i18n.t('common.status.halftime'),
        shortLabel: i18n.t('common.status.halftimeShort'),
      };
    case 'live':
      return getLiveDisplay(match, isOffline);
    case 'finished':
      return getFinishedDisplay(match);
  }
}

/** The side that is behind, with the shoot-out as tie-breaker. Undefined when level. */
export function getTrailingSide(match: Match): 'home' | 'away' | undefined {
  const homeLead =
    match.homeScore - match.awayScore || (match.homeShootoutScore ?? 0) - (match.awayShootoutScore ?? 0);
  if (homeLead === 0) return undefined;
  return homeLead < 0 ? 'home' : 'away';
}

/** Whether the feed has every on-ball event of the match, and not only its score and main events. */
export function hasFullCoverage({ competition }: Pick<Match, 'competition'>): boolean {
  return competition.coverageLevel === 'full';
}
