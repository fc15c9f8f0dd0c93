import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import { spacing } from '@/config/theme';
import { showToast } from '@/context/toast';

import { CategoryPicker } from './CategoryPicker';
import type { Comparison, ComparisonKind } from './comparison';
import { convertSides } from './subjects';
import type { Subjects } from './useSubjects';

const KINDS = ['team', 'player'] as const;

interface ComparisonControlsProps {
  comparison: Comparison;
  subjects: Subjects;
  onChange: (comparison: Comparison) => void;
}

/** Chooses between teams and players, and the event types. */
export const ComparisonControls = memo(function ComparisonControls({
  comparison,
  subjects,
  onChange,
}: ComparisonControlsProps): ReactElement {
  const { t } = useTranslation();

  const switchKind = (kind: ComparisonKind): void => {
    if (kind === comparison.kind) return;
    const sides = convertSides(subjects.left, subjects.right, kind);
    if (sides) onChange({ ...comparison, ...sides, kind });
    else showToast({ message: t('compare.noLineups') });
  };

  return (
    <View style={styles.row}>
      <SegmentedControl
        segments={KINDS.map((value) => ({ value, label: t(`compare.kinds.${value}`) }))}
        value={comparison.kind}
        onChange={switchKind}
        style={styles.kinds}
      />
      <CategoryPicker
        categories={comparison.categories}
        onChange={(categories) => onChange({ ...comparison, categories })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  kinds: { flex: 1 },
});
