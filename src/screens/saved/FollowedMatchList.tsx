import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { PermissionRow } from '@/components/following/PermissionRow';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { TvDelayChip } from '@/components/network/TvDelayChip';
import { Card, EmptyState, QueryState, SectionHeading, Skeleton, SkeletonRows } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useFollowedMatches, type FollowedMatch } from '@/hooks/useFollowing';
import { useIsWide } from '@/hooks/useIsWide';
import { useMatches } from '@/hooks/useMatches';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { buildFollowedItems, type FollowedItem } from './followedItems';
import { FollowedMatchCard } from './FollowedMatchCard';

const SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={2} />
    <SkeletonRows rowCount={2} />
  </Skeleton>
);

export function FollowedMatchList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browseMatches = (): void => navigation.navigate('Main', { screen: 'Matches' });
  return (
    <QueryState query={useFollowedMatches()} skeleton={SKELETON}>
      {(followedMatches) =>
        followedMatches.length > 0 ? (
          <FollowedSections followedMatches={followedMatches} />
        ) : (
          <EmptyState
            icon="notifications-outline"
            title={t('saved.matches.empty.title')}
            help={t('saved.matches.empty.help')}
            action={{ label: t('saved.matches.empty.action'), onPress: browseMatches }}
          />
        )
      }
    </QueryState>
  );
}

function FollowedSections({ followedMatches }: { followedMatches: FollowedMatch[] }): ReactElement {
  const { t } = useTranslation();
  const matchesQuery = useMatches(followedMatches.map(({ matchId }) => matchId));
  const refreshProps = usePullToRefresh(matchesQuery);
  const { permission } = useNotificationPermission();
  const columnCount = useIsWide() ? 2 : 1;
  // Offline, a match that was never stored still gets a card, so that it can be unfollowed.
  const data = matchesQuery.data ?? (matchesQuery.isPaused ? [] : undefined);

  // A match that was followed a moment ago is still loading, not missing.
  const isLoadingNewMatch = matchesQuery.isPlaceholderData && !matchesQuery.isPaused;
  const listedMatches = isLoadingNewMatch
    ? followedMatches.filter(({ matchId }) => data?.some(({ id }) => id === matchId))
    : followedMatches;

  const renderItem = ({ item }: { item: FollowedItem }): ReactElement => (
    <View style={styles.cell}>
      {item.kind === 'heading' ? (
        <SectionHeading
          title={t(`saved.matches.sections.${item.section}`)}
          trailing={item.section === 'live' && <TvDelayChip />}
        />
      ) : (
        <FollowedMatchCard followedMatch={item.followedMatch} match={item.match} />
      )}
    </View>
  );

  return (
    <>
      <OfflineBanner updatedAt={matchesQuery.dataUpdatedAt} style={styles.notice} />
      <QueryState query={{ ...matchesQuery, data }} skeleton={SKELETON}>
        {(matches) => (
          <FlashList
            data={buildFollowedItems(listedMatches, matches)}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.kind}
            numColumns={columnCount}
            overrideItemLayout={(layout, item) =>
              void (layout.span = item.kind === 'heading' ? columnCount : 1)
            }
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              permission === 'denied' ? (
                <Card style={styles.permission}>
                  <PermissionRow />
                </Card>
              ) : null
            }
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  list: { paddingHorizontal: spacing.ms, paddingTop: spacing.xs, paddingBottom: spacing.ms },
  cell: { padding: spacing.xs },
  permission: { margin: spacing.xs },
});
