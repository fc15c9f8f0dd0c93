import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fixedColours, radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

const THUMB_TRAVEL = 18;

/** The drawing of a switch. Its row takes the touch and carries the role. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  track: { width: 46, height: 28, padding: 2, borderRadius: radii.full, backgroundColor: colours.neutral },
  trackOn: { backgroundColor: colours.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: fixedColours.white },
}));
