import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/generated';
import { FollowButton } from '@/components/following/FollowButton';
import { IconButton } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

export function MatchActions({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked, requireAccess } = useAccess('secondScreen');
  return (
    <>
      <FollowButton match={match} />
      <IconButton
        icon="tv-outline"
        label={t('hub.secondScreen')}
        isLocked={!isUnlocked}
        onPress={() => requireAccess(() => navigation.navigate('SecondScreen', { matchId: match.id }))}
      />
    </>
  );
}
