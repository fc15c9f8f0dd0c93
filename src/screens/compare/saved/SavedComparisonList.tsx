import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryState, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useSavedComparisons, type SavedComparison } from '@/hooks/useSavedComparisons';

import { SavedComparisonCard } from './SavedComparisonCard';
import { SavedComparisonMenu } from './SavedComparisonMenu';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={190} radius={radii.lg} />
    <SkeletonBlock height={190} radius={radii.lg} />
  </Skeleton>
);

export function SavedComparisonList(): ReactElement {
  const { t } = useTranslation();
  const query = useSavedComparisons();
  const columnCount = useIsWide() ? 2 : 1;
  const [menuComparison, setMenuComparison] = useState<SavedComparison>();
  return (
    <>
      <QueryState query={query} skeleton={SKELETON}>
        {(comparisons) =>
          comparisons.length === 0 ? (
            <EmptyState
              icon="git-compare-outline"
              title={t('compare.empty.title')}
              help={t('compare.empty.help')}
            />
          ) : (
            <FlashList
              data={comparisons}
              keyExtractor={(saved) => saved.id}
              numColumns={columnCount}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <View style={styles.cell}>
                  <SavedComparisonCard saved={item} onOpenMenu={() => setMenuComparison(item)} />
                </View>
              )}
            />
          )
        }
      </QueryState>
      {menuComparison && (
        <SavedComparisonMenu saved={menuComparison} onClose={() => setMenuComparison(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.ms, paddingTop: spacing.xs, paddingBottom: spacing.ms },
  cell: { padding: spacing.xs },
});
