import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventMarks, getDepthMetres, Pitch, PitchFrame } from '@/components/pitch';
import { Text } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { getGoalDistanceMetres, type BuildUp } from '@/stats';

const MIN_DEPTH_METRES = 34;
const MARK_SCALE = 0.7;

/** A goal without a chain: the shot, and why nothing led up to it. */
export function ShotAlone({ buildUp: { kind, shot } }: { buildUp: BuildUp }): ReactElement {
  const { t } = useTranslation();
  const textKey = `buildUps.shotAlone.${kind === 'move' ? 'looseBall' : kind}` as const;
  const metres = Math.max(Math.round(getGoalDistanceMetres(shot)), 1);
  return (
    <View style={styles.row}>
      <View style={styles.pitch}>
        <PitchFrame
          view="attackingEnd"
          depthMetres={getDepthMetres([shot], MIN_DEPTH_METRES)}
          markScale={MARK_SCALE}
        >
          {(projection) => (
            <Pitch projection={projection}>
              <EventMarks events={[shot]} projection={projection} />
            </Pitch>
          )}
        </PitchFrame>
      </View>
      <View style={styles.labels}>
        <Text variant="captionStrong">{t(`${textKey}.title`, { metres })}</Text>
        <Text variant="caption" tone="secondaryText">
          {t(`${textKey}.help`, { metres })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms, paddingTop: 0 },
  pitch: { width: '42%', borderRadius: radii.sm, overflow: 'hidden' },
  labels: { flex: 1, gap: 2 },
});
