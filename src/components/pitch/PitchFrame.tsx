import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { pitchColours } from '@/config/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { getPitchAspectRatio, type PitchOptions, type PitchProjection } from './projection';
import { useProjection } from './useProjection';

interface PitchFrameProps extends Omit<PitchOptions, 'width'> {
  /** Renders a `Pitch`, and any views to position absolutely over it. */
  children: (projection: PitchProjection) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent's width with a pitch. It has its final height before it is measured, so nothing jumps. */
export function PitchFrame({ children, style, ...options }: PitchFrameProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const projection = useProjection({ ...options, width });
  const aspectRatio = getPitchAspectRatio(options.view, options.depthMetres);
  return (
    <View testID="pitch-frame" onLayout={handleLayout} style={[styles.frame, { aspectRatio }, style]}>
      <View style={StyleSheet.absoluteFill}>{width > 0 && children(projection)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', backgroundColor: pitchColours.grass },
});
