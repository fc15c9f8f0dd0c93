import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { EventOutcome } from '@/api/generated';
import { pitchColours } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

import { OUTCOME_COLOURS } from './EventMarks';
import { buildArrowPaths, buildShapePath, type MarkShape } from './paths';

export type GlyphShape = MarkShape | 'arrow' | 'goal';

const SIZE = 16;
const ARROW_WIDTH = 22;
const CENTRE = { x: SIZE / 2, y: SIZE / 2 };
const ARROW = buildArrowPaths({ x: 0, y: CENTRE.y }, { x: ARROW_WIDTH, y: CENTRE.y }, 7.5);

interface MarkGlyphProps {
  shape: GlyphShape;
  outcome: EventOutcome;
  scale?: number;
}

/** A mark for a legend or a list row, in colours that read on the theme's surface. */
export const MarkGlyph = memo(function MarkGlyph({
  shape,
  outcome,
  scale = 1,
}: MarkGlyphProps): ReactElement {
  const { isDark, colours } = useTheme();
  const lightColours = { success: colours.primary, fail: colours.danger, none: colours.secondaryText };
  const colour = (isDark ? OUTCOME_COLOURS : lightColours)[outcome];
  const isFailure = outcome === 'fail';
  const width = shape === 'arrow' ? ARROW_WIDTH : SIZE;
  return (
    <Svg aria-hidden width={width * scale} height={SIZE * scale} viewBox={`0 0 ${width} ${SIZE}`}>
      {shape === 'arrow' && (
        <>
          <Path
            d={ARROW.line}
            stroke={colour}
            strokeWidth={1.8}
            strokeDasharray={isFailure ? [4, 2] : undefined}
          />
          <Path d={ARROW.head} fill={colour} />
        </>
      )}
      {shape === 'goal' && (
        <>
          <Circle
            cx={CENTRE.x}
            cy={CENTRE.y}
            r={7}
            fill="none"
            stroke={isDark ? pitchColours.chalk : colours.text}
            strokeWidth={1.5}
          />
          <Circle cx={CENTRE.x} cy={CENTRE.y} r={4} fill={colour} />
        </>
      )}
      {shape !== 'arrow' && shape !== 'goal' && (
        <Path
          d={buildShapePath(shape, CENTRE, 4.8)}
          fill={isFailure ? 'none' : colour}
          stroke={colour}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
