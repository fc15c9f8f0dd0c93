import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { formatStat } from '@/utils/formatStat';
import type { TeamColours } from '@/utils/teamColours';

import { Figure, Text } from '../ui';
import { SplitBar } from './SplitBar';

interface StatRowProps {
  /** The statistic's field name, which selects its format. */
  name: string;
  label: string;
  /** Null shows a dash. */
  left: number | null;
  right: number | null;
  leftColours: TeamColours;
  rightColours: TeamColours;
}

/** Value, label, value over a split bar. The higher value sits in a pill of its colour. */
export const StatRow = memo(function StatRow({
  name,
  label,
  left,
  right,
  leftColours,
  rightColours,
}: StatRowProps): ReactElement {
  const { t } = useTranslation();

  const leftText = formatStat(name, left);
  const rightText = formatStat(name, right);
  const isLevel = leftText === rightText || left === null || right === null;
  const isLeftAhead = !isLevel && left > right;
  const isRightAhead = !isLevel && right > left;
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.statRow', { label, left: leftText, right: rightText })}
      style={styles.row}
    >
      <View style={styles.values}>
        <View style={styles.leftValue}>
          <StatValue text={leftText} pillColours={isLeftAhead ? leftColours : undefined} />
        </View>
        <Text variant="caption" align="center" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <View style={styles.rightValue}>
          <StatValue text={rightText} pillColours={isRightAhead ? rightColours : undefined} />
        </View>
      </View>
      <SplitBar
        left={left ?? 0}
        right={right ?? 0}
        leftColour={leftColours.fill}
        rightColour={rightColours.fill}
      />
    </View>
  );
});

function StatValue({ text, pillColours }: { text: string; pillColours?: TeamColours }): ReactElement {
  return (
    <View style={pillColours && [styles.pill, { backgroundColor: pillColours.fill }]}>
      <Figure size={17} colour={pillColours?.onFill}>
        {text}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 5 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  leftValue: { minWidth: 48, alignItems: 'flex-start' },
  rightValue: { minWidth: 48, alignItems: 'flex-end' },
  label: { flex: 1 },
  pill: { minWidth: 30, alignItems: 'center', paddingHorizontal: spacing.sm, borderRadius: radii.full },
});
