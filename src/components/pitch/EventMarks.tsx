import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { EventOutcome } from '@/api/generated';
import { pitchColours } from '@/config/theme';
import type { AnalyzedEvent } from '@/stats';

import { Arrows } from './Arrows';
import { buildMarkLayers, getDensity } from './markLayers';
import { layOutMarks } from './marks';
import type { PitchProjection } from './projection';

export const OUTCOME_COLOURS: Record<EventOutcome, string> = {
  success: pitchColours.success,
  fail: pitchColours.failure,
  none: pitchColours.label,
};

/** Skips a path whose data has not changed, which is most of them during a period drag. */
const MemoizedPath = memo(Path);

interface EventMarksProps {
  events: readonly AnalyzedEvent[];
  projection: PitchProjection;
  /** Draws only the first events, in the positions and style that they have among all of `events`. */
  visibleCount?: number;
  /** How far the drawing is magnified. Magnified arrows are further apart, so they are drawn stronger. */
  zoom?: number;
}

/** Draws `events` inside a `Pitch`, with a number of SVG nodes that does not depend on their count. */
export const EventMarks = memo(function EventMarks({
  events,
  projection,
  visibleCount = events.length,
  zoom = 1,
}: EventMarksProps): ReactElement {
  const { markScale } = projection;
  const marks = layOutMarks(events, projection);
  const density = getDensity(marks.filter(({ end }) => end !== null).length / zoom ** 2);
  const layers = buildMarkLayers(marks.slice(0, visibleCount), markScale);
  const { opacity, isCompact } = density;
  const arrowStyle = { opacity, isCompact, lineWidth: density.lineWidth * markScale };
  const solidEdge = { stroke: pitchColours.grass, strokeWidth: 0.6 * markScale };
  const hollowEdge = { strokeWidth: 1.4 * markScale, strokeLinejoin: 'round' } as const;
  return (
    <>
      {layers.successArrows.map((layer, index) => (
        <Arrows key={index} marks={layer} {...arrowStyle} colour={OUTCOME_COLOURS.success} />
      ))}
      <Arrows marks={layers.neutralArrows} {...arrowStyle} colour={OUTCOME_COLOURS.none} />
      {layers.failArrows.map((layer, index) => (
        <Arrows
          key={index}
          marks={layer}
          {...arrowStyle}
          colour={OUTCOME_COLOURS.fail}
          opacity={density.failureOpacity}
          isDashed
        />
      ))}
      <MemoizedPath d={layers.shapes.none} fill={pitchColours.label} {...solidEdge} />
      <MemoizedPath
        d={layers.shapes.fail}
        fill={pitchColours.failure}
        fillOpacity={0.12}
        stroke={pitchColours.failure}
        {...hollowEdge}
      />
      <MemoizedPath d={layers.shapes.success} fill={pitchColours.success} {...solidEdge} />
      <Arrows
        marks={layers.goalArrows}
        isCompact={isCompact}
        colour={OUTCOME_COLOURS.success}
        opacity={1}
        lineWidth={1.3 * markScale}
      />
      <MemoizedPath
        d={layers.goalRings}
        fill={pitchColours.grass}
        stroke={pitchColours.chalk}
        {...hollowEdge}
      />
      <MemoizedPath d={layers.goalDiscs} fill={pitchColours.success} />
    </>
  );
});
