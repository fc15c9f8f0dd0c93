import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Team } from '@/api/generated';
import { fixedColours } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { abbreviateName } from '@/utils/names';
import type { TeamColours } from '@/utils/teamColours';

import { Figure } from '../ui';

const SHIELD = 'M20 1L38.5 7V23C38.5 34 31 42 20 47C9 42 1.5 34 1.5 23V7Z';
const SHIELD_RIGHT_HALF = 'M20 1L38.5 7V23C38.5 34 31 42 20 47Z';
const HEIGHT_RATIO = 1.2;
const MIN_LETTERED_WIDTH = 20;

interface TeamBadgeProps {
  team: Team;
  colours: TeamColours;
  /** Width in points. Below 20 the shield has no letters. */
  size: number;
}

export function TeamBadge({ team, colours, size }: TeamBadgeProps): ReactElement {
  const { isDark } = useTheme();
  const height = size * HEIGHT_RATIO;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height, paddingBottom: size * 0.12 }]}>
      <Svg width={size} height={height} viewBox="0 0 40 48" style={StyleSheet.absoluteFill}>
        <Path
          d={SHIELD}
          fill={colours.fill}
          stroke={isDark ? fixedColours.white : fixedColours.ink}
          strokeOpacity={0.22}
          strokeLinejoin="round"
        />
        <Path d={SHIELD_RIGHT_HALF} fill={fixedColours.ink} fillOpacity={0.14} />
      </Svg>
      {size >= MIN_LETTERED_WIDTH && (
        <Figure size={size * 0.44} isBold colour={colours.onFill} allowFontScaling={false}>
          {abbreviateName(team.shortName)}
        </Figure>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
