import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LargeTitle, Screen, SegmentedControl, type Segment } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useFollowedMatches } from '@/hooks/useFollowing';
import { useSavedComparisons } from '@/hooks/useSavedComparisons';

import { SavedComparisonList } from '../compare/saved/SavedComparisonList';
import { CountBadge } from './CountBadge';
import { FollowedMatchList } from './FollowedMatchList';

type SavedTab = 'matches' | 'comparisons';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<SavedTab>('matches');
  const followedCount = useFollowedMatches().data?.length ?? 0;
  const comparisonCount = useSavedComparisons().data?.length ?? 0;

  function buildSegment(tab: SavedTab, count: number): Segment<SavedTab> {
    const label = t(`saved.tabs.${tab}`);
    return {
      value: tab,
      label,
      accessibilityLabel: t('saved.tabLabel', { tab: label, count }),
      trailing: count > 0 && <CountBadge count={count} isSelected={tab === selectedTab} />,
    };
  }

  return (
    <Screen>
      <LargeTitle title={t('saved.title')} />
      <SegmentedControl
        segments={[buildSegment('matches', followedCount), buildSegment('comparisons', comparisonCount)]}
        value={selectedTab}
        onChange={setSelectedTab}
        style={styles.tabs}
      />
      {selectedTab === 'matches' ? <FollowedMatchList /> : <SavedComparisonList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: spacing.md, marginTop: spacing.ms } });
