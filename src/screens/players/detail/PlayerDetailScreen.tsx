import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii } from '@/config/theme';
import { useMatch } from '@/hooks/useMatch';
import type { RootScreenProps } from '@/navigation/types';

import { PlayerDetail } from './PlayerDetail';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={52} width="65%" radius={radii.full} />
    <SkeletonBlock height={160} radius={radii.lg} />
    <SkeletonBlock height={300} radius={radii.lg} />
    <SkeletonBlock height={180} radius={radii.lg} />
  </Skeleton>
);

export function PlayerDetailScreen({ route, navigation }: RootScreenProps<'PlayerDetail'>): ReactElement {
  const { t } = useTranslation();
  const { matchId, playerId } = route.params;
  const query = useMatch(matchId);
  const player = query.data?.playersById.get(playerId);
  if (query.data && player) {
    return (
      <PlayerDetail
        data={query.data}
        player={player}
        updatedAt={query.dataUpdatedAt}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="person-outline"
            title={t('players.detail.notFound.title')}
            help={t('players.detail.notFound.help')}
            action={{
              label: t('players.detail.notFound.action'),
              onPress: () => navigation.popTo('Match', { matchId, screen: 'Players' }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
