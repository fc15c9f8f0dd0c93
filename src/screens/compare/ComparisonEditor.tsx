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
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import type { Period } from '@/context/period';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import type { Comparison, SideName } from './comparison';
import { ComparisonActions } from './ComparisonActions';
import { ComparisonControls } from './ComparisonControls';
import { groupStats } from './comparisonStats';
import { SidePicker } from './picker/SidePicker';
import { SideCard } from './SideCard';
import { StatsCard } from './StatsCard';
import { getLastMinute, useSubjects, type Subjects } from './useSubjects';

const SIDE_NAMES = ['left', 'right'] as const;

interface ComparisonEditorProps {
  /** What Reset returns to. */
  initialComparison: Comparison;
  /** An earlier edit of `initialComparison` to resume. */
  draftComparison?: Comparison;
  /** The side whose picker is open at first. */
  initialPickerSide?: SideName;
  /** The match whose hub is open, if any. */
  hubMatchId?: string;
  onComparisonChange?: (comparison: Comparison) => void;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

/** The body of Compare, shared by the hub's tab and a reopened saved comparison. */
export function ComparisonEditor({
  initialComparison,
  draftComparison,
  initialPickerSide,
  hubMatchId,
  onComparisonChange,
  period,
  onPeriodChange,
}: ComparisonEditorProps): ReactElement {
  const { t } = useTranslation();
  const [comparison, setComparison] = useState(draftComparison ?? initialComparison);
  const changeComparison = useLatestCallback((newComparison: Comparison) => {
    setComparison(newComparison);
    onComparisonChange?.(newComparison);
  });
  const [pickerSide, setPickerSide] = useState(initialPickerSide);
  const query = useSubjects(comparison);
  const { kind, categories } = comparison;
  const { range } = period;
  const stats = useMemo(() => groupStats(kind, categories), [kind, categories]);
  // The long card below the fold may lag behind a drag.
  const deferredRange = useDeferredValue(range);
  const getRange = useLatestCallback(() => range);
  const isOneMatch = comparison.left.matchId === comparison.right.matchId;

  const renderBoards = (subjects: Subjects): ReactElement => (
    <>
      <ComparisonControls comparison={comparison} subjects={subjects} onChange={changeComparison} />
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
      <ComparisonActions comparison={comparison} subjects={subjects} getRange={getRange} />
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
          onPress={() => changeComparison(initialComparison)}
          style={styles.reset}
        />
      )}
      {pickerSide && (
        <SidePicker
          kind={kind}
          selectedSide={comparison[pickerSide]}
          firstMatchId={hubMatchId ?? comparison[pickerSide].matchId}
          onSelect={(side) => {
            changeComparison({ ...comparison, [pickerSide]: side });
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
  reset: { alignSelf: 'center', marginBottom: spacing.xxl },
});
