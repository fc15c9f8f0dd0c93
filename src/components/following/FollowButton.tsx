import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/generated';
import { IconButton } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/context/toast';
import { useFollowActions, useIsFollowed } from '@/hooks/useFollowing';

/** The bell in a match's header. A finished match has no alerts left, so it gets a bookmark. */
export function FollowButton({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const isFollowed = useIsFollowed(match.id);
  const { followMatch, unfollowMatch } = useFollowActions();
  const isFinished = match.status === 'finished';
  const icon = isFinished ? 'bookmark' : 'notifications';

  async function followAndConfirm(): Promise<void> {
    if (!(await followMatch(match.id, { hasAlerts: !isFinished }))) return;
    if (!isFinished && (await notifier.getPermission()) === 'denied') {
      const action = { label: t('following.openSettings'), onPress: () => void notifier.openSettings() };
      showToast({ message: t('following.permissionDenied'), action });
    } else {
      showToast({ kind: 'success', message: t('following.followed') });
    }
  }

  return (
    <IconButton
      icon={isFollowed ? icon : `${icon}-outline`}
      tone={isFollowed ? 'primary' : 'text'}
      label={t(isFollowed ? 'following.unfollow' : 'following.follow')}
      onPress={() => void (isFollowed ? unfollowMatch(match.id) : followAndConfirm())}
    />
  );
}
