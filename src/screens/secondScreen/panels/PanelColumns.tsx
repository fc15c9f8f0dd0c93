import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../layout';

interface PanelColumnsProps {
  main: ReactNode;
  side: ReactNode;
  /** The share of the room that `main` takes, from 0 to 1. */
  mainShare?: number;
}

/** Two parts side by side in landscape, and stacked in portrait. */
export function PanelColumns({ main, side, mainShare = 0.7 }: PanelColumnsProps): ReactElement {
  const { scale, isPortrait } = useLayout();
  const share = isPortrait ? mainShare - 0.12 : mainShare;
  const gap = 20 * scale;
  return (
    <View style={[styles.fill, !isPortrait && styles.row, { gap }]}>
      <View style={{ flex: share, gap }}>{main}</View>
      <View style={{ flex: 1 - share, gap }}>{side}</View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
