import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useMatch, type MatchData } from '@/hooks/useMatch';
import type { RootScreenProps } from '@/navigation/types';
import { hasFullCoverage } from '@/utils/matchStatus';

import { PreMatch } from '../preMatch/PreMatch';
import { HubSkeleton } from './HubSkeleton';
import { MatchHub } from './MatchHub';
import { PostponedMatch } from './PostponedMatch';
import { useGoalHaptic } from './useGoalHaptic';
import { usePeriodReset } from './usePeriodReset';

const NOT_FOUND_STATUS = 404;

export function MatchScreen({ route }: RootScreenProps<'Match'>): ReactElement {
  return <MatchContent key={route.params.matchId} matchId={route.params.matchId} />;
}

function MatchContent({ matchId }: { matchId: string }): ReactElement {
  const query = useMatch(matchId);
  const { data, dataUpdatedAt } = query;
  useGoalHaptic(data?.match);
  usePeriodReset(matchId);
  // Undefined until the match first loads. It then keeps the hub mounted while `data` reloads.
  const [hasChalkboard, setHasChalkboard] = useState<boolean>();
  if (data && hasFullCoverage(data.match) !== hasChalkboard) setHasChalkboard(hasFullCoverage(data.match));

  if (data?.match.status === 'scheduled') return <PreMatch match={data.match} />;
  if (data?.match.status === 'postponed') return <PostponedMatch data={data} updatedAt={dataUpdatedAt} />;

  const fallback = <MatchFallback query={query} />;
  if (hasChalkboard === undefined) return fallback;
  return <MatchHub data={data} hasChalkboard={hasChalkboard} updatedAt={dataUpdatedAt} fallback={fallback} />;
}

/** The loading, offline, error and not-found states. */
function MatchFallback({ query }: { query: UseQueryResult<MatchData> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Match'>['navigation']>();
  const { error } = query;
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
