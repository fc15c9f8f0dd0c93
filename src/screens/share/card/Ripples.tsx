import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { layOutMarks, OUTCOME_COLOURS, type PitchProjection } from '@/components/pitch';
import { pitchColours } from '@/config/theme';
import type { AnalyzedEvent } from '@/stats';

/** As a share of the whole animation. */
export const RIPPLE_DURATION = 0.09;
const SPREAD = 11;
const GOAL_SPREAD = 34;

interface RipplesProps {
  /** `age` runs from 0, when the event appears, to 1. */
  ripples: { event: AnalyzedEvent; age: number }[];
  /** All the board's events, since a shot's position depends on its neighbours. */
  events: readonly AnalyzedEvent[];
  projection: PitchProjection;
}

/** Rings that spread from the newest marks, and lead the eye to them. */
export function Ripples({ ripples, events, projection }: RipplesProps): ReactElement {
  const ageByEvent = new Map(ripples.map(({ event, age }) => [event, age]));
  return (
    <>
      {layOutMarks(events, projection).map(({ event, start, radius, outcome }) => {
        const age = ageByEvent.get(event);
        if (age === undefined) return null;
        const isGoal = event.type === 'goal';
        const colour = isGoal ? pitchColours.chalk : OUTCOME_COLOURS[outcome];
        return (
          <Circle
            key={event.id}
            cx={start.x}
            cy={start.y}
            r={radius + Math.sqrt(age) * (isGoal ? GOAL_SPREAD : SPREAD) * projection.markScale}
            fill={colour}
            fillOpacity={0.25 * (1 - age)}
            stroke={colour}
            strokeOpacity={1 - age}
            strokeWidth={projection.markScale}
          />
        );
      })}
    </>
  );
}
