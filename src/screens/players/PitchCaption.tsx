import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttackLabel, type PitchView } from '@/components/pitch';
import { Text } from '@/components/ui';
import { spacing } from '@/config/theme';

/** The line under a pitch: how to read it, and the direction of attack. */
export function PitchCaption({ text, view }: { text: string; view: PitchView }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="small" tone="secondaryText" style={styles.text}>
        {text}
      </Text>
      <AttackLabel view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
