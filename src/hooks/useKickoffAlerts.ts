import { useEffect, useRef } from 'react';

import type { Match } from '@/api/generated';
import { useServices } from '@/context/ServicesContext';
import { syncKickoffAlerts } from '@/services/kickoffAlerts';

import type { FollowedMatch } from './useFollowing';
import { useNotificationPermission } from './useNotificationPermission';
import { usePreference } from './usePreference';

/** Keeps the system's scheduled alerts in step with the followed matches. Undefined means not loaded. */
export function useKickoffAlerts(
  followedMatches: FollowedMatch[] | undefined,
  matches: Match[] | undefined,
): void {
  const { notifier } = useServices();
  const { permission } = useNotificationPermission();
  const [isEnabled] = usePreference('isKickoffAlertEnabled');
  const [delaySeconds] = usePreference('tvDelaySeconds');
  const lastSyncRef = useRef(Promise.resolve());

  useEffect(() => {
    if (!followedMatches || !permission) return;
    const matchIds = followedMatches
      .filter(({ notifyKickoff }) => notifyKickoff && isEnabled && permission === 'granted')
      .map(({ matchId }) => matchId);
    // One sync at a time, or an earlier one could schedule what a later one has cancelled.
    lastSyncRef.current = lastSyncRef.current
      .then(() => syncKickoffAlerts(notifier, { matchIds, matches: matches ?? [], delaySeconds }))
      .catch((error) => console.warn('Kick-off alerts could not be scheduled', error));
  }, [notifier, followedMatches, matches, permission, isEnabled, delaySeconds]);
}
