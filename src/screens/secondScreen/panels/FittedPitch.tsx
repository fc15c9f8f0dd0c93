import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPitchAspectRatio, useProjection, type PitchProjection } from '@/components/pitch';
import { pitchColours } from '@/config/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** The largest whole pitch that fits the room left to it. */
export function FittedPitch({
  children,
}: {
  children: (projection: PitchProjection) => ReactNode;
}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const width = Math.min(size.width, size.height * getPitchAspectRatio('horizontal'));
  const projection = useProjection({ view: 'horizontal', width });
  return (
    <View onLayout={handleLayout} style={styles.grass}>
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {width > 0 && <View>{children(projection)}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grass: { flex: 1, backgroundColor: pitchColours.grass },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
