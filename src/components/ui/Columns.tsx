import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useIsWide } from '@/hooks/useIsWide';

/** Two columns on a wide screen; otherwise `left` above `right`. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const isWide = useIsWide();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stack: { gap: spacing.sm },
  column: { flex: 1 },
});
