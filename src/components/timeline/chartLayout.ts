import { MIN_TOUCH_SIZE } from '@/config/theme';

import { isKeyMarker, type Marker } from './markers';
import { getClockX, type TimeScale } from './timeScale';

/** The chart's measures at scale 1, in points. Lane offsets are from the centre of the track. */
const MEASURES = {
  inset: 18,
  trackHeight: 26,
  innerLaneOffset: 24,
  outerLaneOffset: 46,
  bandHalfHeight: 59,
  axisHeight: 20,
  innerMarkerSize: 14,
  outerMarkerSize: 18,
};

/** The vertical layout, from the top: graph, home lanes, track, away lanes, minute labels. */
export type ChartLayout = typeof MEASURES & {
  scale: number;
  graphHeight: number;
  centreY: number;
  axisY: number;
  height: number;
};

export function createChartLayout(graphHeight: number, scale: number): ChartLayout {
  const measures = Object.fromEntries(
    Object.entries(MEASURES).map(([name, value]) => [name, value * scale]),
  ) as typeof MEASURES;
  const centreY = graphHeight + measures.bandHalfHeight;
  const axisY = centreY + measures.bandHalfHeight;
  return { ...measures, scale, graphHeight, centreY, axisY, height: axisY + measures.axisHeight };
}

export type Lane = 'outer' | 'inner' | 'track';

export interface PositionedMarker extends Marker {
  lane: Lane;
  /** The centre of the drawing, which may be moved aside from `timeX` to clear a neighbour. */
  x: number;
  y: number;
  timeX: number;
  size: number;
}

function getLane(marker: Marker): Lane {
  if (!isKeyMarker(marker)) return 'track';
  return marker.goal || marker.kind === 'missedPenalty' ? 'outer' : 'inner';
}

/** Moves ascending `positions` as little as possible to be `spacing` apart, between 0 and `width`. */
export function spreadPositions(positions: readonly number[], spacing: number, width: number): number[] {
  const step = Math.min(spacing, width / Math.max(positions.length - 1, 1));
  const getStart = ({ sum, count }: { sum: number; count: number }): number => {
    const span = (count - 1) * step;
    return Math.max(0, Math.min(sum / count - span / 2, width - span));
  };

  const clusters: { sum: number; count: number }[] = [];
  for (const position of positions) {
    let cluster = { sum: position, count: 1 };
    let previous = clusters.at(-1);
    while (previous && getStart(previous) + previous.count * step > getStart(cluster)) {
      clusters.pop();
      cluster = { sum: previous.sum + cluster.sum, count: previous.count + cluster.count };
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }
  return clusters.flatMap((cluster) =>
    Array.from({ length: cluster.count }, (_, index) => getStart(cluster) + index * step),
  );
}

export function layOutMarkers(
  markers: readonly Marker[],
  timeScale: TimeScale,
  layout: ChartLayout,
): PositionedMarker[] {
  const lanes = {
    outer: { offset: layout.outerLaneOffset, size: layout.outerMarkerSize },
    inner: { offset: layout.innerLaneOffset, size: layout.innerMarkerSize },
    track: { offset: layout.trackHeight / 4, size: layout.trackHeight / 2 },
  };
  const positionedMarkers = markers.map((marker) => {
    const lane = getLane(marker);
    const { offset, size } = lanes[lane];
    const timeX = getClockX(timeScale, marker.event);
    return { ...marker, lane, size, timeX, x: timeX, y: layout.centreY + (marker.isHome ? -offset : offset) };
  });

  for (const lane of ['outer', 'inner'] as const) {
    for (const isHome of [true, false]) {
      const row = positionedMarkers.filter((marker) => marker.lane === lane && marker.isHome === isHome);
      const times = row.map((marker) => marker.timeX);
      const positions = spreadPositions(times, lanes[lane].size, timeScale.width);
      row.forEach((marker, index) => (marker.x = positions[index] ?? marker.timeX));
    }
  }
  return positionedMarkers;
}

/** Returns the marker nearest to a tap, if one is within a finger's reach. */
export function findTappedMarker(
  markers: readonly PositionedMarker[],
  x: number,
  y: number,
): PositionedMarker | undefined {
  const getDistance = (marker: PositionedMarker): number => Math.hypot(marker.x - x, marker.y - y);
  return markers
    .filter((marker) => getDistance(marker) <= MIN_TOUCH_SIZE / 2)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
