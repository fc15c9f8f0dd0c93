import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { pitchColours } from '@/config/theme';

import { buildArrowPaths, buildLinePath, getDistance, moveToward } from '../paths';
import type { Segment, StepPath } from './layout';

const LINE_WIDTH = 1.8;
const HEAD_LENGTH = 7;
const BALL_RADIUS = 3.6;

const getLength = (segment: Segment | null): number =>
  segment ? getDistance(segment.start, segment.end) : 0;

/** Returns the first `length` pixels of `segment`, or null when that is nothing. */
function cutSegment(segment: Segment | null, length: number): Segment | null {
  return segment && length > 0 ? { ...segment, end: moveToward(segment.start, segment.end, length) } : null;
}

interface StepLinesProps {
  path: StepPath;
  colour: string;
  opacity: number;
  markScale: number;
  /** The share of the path that the ball has covered. Below 1 the ball is drawn. */
  fraction?: number;
}

/** The arrow of a step, and the dotted line on to the next player. */
export const StepLines = memo(function StepLines({
  path,
  colour,
  opacity,
  markScale,
  fraction = 1,
}: StepLinesProps): ReactElement {
  const coveredLength = fraction * (getLength(path.flight) + getLength(path.carry));
  const flight = cutSegment(path.flight, coveredLength);
  const carry = cutSegment(path.carry, coveredLength - getLength(path.flight));
  const arrow = flight && buildArrowPaths(flight.start, flight.end, HEAD_LENGTH * markScale);
  const ball = fraction < 1 ? (carry ?? flight)?.end : undefined;
  const lineWidth = LINE_WIDTH * markScale;
  // On Android, `opacity` on a group allocates a bitmap as large as the pitch at every draw.
  return (
    <G strokeOpacity={opacity} fillOpacity={opacity}>
      {arrow && <Path d={arrow.line} stroke={colour} strokeWidth={lineWidth} />}
      {arrow && <Path d={arrow.head} fill={colour} />}
      {carry && (
        <Path
          d={buildLinePath(carry.start, carry.end)}
          stroke={colour}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeDasharray={[0.1, 2.4 * lineWidth]}
        />
      )}
      {ball && (
        <Circle
          cx={ball.x}
          cy={ball.y}
          r={BALL_RADIUS * markScale}
          fill={pitchColours.chalk}
          stroke={pitchColours.grass}
          strokeWidth={markScale}
        />
      )}
    </G>
  );
});
