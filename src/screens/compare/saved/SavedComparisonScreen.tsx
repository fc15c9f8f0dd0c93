import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccessGate } from '@/components/access/AccessGate';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { Period } from '@/context/period';
import { useSavedComparisons, type SavedComparison } from '@/hooks/useSavedComparisons';
import type { RootScreenProps } from '@/navigation/types';

import { fromSavedSelection } from '../comparison';
import { ComparisonEditor, ComparisonSkeleton } from '../ComparisonEditor';
import { useSubjects } from '../useSubjects';

export function SavedComparisonScreen({ route }: RootScreenProps<'SavedComparison'>): ReactElement {
  const { t } = useTranslation();
  const query = useSavedComparisons();
  const saved = query.data?.find(({ id }) => id === route.params.comparisonId);
  return (
    <Screen>
      <ScreenHeader title={saved?.name} />
      <QueryState query={query} skeleton={<ComparisonSkeleton />}>
        {() =>
          saved ? (
            <AccessGate feature="compare">
              <SavedComparisonEditor key={saved.id} saved={saved} />
            </AccessGate>
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title={t('compare.missing.title')}
              help={t('compare.missing.help')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function SavedComparisonEditor({ saved }: { saved: SavedComparison }): ReactElement {
  const [{ comparison, range }] = useState(() => fromSavedSelection(saved));
  const [period, setPeriod] = useState<Period>({ range, isComparingHalves: false });
  const { dataUpdatedAt } = useSubjects(comparison, { isLive: false });
  return (
    <>
      <OfflineBanner updatedAt={dataUpdatedAt} style={styles.banner} />
      <ComparisonEditor initialComparison={comparison} period={period} onPeriodChange={setPeriod} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md } });
