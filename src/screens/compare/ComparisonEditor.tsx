import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PeriodBar } from '@/components/timeline/PeriodBar';
import {
  Button,
  Columns,
  QueryState,
  ScreenScrollView,
  SectionHeading,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import type { Period } from '@/context/period';
import { showToast } from '@/context/toast';

import { CategoryPicker } from './CategoryPicker';
import type { Comparison, ComparisonKind, SideName } from './comparison';
import { ComparisonActions } from './ComparisonActions';
import { groupStats } from './comparisonStats';
import { SidePicker } from './picker/SidePicker';
import { SideCard } from './SideCard';
import { StatsCard } from './StatsCard';
import { convertSides } from './subjects';
import { getLastMinute, useSubjects, type Subjects } from './useSubjects';

const KINDS = ['team', 'player'] as const;
const SIDE_NAMES = ['left', 'right'] as const;

interface ComparisonEditorProps {
  initialComparison: Comparison;
  /** The side whose picker is open at first. */
  initialPickerSide?: SideName;
  /** The match whose hub is open, if any. */
  hubMatchId?: string;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

/** The body of Compare, shared by the hub's tab and a reopened saved comparison. */
export function ComparisonEditor({
  initialComparison,
  initialPickerSide,
  hubMatchId,
  period,
  onPeriodChange,
}: ComparisonEditorProps): ReactElement {
  const { t } = useTranslation();
  const [comparison, setComparison] = useState(initialComparison);
  const [pickerSide, setPickerSide] = useState(initialPickerSide);
  const query = useSubjects(comparison);
  const { kind, categories } = comparison;
  const { range } = period;
  const stats = useMemo(() => groupStats(kind, categories), [kind, categories]);
  // The long card below the fold may lag behind a drag.
  const deferredRange = useDeferredValue(range);
  const isOneMatch = comparison.left.matchId === comparison.right.matchId;

  const switchKind = ({ left, right }: Subjects, newKind: ComparisonKind): void => {
    if (newKind === kind) return;
    const sides = convertSides(left, right, newKind);
    if (sides) setComparison({ ...comparison, ...sides, kind: newKind });
    else showToast({ message: t('compare.noLineups') });
  };

  const renderBoards = (subjects: Subjects): ReactElement => (
    <>
      <View style={styles.row}>
        <SegmentedControl
          segments={KINDS.map((value) => ({ value, label: t(`compare.kinds.${value}`) }))}
          value={kind}
          onChange={(newKind) => switchKind(subjects, newKind)}
          style={styles.kinds}
        />
        <CategoryPicker
          categories={categories}
          onChange={(selected) => setComparison({ ...comparison, categories: selected })}
        />
      </View>
      <View style={styles.row}>
        {SIDE_NAMES.map((side) => (
          <SideCard
            key={side}
            subject={subjects[side]}
            categories={categories}
            range={range}
            hubMatchId={hubMatchId}
            onChoose={() => setPickerSide(side)}
          />
        ))}
      </View>
    </>
  );

  const renderStats = (subjects: Subjects): ReactElement => (
    <>
      <StatsCard subjects={subjects} stats={stats.main} range={range} />
      <ComparisonActions comparison={comparison} subjects={subjects} range={range} />
      {stats.other.length > 0 && (
        <>
          <SectionHeading title={t('compare.otherStats')} />
          <StatsCard subjects={subjects} stats={stats.other} range={deferredRange} />
        </>
      )}
    </>
  );

  return (
    <>
      <QueryState query={query} skeleton={<ComparisonSkeleton />}>
        {(subjects) => (
          <>
            <ScreenScrollView>
              <Columns left={renderBoards(subjects)} right={renderStats(subjects)} />
            </ScreenScrollView>
            <PeriodBar
              period={period}
              onChange={onPeriodChange}
              lastMinute={getLastMinute(subjects)}
              data={isOneMatch ? subjects.left.data : undefined}
            />
          </>
        )}
      </QueryState>
      {!query.data && (query.isError || query.isPaused) && comparison !== initialComparison && (
        <Button
          variant="secondary"
          label={t('compare.reset')}
          onPress={() => setComparison(initialComparison)}
          style={styles.reset}
        />
      )}
      {pickerSide && (
        <SidePicker
          kind={kind}
          selectedSide={comparison[pickerSide]}
          firstMatchId={hubMatchId ?? comparison[pickerSide].matchId}
          onSelect={(side) => {
            setComparison({ ...comparison, [pickerSide]: side });
            setPickerSide(undefined);
          }}
          onClose={() => setPickerSide(undefined)}
        />
      )}
    </>
  );
}

export function ComparisonSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={40} radius={radii.md} />
      <View style={styles.row}>
        <SkeletonBlock height={300} width="49%" radius={radii.lg} />
        <SkeletonBlock height={300} width="49%" radius={radii.lg} />
      </View>
      <SkeletonBlock height={170} radius={radii.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  kinds: { flex: 1 },
  reset: { alignSelf: 'center', marginBottom: spacing.xxl },
});
