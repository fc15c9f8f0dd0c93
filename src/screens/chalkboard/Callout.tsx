import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Player } from '@/api/generated';
import { describeEvent, type Mark, type PitchProjection } from '@/components/pitch';
import { Text } from '@/components/ui';
import { darkTheme, lightTheme, radii } from '@/config/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { CALLOUT_MARGIN, getCalloutPosition } from './calloutPosition';

const TAIL_SIZE = 10;

interface CalloutProps {
  mark: Mark;
  player: Player | undefined;
  projection: PitchProjection;
}

/** Names the selected mark. It is light in both themes, like chalk on the board. */
export function Callout({ mark, player, projection }: CalloutProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { title, detail } = describeEvent(mark.event, player);
  const { x, y, isAbove, tailX } = getCalloutPosition(mark, size, projection);
  return (
    <View
      testID="callout"
      onLayout={handleLayout}
      style={[
        styles.callout,
        size.width === 0 && styles.unmeasured,
        {
          maxWidth: projection.width - 2 * CALLOUT_MARGIN,
          transform: [{ translateX: x }, { translateY: y }],
        },
      ]}
    >
      <View
        style={[styles.tail, isAbove ? styles.tailBelow : styles.tailAbove, { left: tailX - TAIL_SIZE / 2 }]}
      />
      <Text variant="captionStrong" colour={lightTheme.colours.text} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="small" colour={lightTheme.colours.tintedText}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    left: 0,
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.sm,
    backgroundColor: darkTheme.colours.text,
    pointerEvents: 'none',
  },
  unmeasured: { opacity: 0 },
  tail: {
    position: 'absolute',
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    backgroundColor: darkTheme.colours.text,
    transform: [{ rotate: '45deg' }],
  },
  tailAbove: { top: -TAIL_SIZE / 2 },
  tailBelow: { bottom: -TAIL_SIZE / 2 },
});
