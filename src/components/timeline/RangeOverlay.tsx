import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/context/ThemeContext';
import { findRangePreset, type MinuteRange } from '@/stats';

import { getRangeBounds } from './timeScale';
import type { ChartModel } from './useChartModel';

const EDGE_WIDTH = 1.5;

/** Tints the selected minutes and fades the rest. The full match is left as it is. */
export function RangeOverlay({
  model,
  range,
}: {
  model: ChartModel;
  range: MinuteRange;
}): ReactElement | null {
  const styles = useStyles();
  const { timeScale, layout } = model;
  if (findRangePreset(range, timeScale.lastMinute) === 'fullMatch') return null;
  const { left, right } = getRangeBounds(timeScale, range);
  return (
    <View style={[styles.overlay, { height: layout.axisY }]}>
      <View style={[styles.scrim, { width: left }]} />
      <View style={{ width: right - left }}>
        <View style={styles.tint} />
        <View style={styles.edges} />
      </View>
      <View style={[styles.scrim, styles.rest]} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  overlay: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  scrim: { opacity: 0.6, backgroundColor: colours.surface },
  rest: { flex: 1 },
  tint: { flex: 1, opacity: 0.06, backgroundColor: colours.primary },
  edges: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -EDGE_WIDTH / 2,
    right: -EDGE_WIDTH / 2,
    borderLeftWidth: EDGE_WIDTH,
    borderRightWidth: EDGE_WIDTH,
    borderColor: colours.primary,
  },
}));
