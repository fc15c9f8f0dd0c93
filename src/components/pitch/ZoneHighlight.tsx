import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { pitchColours } from '@/config/theme';
import { getZoneBounds, type ZoneArea } from '@/stats';

import { buildRectanglePath } from './paths';
import { projectBounds, type PitchProjection } from './projection';

interface ZoneHighlightProps {
  area: ZoneArea;
  projection: PitchProjection;
}

/** Outlines the area of a zone filter inside a `Pitch`. */
export function ZoneHighlight({ area, projection }: ZoneHighlightProps): ReactElement {
  const rectangles = getZoneBounds(area).map((bounds) => projectBounds(projection, bounds));
  return (
    <Path
      d={rectangles.map(buildRectanglePath).join('')}
      fill={pitchColours.chalk}
      fillOpacity={0.09}
      stroke={pitchColours.chalk}
      strokeOpacity={0.55}
      strokeWidth={projection.markScale}
    />
  );
}
