import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { pitchColours } from '@/config/theme';

import { buildLinesPath, buildSpotsPath, buildStripesPath } from './markings';
import type { PitchProjection } from './projection';

/** The stripes and lines, for an SVG of the caller's own. */
export const PitchMarkings = memo(function PitchMarkings({
  projection,
}: {
  projection: PitchProjection;
}): ReactElement {
  return (
    <>
      <Path d={buildStripesPath(projection)} fill={pitchColours.stripe} />
      <Path
        d={buildLinesPath(projection)}
        fill="none"
        stroke={pitchColours.line}
        strokeWidth={projection.markScale}
      />
      <Path d={buildSpotsPath(projection)} fill={pitchColours.line} />
    </>
  );
});

export interface PitchProps {
  projection: PitchProjection;
  /** What a screen reader announces. Without it the drawing is decorative. */
  summary?: string;
  /** SVG elements, placed with `projection.project`. */
  children?: ReactNode;
  testID?: string;
}

export function Pitch({ projection, summary, children, testID }: PitchProps): ReactElement {
  const { width, height } = projection;
  return (
    <View
      accessible={summary !== undefined}
      role={summary === undefined ? undefined : 'img'}
      aria-label={summary}
      testID={testID}
      style={[styles.grass, { width, height }]}
    >
      <Svg width={width} height={height}>
        <PitchMarkings projection={projection} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grass: { backgroundColor: pitchColours.grass, overflow: 'hidden' },
});
