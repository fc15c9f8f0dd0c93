import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { pitchColours, radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

import { buildArrowPaths, buildCirclePath, moveToward, Pitch, useProjection } from '../pitch';
import { Icon } from '../ui';

const WIDTH = 264;
const DISC_RADIUS = 5;
const ARROWHEAD_LENGTH = 7;
const LOCK_SIZE = 52;

/** A passing move in feed coordinates. Each point passes to the next, and the last is in the goal. */
const MOVE = [
  { x: 12, y: 58 },
  { x: 27, y: 22 },
  { x: 52, y: 12 },
  { x: 76, y: 24 },
  { x: 70, y: 80 },
  { x: 87, y: 64 },
  { x: 102, y: 49 },
];

/** The decorative chalkboard of a locked screen. */
export function LockedBoard(): ReactElement {
  const styles = useStyles();
  const projection = useProjection({ view: 'horizontal', width: WIDTH });
  const points = MOVE.map((point) => projection.project(point));
  return (
    <View style={styles.board}>
      <Pitch projection={projection}>
        {points.map((start, index) => {
          const receiver = points[index + 1];
          if (!receiver) return null;
          const end = moveToward(receiver, start, DISC_RADIUS + 2);
          const { line, head } = buildArrowPaths(start, end, ARROWHEAD_LENGTH);
          return (
            <G key={index}>
              <Path d={line} stroke={pitchColours.success} strokeWidth={1.5} />
              <Path d={head + buildCirclePath(start, DISC_RADIUS)} fill={pitchColours.success} />
            </G>
          );
        })}
      </Pitch>
      <View style={styles.lock}>
        <Icon name="lock-closed" size={24} tone="primary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  board: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg, overflow: 'hidden' },
  lock: {
    position: 'absolute',
    width: LOCK_SIZE,
    height: LOCK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
