import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/generated';
import { Card, Icon, SwitchRow } from '@/components/ui';
import { useFollowActions, useFollowedMatches } from '@/hooks/useFollowing';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePreference } from '@/hooks/usePreference';

import { PermissionRow } from './PermissionRow';

/** The Follow switch of a match that has not started. */
export function FollowCard({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const followedMatch = useFollowedMatches().data?.find(({ matchId }) => matchId === match.id);
  const { followMatch, unfollowMatch } = useFollowActions();
  const { permission } = useNotificationPermission();
  const [isKickoffAlertEnabled] = usePreference('isKickoffAlertEnabled');
  const isFollowed = followedMatch !== undefined;
  const isDenied = isFollowed && permission === 'denied';
  const hasKickoffAlert = isKickoffAlertEnabled && !isDenied && followedMatch?.notifyKickoff !== false;

  return (
    <Card isDivided>
      <SwitchRow
        title={t('following.follow')}
        subtitle={t(hasKickoffAlert ? 'following.kickoffHelp' : 'following.savedHelp')}
        leading={
          <Icon
            name={isFollowed ? 'notifications' : 'notifications-outline'}
            size={22}
            tone={isFollowed ? 'primary' : 'secondaryText'}
          />
        }
        isOn={isFollowed}
        onChange={(isOn) => void (isOn ? followMatch(match.id) : unfollowMatch(match.id))}
      />
      {isDenied && <PermissionRow />}
    </Card>
  );
}
