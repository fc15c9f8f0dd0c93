import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { fixedColours } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import type { TeamColours } from '@/utils/teamColours';

import type { MarkerKind } from './markers';

// The shapes are drawn in a 20 × 20 box.
const BALL_CENTRE_PANEL = 'M10 7.2L12.66 9.13L11.65 12.27H8.35L7.34 9.13Z';
const BALL_SEAMS =
  'M10 7.2V4.8M12.66 9.13L14.95 8.4M11.65 12.27L13.06 14.2M8.35 12.27L6.94 14.2M7.34 9.13L5.05 8.4';
const BALL_EDGE_PANELS =
  'M10 5.2L7.6 3.4H12.4ZM14.57 8.52L15.54 5.68L17.02 10.24ZM12.82 13.88L15.82 13.93L11.94 16.75Z' +
  'M7.18 13.88L8.06 16.75L4.18 13.93ZM5.43 8.52L2.98 10.24L4.46 5.68Z';
const CROSS = 'M6.5 6.5L13.5 13.5M13.5 6.5L6.5 13.5';
const ARROW_UP = 'M5.5 15V3M1.8 6.7L5.5 3L9.2 6.7';
const ARROW_DOWN = 'M14.5 5V17M10.8 13.3L14.5 17L18.2 13.3';

interface MarkerIconProps {
  kind: MarkerKind;
  colours: TeamColours;
  size: number;
}

export function MarkerIcon({ size, ...props }: MarkerIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20">
      <MarkerShape {...props} />
    </Svg>
  );
}

function MarkerShape({ kind, colours: teamColours }: Omit<MarkerIconProps, 'size'>): ReactElement {
  const { colours } = useTheme();
  const panelColour = teamColours.onFill === fixedColours.white ? teamColours.fill : teamColours.onFill;
  switch (kind) {
    case 'goal':
    case 'ownGoal':
      return (
        <>
          <Circle cx={10} cy={10} r={10} fill={teamColours.fill} />
          <Circle cx={10} cy={10} r={7} fill={fixedColours.white} />
          <Path d={BALL_CENTRE_PANEL + BALL_EDGE_PANELS} fill={panelColour} />
          <Path d={BALL_SEAMS} stroke={panelColour} strokeWidth={0.9} />
        </>
      );
    case 'missedPenalty':
      return (
        <>
          <Circle cx={10} cy={10} r={9} fill={colours.surface} stroke={teamColours.tint} strokeWidth={1.6} />
          <Path d={CROSS} stroke={colours.danger} strokeWidth={2.2} strokeLinecap="round" />
        </>
      );
    case 'yellowCard':
    case 'redCard':
      return <Rect x={3.5} y={1} width={13} height={18} rx={2.5} fill={fixedColours[kind]} />;
    case 'secondYellow':
      return (
        <>
          <Rect x={1} y={0} width={12} height={16} rx={2.5} fill={fixedColours.yellowCard} />
          <Rect x={7} y={4} width={12} height={16} rx={2.5} fill={fixedColours.redCard} />
        </>
      );
    case 'substitution':
      return (
        <G fill="none" strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
          <Path d={ARROW_UP} stroke={colours.primary} />
          <Path d={ARROW_DOWN} stroke={colours.danger} />
        </G>
      );
    case 'shotOnTarget':
      return <Circle cx={10} cy={10} r={7} fill={teamColours.tint} />;
    case 'shotOffTarget':
      return <Circle cx={10} cy={10} r={6} fill="none" stroke={teamColours.tint} strokeWidth={2} />;
  }
}
