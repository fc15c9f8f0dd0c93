import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button, Chip, Figure, IconButton, Sheet, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_TV_DELAY_SECONDS, usePreference } from '@/hooks/usePreference';
import { formatTvDelay } from '@/utils/formatTvDelay';

const PRESET_SECONDS = [0, 15, 30, 60, 90];
const STEP_SECONDS = 5;

/** Sets the TV delay. The choice applies on confirmation, because each change reloads what is live. */
export function TvDelaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [storedSeconds, setStoredSeconds] = usePreference('tvDelaySeconds');
  const [seconds, setSeconds] = useState(storedSeconds);
  useAnnouncement(formatTvDelay(seconds), { isSilentOnMount: true });
  // Without this, the sheet's own pan gesture takes the drag from the slider on Android.
  const [sliderGesture] = useState(() =>
    Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true),
  );

  const applyDelay = (): void => {
    onClose();
    setStoredSeconds(seconds);
  };

  return (
    <Sheet title={t('network.tvDelay.title')} onClose={onClose}>
      <Text tone="secondaryText">{t('network.tvDelay.help')}</Text>
      <View style={styles.stepper}>
        <IconButton
          isFilled
          icon="remove"
          label={t('network.tvDelay.shorter')}
          isDisabled={seconds === 0}
          onPress={() => setSeconds(Math.max(0, seconds - STEP_SECONDS))}
        />
        <View accessible style={styles.readout}>
          <Figure size={52} isBold>
            {seconds === 0 ? t('network.tvDelay.off') : seconds}
          </Figure>
          <Text variant="caption" tone="secondaryText" align="center">
            {t(seconds === 0 ? 'network.tvDelay.live' : 'network.tvDelay.secondsBehind')}
          </Text>
        </View>
        <IconButton
          isFilled
          icon="add"
          label={t('network.tvDelay.longer')}
          isDisabled={seconds === MAX_TV_DELAY_SECONDS}
          onPress={() => setSeconds(Math.min(MAX_TV_DELAY_SECONDS, seconds + STEP_SECONDS))}
        />
      </View>
      <GestureDetector gesture={sliderGesture}>
        <Slider
          aria-label={t('network.tvDelay.slider')}
          value={seconds}
          onValueChange={setSeconds}
          maximumValue={MAX_TV_DELAY_SECONDS}
          step={1}
          minimumTrackTintColor={colours.primary}
          maximumTrackTintColor={colours.neutral}
          thumbTintColor={colours.primary}
          style={styles.slider}
        />
      </GestureDetector>
      <View role="radiogroup" style={styles.presets}>
        {PRESET_SECONDS.map((presetSeconds) => (
          <Chip
            key={presetSeconds}
            label={formatTvDelay(presetSeconds)}
            isSelected={presetSeconds === seconds}
            onPress={() => setSeconds(presetSeconds)}
          />
        ))}
      </View>
      <Button label={t('network.tvDelay.apply')} onPress={applyDelay} style={styles.apply} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  readout: { width: 180, alignItems: 'center' },
  slider: { height: MIN_TOUCH_SIZE },
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  apply: { marginTop: spacing.sm },
});
