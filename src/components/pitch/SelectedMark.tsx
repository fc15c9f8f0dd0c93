import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { pitchColours } from '@/config/theme';
import { getEndPoint } from '@/stats';

import { OUTCOME_COLOURS } from './EventMarks';
import { GOAL_RING_GAP, type Mark } from './marks';
import { buildArrowPaths } from './paths';
import type { PitchProjection } from './projection';

const MIN_RADIUS = 4.5;
const SCRIM_OPACITY = 0.35;

interface SelectedMarkProps {
  mark: Mark;
  projection: PitchProjection;
}

/** Dims what is drawn before it, and draws `mark` again in chalk. */
export function SelectedMark({ mark, projection }: SelectedMarkProps): ReactElement {
  const { width, height, markScale, project } = projection;
  const { event, start, outcome } = mark;
  const radius = Math.max(mark.radius, MIN_RADIUS * markScale);
  const outerRadius = radius + (event.type === 'goal' ? GOAL_RING_GAP * markScale : 0);
  const endPoint = getEndPoint(event);
  const arrow = endPoint && buildArrowPaths(start, project(endPoint), 8 * markScale, outerRadius);
  const centre = { cx: start.x, cy: start.y };
  const chalk = { stroke: pitchColours.chalk, strokeWidth: 2 * markScale };
  const isFailure = outcome === 'fail';
  return (
    <>
      <Rect width={width} height={height} fill={pitchColours.grass} opacity={SCRIM_OPACITY} />
      <Circle {...centre} r={outerRadius + 5 * markScale} fill={pitchColours.chalk} opacity={0.18} />
      {arrow && (
        <>
          <Path
            d={arrow.line}
            {...chalk}
            strokeDasharray={isFailure ? [5 * markScale, 3 * markScale] : undefined}
          />
          <Path d={arrow.head} fill={pitchColours.chalk} />
        </>
      )}
      <Circle {...centre} r={outerRadius} fill={pitchColours.grass} {...chalk} />
      <Circle
        {...centre}
        r={radius - 1.6 * markScale}
        fill={isFailure ? 'none' : OUTCOME_COLOURS[outcome]}
        stroke={OUTCOME_COLOURS[outcome]}
        strokeWidth={1.4 * markScale}
      />
    </>
  );
}
