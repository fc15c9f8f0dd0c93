import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MinutePill } from '@/components/match/MinutePill';
import { Figure, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface TeamEventRowProps {
  isHome: boolean;
  pillLabel: string;
  icon: ReactNode;
  title: string;
  detail: string;
  /** The score after a goal, shown across the axis from its scorer. */
  score?: string;
}

/** A row around a central line of pills: the home team's on the left, and the away team's on the right. */
export function TeamEventRow({
  isHome,
  pillLabel,
  icon,
  title,
  detail,
  score,
}: TeamEventRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isEmphasised = score !== undefined;
  const align = isHome ? 'right' : 'left';
  return (
    <View style={[styles.row, isHome && styles.reversed]}>
      <View style={[styles.side, !isHome && styles.reversed]}>
        {isEmphasised && <Figure size={19}>{score}</Figure>}
      </View>
      <View style={[styles.axis, isNarrow && styles.narrowAxis]}>
        <View style={styles.line} />
        <MinutePill label={pillLabel} isSelected={isEmphasised} />
        <View style={styles.line} />
      </View>
      <View style={[styles.side, isNarrow && styles.narrowSide, isHome && styles.reversed]}>
        {icon}
        <View style={styles.labels}>
          <Text variant={isEmphasised ? 'captionStrong' : 'captionMedium'} align={align} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="secondaryText" align={align} numberOfLines={2}>
            {detail}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  row: { minHeight: MIN_TOUCH_SIZE + 2, flexDirection: 'row', paddingHorizontal: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  axis: { minWidth: 56, alignItems: 'center' },
  narrowSide: { gap: spacing.xs },
  narrowAxis: { minWidth: 46 },
  line: { flex: 1, width: 2, backgroundColor: colours.muted },
  labels: { flex: 1 },
}));
