import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getMomentum, MAX_THREAT } from '@/stats';

import { getClockX } from '../timeScale';
import { Baseline } from './Baseline';
import type { GraphProps } from './types';

/** The share of a minute's width that its bar takes. */
const BAR_WIDTH_RATIO = 0.72;

/** A bar per minute: up while the home team is more threatening, and down for the away team. */
export const MomentumGraph = memo(function MomentumGraph({
  data,
  timeScale,
  layout: { graphHeight, scale },
  colours,
}: GraphProps): ReactElement {
  const middleY = graphHeight / 2;
  const points = getMomentum(data.analysis);
  const buildBars = (sign: number): string =>
    points
      .filter(({ value }) => Math.sign(value) === sign)
      .map(({ period, minute, value }) => {
        const x = getClockX(timeScale, { period, minute: minute - 0.5 });
        return `M${x} ${middleY}v${(-value / MAX_THREAT) * (middleY - 2 * scale)}`;
      })
      .join('');
  const barWidth = timeScale.minuteWidth * BAR_WIDTH_RATIO;
  return (
    <>
      <Baseline timeScale={timeScale} y={middleY} scale={scale} />
      <Path d={buildBars(1)} stroke={colours.home.tint} strokeWidth={barWidth} />
      <Path d={buildBars(-1)} stroke={colours.away.tint} strokeWidth={barWidth} />
    </>
  );
});
