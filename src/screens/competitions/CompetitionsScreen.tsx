import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/network/OfflineBanner';
import { TvDelayChip } from '@/components/network/TvDelayChip';
import {
  EmptyState,
  Logo,
  QueryState,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { useCompetitions } from '@/hooks/useCompetitions';
import { useLiveMatches } from '@/hooks/useLiveMatches';
import { useNow } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { CompetitionList } from './CompetitionList';
import { LiveStrip } from './LiveStrip';

export function CompetitionsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const competitionsQuery = useCompetitions();
  const liveMatchesQuery = useLiveMatches();
  const refreshProps = usePullToRefresh(competitionsQuery, liveMatchesQuery);
  return (
    <Screen>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <Logo size={34} />
        <Text variant="caption" tone="secondaryText">
          {format(now, 'EEE d MMM')}
        </Text>
      </View>
      <OfflineBanner
        updatedAt={liveMatchesQuery.dataUpdatedAt || competitionsQuery.dataUpdatedAt}
        style={styles.banner}
      />
      <QueryState query={competitionsQuery} skeleton={<CompetitionsSkeleton />}>
        {(competitions) => (
          <ScreenScrollView
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.content}
          >
            {competitions.length === 0 ? (
              <EmptyState
                icon="trophy-outline"
                title={t('browse.noCompetitions.title')}
                help={t('browse.noCompetitions.help')}
              />
            ) : (
              <>
                <LiveStrip matches={liveMatchesQuery.data} trailing={<TvDelayChip />} />
                <CompetitionList competitions={competitions} liveMatches={liveMatchesQuery.data ?? []} />
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}

function CompetitionsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={20} width={120} />
      <SkeletonBlock height={132} radius={radii.lg} />
      <SkeletonBlock height={12} width={70} />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  content: { paddingTop: spacing.sm },
});
