import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

import { Card } from '../ui';

/** A one-row card tinted with the primary colour, for anything about the subscription. */
export function AccentCard({ children }: { children: ReactNode }): ReactElement {
  const { colours } = useTheme();
  return (
    <Card>
      <LinearGradient
        colors={[colours.primarySoft, colours.surface]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.row}
      >
        {children}
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
});
