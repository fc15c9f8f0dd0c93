import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { clampRange, type MinuteRange } from '@/stats';

import { moveEdge } from './rangeDrag';
import { getEdgeX, type RangeEdge, type TimeScale } from './timeScale';

const HANDLE_WIDTH = 12;
const EDGES: readonly RangeEdge[] = ['startMinute', 'endMinute'];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RangeHandlesProps {
  scale: TimeScale;
  range: MinuteRange;
  top: number;
  height: number;
  onAdjust: (range: MinuteRange) => void;
}

/** The two grips of a range. Touches go to the gesture around them; screen readers adjust them by a minute. */
export function RangeHandles({ range, onAdjust, ...props }: RangeHandlesProps): ReactElement[] {
  const { lastMinute } = props.scale;
  const handleMove = useLatestCallback((edge: RangeEdge, minute: number) =>
    onAdjust(moveEdge(range, edge, minute, lastMinute)),
  );
  return EDGES.map((edge) => (
    <Handle
      key={edge}
      {...props}
      edge={edge}
      minute={clampRange(range, lastMinute)[edge]}
      onMove={handleMove}
    />
  ));
}

interface HandleProps extends Pick<RangeHandlesProps, 'scale' | 'top' | 'height'> {
  edge: RangeEdge;
  minute: number;
  onMove: (edge: RangeEdge, minute: number) => void;
}

const Handle = memo(function Handle({ scale, top, height, edge, minute, onMove }: HandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      // iOS gives the adjustable trait to this role only, and not to role="slider".
      accessibilityRole="adjustable"
      aria-label={t(`timeline.period.${edge}`)}
      aria-valuemin={0}
      aria-valuemax={scale.lastMinute}
      aria-valuenow={minute}
      aria-valuetext={t('timeline.period.minute', { minute })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onMove(edge, minute + (actionName === 'increment' ? 1 : -1))
      }
      style={[styles.handle, { top, height, transform: [{ translateX: getEdgeX(scale, edge, minute) }] }]}
    >
      <View style={styles.grip} />
    </View>
  );
});

const useStyles = createStyles(({ colours }) => ({
  handle: {
    position: 'absolute',
    left: -HANDLE_WIDTH / 2,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colours.primary,
  },
  grip: { width: 4, height: 10, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colours.onPrimary },
}));
