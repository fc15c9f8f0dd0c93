import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttackLabel, getShotRadius, type PitchProjection } from '@/components/pitch';
import { Text } from '@/components/ui';
import { pitchColours, radii, spacing } from '@/config/theme';

const SAMPLE_EXPECTED_GOALS = [0.02, 0.1, 0.3];

/** Explains disc sizes and the direction of attack, along the bottom of the attacking end. */
export const ShotKey = memo(function ShotKey({ projection }: { projection: PitchProjection }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.key, { marginHorizontal: 20 * projection.markScale }]}>
      <View style={styles.samples}>
        <Text variant="smallStrong" colour={pitchColours.label}>
          {t('chalkboard.expectedGoals')}
        </Text>
        {SAMPLE_EXPECTED_GOALS.map((expectedGoals) => {
          const diameter = 2 * getShotRadius(expectedGoals, projection);
          return <View key={expectedGoals} style={[styles.disc, { width: diameter, height: diameter }]} />;
        })}
      </View>
      <AttackLabel view="attackingEnd" colour={pitchColours.label} />
    </View>
  );
});

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  samples: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  disc: { borderRadius: radii.full, borderWidth: 1, borderColor: pitchColours.label },
});
