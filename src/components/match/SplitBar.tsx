import { type ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

interface SplitBarProps {
  left: number;
  right: number;
  leftColour: string;
  rightColour: string;
  height?: number;
}

/** Two bars in proportion to their values, the shorter one dimmed. Negative values count as zero. */
export function SplitBar({ left, right, leftColour, rightColour, height = 4 }: SplitBarProps): ReactElement {
  const styles = useStyles();
  const total = Math.max(left, 0) + Math.max(right, 0);
  if (total === 0) return <View style={[styles.bar, styles.emptyBar, { height }]} />;
  const leftShare = Math.max(left, 0) / total;
  return (
    <View style={[styles.bars, { height }]}>
      <View
        style={[styles.bar, left < right && styles.dim, { flex: leftShare, backgroundColor: leftColour }]}
      />
      <View
        style={[
          styles.bar,
          right < left && styles.dim,
          { flex: 1 - leftShare, backgroundColor: rightColour },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  bars: { flexDirection: 'row', gap: 3 },
  bar: { borderRadius: radii.full },
  emptyBar: { backgroundColor: colours.muted },
  dim: { opacity: 0.45 },
}));
