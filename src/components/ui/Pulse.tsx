import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A view that fades in and out, unless the user prefers reduced motion or another screen covers it. */
export function Pulse({ style, ...props }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  return <Animated.View style={[style, isFocused && !isMotionReduced && PULSE_ANIMATION]} {...props} />;
}
