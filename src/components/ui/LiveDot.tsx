import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

import { Pulse } from './Pulse';

export function LiveDot({ size = 12 }: { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Pulse style={StyleSheet.absoluteFill}>
        <View style={[styles.disc, styles.halo]} />
      </Pulse>
      <View style={[styles.disc, { width: size / 2, height: size / 2 }]} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.full, backgroundColor: colours.primary },
  halo: { flex: 1, opacity: 0.3 },
}));
