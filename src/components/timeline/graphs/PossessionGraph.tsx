import { area, curveMonotoneX } from 'd3-shape';
import { memo, useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { getEdgeX, getPeriodOfMinute } from '../timeScale';
import { Baseline } from './Baseline';
import { smoothPossession } from './smoothPossession';
import type { GraphProps } from './types';

/** The distance from an even share that reaches the graph's edge, unless the match goes further. */
const MIN_SHARE_EXTENT = 0.3;

/** The smoothed share of the ball: above the baseline while the home team has more of it. */
export const PossessionGraph = memo(function PossessionGraph({
  data,
  timeScale,
  layout: { graphHeight, scale },
  colours,
}: GraphProps): ReactElement {
  const clipId = useId();
  const middleY = graphHeight / 2;
  const periods = timeScale.segments.map(({ period }) =>
    smoothPossession(data.possession.filter(({ minute }) => getPeriodOfMinute(minute) === period)),
  );
  const extent = Math.max(
    MIN_SHARE_EXTENT,
    ...periods.flat().map(({ homeShare }) => Math.abs(homeShare - 0.5)),
  );

  const curves = periods.map((samples) =>
    samples.map(({ minute, homeShare }, index): [number, number] => {
      const y = middleY - ((homeShare - 0.5) / extent) * (middleY - 6 * scale);
      const left = getEdgeX(timeScale, 'startMinute', minute);
      const right = getEdgeX(timeScale, 'endMinute', minute);
      // The curve runs to the outer edges of a period's first and last minutes.
      if (index === samples.length - 1) return [right, y];
      return [index === 0 ? left : (left + right) / 2, y];
    }),
  );
  const buildArea = area()
    .curve(curveMonotoneX)
    .y0(middleY)
    .y1(([, y]) => y);
  const areaPath = curves.map((points) => buildArea(points) ?? '').join('');
  const linePath = curves.map((points) => buildArea.lineY1()(points) ?? '').join('');

  return (
    <>
      <Baseline timeScale={timeScale} y={middleY} scale={scale} />
      {(['home', 'away'] as const).map((side) => (
        <G key={side}>
          <Defs>
            <ClipPath id={`${clipId}${side}`}>
              <Rect x={0} y={side === 'home' ? 0 : middleY} width={timeScale.width} height={middleY} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId}${side})`}>
            <Path d={areaPath} fill={colours[side].fill} fillOpacity={0.42} />
            <Path d={linePath} fill="none" stroke={colours[side].tint} strokeWidth={1.75 * scale} />
          </G>
        </G>
      ))}
    </>
  );
});
