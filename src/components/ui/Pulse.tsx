import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A view that fades in and out, unless the user prefers reduced motion. */
export function Pulse({ style, ...props }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && PULSE_ANIMATION]} {...props} />;
}
