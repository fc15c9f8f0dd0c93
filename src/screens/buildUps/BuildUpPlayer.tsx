import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BuildUpBoard,
  describeBuildUpStep,
  getBuildUpView,
  listBuildUpSteps,
  PitchFrame,
} from '@/components/pitch';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { darkTheme, MIN_TOUCH_SIZE, radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsWide } from '@/hooks/useIsWide';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import type { BuildUp } from '@/stats';

import { usePlayback } from './usePlayback';

/** A tablet's card is wide, so an upright board would soon push the controls off the screen. */
const WIDE_MAX_DEPTH_METRES = 56;
const WIDE_MARK_SCALE = 1.15;

interface BuildUpPlayerProps {
  data: MatchData;
  buildUp: BuildUp;
  isPlaying: boolean;
  onPlay: () => void;
  onPause: () => void;
}

/** The animated board of a build-up, with its caption and its play and step controls. */
export function BuildUpPlayer({
  data,
  buildUp,
  isPlaying,
  onPlay,
  onPause,
}: BuildUpPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playersById } = data;
  const colours = useMatchColours(data.match, darkTheme);
  const pitchOptions = useIsWide()
    ? { ...getBuildUpView(buildUp, WIDE_MAX_DEPTH_METRES), markScale: WIDE_MARK_SCALE }
    : getBuildUpView(buildUp);
  const steps = listBuildUpSteps(buildUp);
  const { playedSteps, stepIndex, showStep } = usePlayback({
    stepCount: steps.length,
    isPlaying,
    onEnd: onPause,
  });
  const caption = describeBuildUpStep(steps[stepIndex] ?? buildUp.shot, playersById);
  useAnnouncement(caption, { isSilentOnMount: true });
  const stepBy = (offset: number): void => {
    onPause();
    showStep((stepIndex + offset + steps.length) % steps.length);
  };

  return (
    <>
      <PitchFrame {...pitchOptions}>
        {(projection) => (
          <BuildUpBoard
            buildUp={buildUp}
            playersById={playersById}
            colours={colours}
            projection={projection}
            playedSteps={playedSteps}
          />
        )}
      </PitchFrame>
      <View style={styles.controls}>
        <Touchable
          label={t(isPlaying ? 'buildUps.pause' : 'buildUps.play')}
          onPress={isPlaying ? onPause : onPlay}
          style={styles.play}
        >
          <View style={!isPlaying && styles.playGlyph}>
            <Icon name={isPlaying ? 'pause' : 'play'} size={22} tone="onPrimary" />
          </View>
        </Touchable>
        <View style={styles.status}>
          <Text variant="captionStrong" numberOfLines={2} style={styles.caption}>
            {caption}
          </Text>
          <View style={styles.progress}>
            {steps.map(({ id }, index) => (
              <View key={id} style={[styles.segment, index <= stepIndex && styles.playedSegment]} />
            ))}
          </View>
          <Text variant="small" tone="secondaryText">
            {t('buildUps.stepNumber', { number: stepIndex + 1, total: steps.length })}
          </Text>
        </View>
        <View style={styles.stepButtons}>
          <IconButton
            icon="play-skip-back"
            size={16}
            isFilled
            label={t('buildUps.previousStep')}
            onPress={() => stepBy(-1)}
          />
          <IconButton
            icon="play-skip-forward"
            size={16}
            isFilled
            label={t('buildUps.nextStep')}
            onPress={() => stepBy(1)}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colours }) => ({
  controls: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingLeft: spacing.ms,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  play: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colours.primary,
  },
  playGlyph: { marginLeft: 3 },
  status: { flex: 1, gap: spacing.xs },
  caption: { marginBottom: 1 },
  progress: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colours.muted },
  playedSegment: { backgroundColor: colours.primary },
  stepButtons: { flexDirection: 'row', marginLeft: -spacing.xs },
}));
