import { memo, type ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { MatchColours } from '@/hooks/useMatchColours';
import { isShot, isShotOnTarget } from '@/stats';

import type { ChartLayout, PositionedMarker } from './chartLayout';
import type { TimeScale } from './timeScale';

interface BandTrackProps {
  timeScale: TimeScale;
  layout: ChartLayout;
  markers: readonly PositionedMarker[];
  colours: MatchColours;
  /** The x of the clock in a match in play. The track after it is still empty. */
  clockX: number | null;
}

/** The periods' track, with a tick per shot and a stem to each goal. */
export const BandTrack = memo(function BandTrack({
  timeScale,
  layout,
  markers,
  colours: teamColours,
  clockX,
}: BandTrackProps): ReactElement {
  const { colours } = useTheme();
  const { centreY, trackHeight, scale } = layout;
  const box = { y: centreY - trackHeight / 2, height: trackHeight, rx: 5 * scale, fill: colours.muted };
  return (
    <>
      {timeScale.segments.map(({ period, left, right }) => {
        const playedRight = Math.max(left, Math.min(right, clockX ?? right));
        return (
          <G key={period}>
            <Rect {...box} x={left} width={right - left} opacity={0.4} />
            <Rect {...box} x={left} width={playedRight - left} />
            <Path d={`M${left} ${centreY}H${playedRight}`} stroke={colours.neutral} strokeWidth={scale} />
          </G>
        );
      })}
      {[true, false].map((isHome) => (
        <TeamTicks
          key={String(isHome)}
          markers={markers.filter((marker) => marker.isHome === isHome)}
          direction={isHome ? -1 : 1}
          colour={(isHome ? teamColours.home : teamColours.away).tint}
          layout={layout}
        />
      ))}
      {clockX !== null && (
        <Path
          d={`M${clockX} ${box.y - 3 * scale}v${trackHeight + 6 * scale}`}
          stroke={colours.text}
          strokeWidth={2 * scale}
          strokeLinecap="round"
        />
      )}
    </>
  );
});

interface TeamTicksProps {
  markers: readonly PositionedMarker[];
  /** -1 draws above the axis, and 1 below it. */
  direction: number;
  colour: string;
  layout: ChartLayout;
}

function TeamTicks({ markers, direction, colour, layout }: TeamTicksProps): ReactElement {
  const { centreY, trackHeight, scale } = layout;
  const ticks = markers
    .filter(({ event }) => isShot(event))
    .map(({ event, timeX }) => {
      const length = (isShotOnTarget(event) ? 9.5 : 4) * scale;
      return `M${timeX} ${centreY + direction * 2 * scale}v${direction * length}`;
    });
  const stems = markers
    .filter(({ lane }) => lane === 'outer')
    .map(({ timeX, x, y }) => `M${timeX} ${centreY}v${(direction * trackHeight) / 2}L${x} ${y}`);
  return (
    <G fill="none" stroke={colour}>
      <Path d={stems.join('')} strokeWidth={scale} strokeOpacity={0.55} />
      <Path d={ticks.join('')} strokeWidth={2 * scale} strokeLinecap="round" />
    </G>
  );
}
