import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import type { Match } from '@/api/generated';
import { FollowCard } from '@/components/following/FollowCard';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { Columns, QueryState, Screen, ScreenScrollView, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii } from '@/config/theme';
import { usePreMatch } from '@/hooks/usePreMatch';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { FactCards } from './FactCards';
import { FormCard } from './FormCard';
import { HeadToHeadCard } from './HeadToHeadCard';
import { PreMatchHeader } from './PreMatchHeader';

export function PreMatch({ match }: { match: Match }): ReactElement {
  const query = usePreMatch(match.id);
  const refreshProps = usePullToRefresh(query);
  return (
    <Screen>
      <PreMatchHeader match={match} />
      <ScreenScrollView hasBottomInset refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner updatedAt={query.dataUpdatedAt} />
        <FollowCard match={match} />
        <QueryState query={query} skeleton={<PreMatchSkeleton />}>
          {({ homeForm, awayForm, headToHead, facts }) => (
            <Columns
              left={
                <>
                  <FormCard match={match} homeForm={homeForm} awayForm={awayForm} />
                  <HeadToHeadCard match={match} headToHead={headToHead} />
                </>
              }
              right={<FactCards match={match} facts={facts} />}
            />
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });

function PreMatchSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={160} radius={radii.lg} />
      <SkeletonBlock height={118} radius={radii.lg} />
      <SkeletonBlock height={130} radius={radii.lg} />
    </Skeleton>
  );
}
