import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';

import { Icon, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/config/theme';
import { createStyles, useTheme } from '@/context/ThemeContext';

import { useLayout } from './layout';
import { ScaledFigure, ScaledText } from './ScaledText';
import { PANEL_SECONDS, PANELS, type PanelCycle } from './usePanelCycle';

/** Four redraws a second look smooth from a sofa, and spare the battery. */
const RING_UPDATE_SECONDS = 0.25;

/** Play and pause, the panel dots, and the countdown to the next panel, which drives the cycle. */
export function CycleBar({ cycle, isSuspended }: { cycle: PanelCycle; isSuspended: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useTheme();
  const { scale, isPortrait } = useLayout();
  const isPlaying = cycle.state === 'playing';
  const ringSize = Math.max(64 * scale, MIN_TOUCH_SIZE);
  const dotSize = Math.max(15 * scale, 8);
  const controlTone = isPlaying ? 'secondaryText' : 'onPrimary';
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Touchable
          label={t(isPlaying ? 'secondScreen.pause' : 'secondScreen.play')}
          onPress={cycle.togglePlayback}
          style={[
            styles.control,
            { height: ringSize },
            !isPlaying && [styles.play, { paddingHorizontal: 32 * scale }],
          ]}
        >
          <Icon
            name={isPlaying ? 'pause-circle-outline' : 'play'}
            size={Math.max(26 * scale, 18)}
            tone={controlTone}
          />
          <ScaledText
            size={isPlaying ? 21 : 28}
            variant={isPlaying ? 'body' : 'heading'}
            tone={controlTone}
            style={styles.shrink}
          >
            {t(
              isPlaying
                ? isPortrait
                  ? 'secondScreen.pause'
                  : 'secondScreen.tapToPause'
                : 'secondScreen.play',
            )}
          </ScaledText>
        </Touchable>
      </View>
      <View role="tablist" style={styles.row}>
        {PANELS.map((panel) => (
          <Touchable
            key={panel}
            role="tab"
            label={t(`secondScreen.panels.${panel}`)}
            aria-selected={panel === cycle.panel}
            onPress={() => cycle.showPanel(panel)}
            style={[styles.dotTarget, { paddingHorizontal: dotSize * 0.8 }]}
          >
            <View
              style={[
                styles.dot,
                { width: dotSize * (panel === cycle.panel ? 3 : 1), height: dotSize },
                panel === cycle.panel && styles.play,
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View style={[styles.side, styles.next]}>
        {!isPortrait && (
          <ScaledText size={21} variant="body" tone="secondaryText" style={styles.shrink}>
            {t(cycle.state === 'paused' ? 'secondScreen.pausedNext' : 'secondScreen.next')}{' '}
            <ScaledText size={21} variant="bodyStrong">
              {t(`secondScreen.panels.${cycle.nextPanel}`)}
            </ScaledText>
          </ScaledText>
        )}
        <CountdownCircleTimer
          key={cycle.panel}
          isPlaying={isPlaying && !isSuspended}
          duration={PANEL_SECONDS}
          updateInterval={RING_UPDATE_SECONDS}
          onComplete={() => cycle.movePanel(1)}
          size={ringSize}
          strokeWidth={ringSize / 12}
          rotation="counterclockwise"
          colors={(isPlaying ? colours.primary : colours.secondaryText) as ColorFormat}
          trailColor={colours.muted as ColorFormat}
        >
          {({ remainingTime }) => (
            <ScaledFigure role="timer" size={(ringSize / scale) * 0.44}>
              {remainingTime}
            </ScaledFigure>
          )}
        </CountdownCircleTimer>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  next: { justifyContent: 'flex-end', gap: spacing.ms },
  shrink: { flexShrink: 1 },
  control: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
  },
  play: { backgroundColor: colours.primary },
  dotTarget: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dot: { borderRadius: radii.full, backgroundColor: colours.neutral },
}));
