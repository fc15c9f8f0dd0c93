import type { Match } from '@/api/generated';
import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/joinDetails';

import type { Notifier, ScheduledAlert } from './notifier';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_ALERT_COUNT = 60;

export interface KickoffAlertPlan {
  /** The matches whose kick-off alert is switched on. */
  matchIds: string[];
  /** What is known of those matches. The alert of a match that is missing here is left as it is. */
  matches: Match[];
  delaySeconds: number;
}

function buildKickoffAlert(match: Match, delaySeconds: number): ScheduledAlert {
  const fixture = i18n.t('common.fixture', { home: match.homeTeam.name, away: match.awayTeam.name });
  return {
    id: `kickoff:${match.id}`,
    kind: 'kickoff',
    matchId: match.id,
    title: i18n.t('following.kickoffAlert', { fixture }),
    body: joinDetails([match.competition.name, match.venue]),
    deliverAt: Date.parse(match.kickoffUtc) + delaySeconds * 1000,
  };
}

/** Schedules, moves and cancels alerts until the system holds exactly those of the plan. */
export async function syncKickoffAlerts(
  notifier: Notifier,
  { matchIds, matches, delaySeconds }: KickoffAlertPlan,
): Promise<void> {
  const scheduledAlerts = await notifier.listScheduled();
  const isScheduled = (alert: ScheduledAlert): boolean =>
    scheduledAlerts.some(({ id, deliverAt }) => id === alert.id && deliverAt === alert.deliverAt);

  // Android's alarms can be late, so an alert that is due but not yet delivered stays, even in play.
  const expectedAlerts = matches
    .filter((match) => matchIds.includes(match.id) && ['scheduled', 'live'].includes(match.status))
    .map((match) => ({ match, alert: buildKickoffAlert(match, delaySeconds) }))
    .filter(({ match, alert }) =>
      alert.deliverAt > Date.now() ? match.status === 'scheduled' : isScheduled(alert),
    )
    .map(({ alert }) => alert)
    .sort((a, b) => a.deliverAt - b.deliverAt)
    .slice(0, MAX_SCHEDULED_ALERT_COUNT);

  for (const { id, matchId } of scheduledAlerts) {
    const isUnknown = matchIds.includes(matchId) && !matches.some((match) => match.id === matchId);
    if (!isUnknown && !expectedAlerts.some((alert) => alert.id === id)) await notifier.cancel(id);
  }
  for (const alert of expectedAlerts) {
    if (!isScheduled(alert)) await notifier.schedule(alert);
  }
}
