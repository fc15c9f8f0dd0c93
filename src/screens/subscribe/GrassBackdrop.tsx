import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, useTheme } from '@/context/ThemeContext';
import { applyOpacity } from '@/utils/teamColours';

const STRIPE_COUNT = 13;

/** Mown stripes that fade into the top of the screen. */
export function GrassBackdrop(): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colours;
  return (
    <View style={styles.backdrop}>
      {Array.from({ length: STRIPE_COUNT }, (_, index) => (
        <View key={index} style={[styles.stripe, index % 2 === 1 && styles.dimStripe]} />
      ))}
      <LinearGradient colors={[applyOpacity(background, 0.1), background]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 300, flexDirection: 'row' },
  stripe: { flex: 1, backgroundColor: colours.primarySoft },
  dimStripe: { opacity: 0.8 },
}));
