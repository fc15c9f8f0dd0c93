import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useMatch } from '@/hooks/useMatch';
import type { RootScreenProps } from '@/navigation/types';

import { PreMatch } from '../preMatch/PreMatch';
import { HubSkeleton } from './HubSkeleton';
import { MatchHub } from './MatchHub';
import { PostponedMatch } from './PostponedMatch';
import { useGoalHaptic } from './useGoalHaptic';
import { usePeriodReset } from './usePeriodReset';

const NOT_FOUND_STATUS = 404;

export function MatchScreen({ route, navigation }: RootScreenProps<'Match'>): ReactElement {
  const { t } = useTranslation();
  const { matchId } = route.params;
  const query = useMatch(matchId);
  const { data, error } = query;
  useGoalHaptic(data?.match);
  usePeriodReset(matchId);

  if (data?.match.status === 'scheduled') return <PreMatch match={data.match} />;
  if (data?.match.status === 'postponed')
    return <PostponedMatch data={data} updatedAt={query.dataUpdatedAt} />;
  if (data) return <MatchHub key={matchId} data={data} updatedAt={query.dataUpdatedAt} />;

  const isUnknownMatch = isAxiosError(error) && error.response?.status === NOT_FOUND_STATUS;
  return (
    <Screen>
      <ScreenHeader />
      {isUnknownMatch ? (
        <EmptyState
          icon="search-outline"
          title={t('hub.unknown.title')}
          help={t('hub.unknown.help')}
          action={{ label: t('hub.unknown.browse'), onPress: () => navigation.popTo('Main') }}
        />
      ) : (
        <QueryState query={query} skeleton={<HubSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
