import { useMemo, type ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { fonts } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { getExpectedGoalsRace, type ExpectedGoalsStep, type MinuteRange } from '@/stats';
import { formatExpectedGoals } from '@/utils/formatStat';

import { buildCirclePath } from '../../pitch';
import { getClockX, getRangeBounds } from '../timeScale';
import { Baseline } from './Baseline';
import type { GraphProps } from './types';

const SIDES = ['home', 'away'] as const;
const LABEL_SIZE = 13;
const LABEL_WIDTH = 26;

export function getTotal(steps: readonly ExpectedGoalsStep[]): number {
  return steps.at(-1)?.total ?? 0;
}

interface ExpectedGoalsGraphProps extends GraphProps {
  range: MinuteRange;
  /** The x of the clock in a match in play, where the lines stop. */
  clockX: number | null;
}

/** Each team's running xG from the start of `range`, with a dot on each goal. */
export function ExpectedGoalsGraph({
  data: { analysis },
  timeScale,
  layout: { graphHeight, scale },
  colours: teamColours,
  range,
  clockX,
}: ExpectedGoalsGraphProps): ReactElement {
  const { colours } = useTheme();
  // The vertical scale is the whole match's, so that it holds still during a drag.
  const maxTotal = useMemo(() => {
    const { home, away } = getExpectedGoalsRace(analysis);
    return Math.max(1, getTotal(home), getTotal(away));
  }, [analysis]);
  const race = getExpectedGoalsRace(analysis, range);
  const labelHeight = (LABEL_SIZE + 3) * scale;
  const bottomY = graphHeight - 6 * scale;
  const getY = (total: number): number => bottomY - (total / maxTotal) * (bottomY - labelHeight);
  const { left, right } = getRangeBounds(timeScale, range);
  const endX = Math.max(left, Math.min(right, clockX ?? right));

  const leader = getTotal(race.home) >= getTotal(race.away) ? 'home' : 'away';
  const trailer = leader === 'home' ? 'away' : 'home';
  const leaderY = getY(getTotal(race[leader]));
  const trailerY = getY(getTotal(race[trailer]));
  // The lower label goes above its line when there is room between the lines, and below both otherwise.
  const labelRightX = Math.max(endX - 7 * scale, LABEL_WIDTH * scale);
  const isLeftOfLabel = (step: ExpectedGoalsStep): boolean =>
    getClockX(timeScale, step.event) < labelRightX - LABEL_WIDTH * scale;
  const lowestLineY = Math.max(...SIDES.map((side) => getY(getTotal(race[side].filter(isLeftOfLabel)))));
  const belowLinesY = lowestLineY + LABEL_SIZE * scale;
  const labelYs = {
    [leader]: leaderY - 4 * scale,
    [trailer]: trailerY - leaderY > labelHeight ? trailerY - 4 * scale : belowLinesY,
  };

  return (
    <>
      <Baseline timeScale={timeScale} y={bottomY} scale={scale} />
      {SIDES.map((side) => {
        const { tint, fill } = teamColours[side];
        const points = race[side].map((step) => ({
          x: getClockX(timeScale, step.event),
          y: getY(step.total),
          isGoal: step.isGoal,
        }));
        const line = `M${left} ${bottomY}${points.map(({ x, y }) => `H${x}V${y}`).join('')}H${endX}`;
        const goalDots = points
          .filter(({ isGoal }) => isGoal)
          .map((goal) => buildCirclePath(goal, 3.5 * scale));
        return (
          <G key={side}>
            <Path d={`${line}V${bottomY}Z`} fill={fill} fillOpacity={0.12} />
            <Path d={line} fill="none" stroke={tint} strokeWidth={2 * scale} strokeLinejoin="round" />
            <Path d={goalDots.join('')} fill={tint} stroke={colours.text} strokeWidth={1.25 * scale} />
            <SvgText
              x={labelRightX}
              y={labelYs[side]}
              textAnchor="end"
              fontFamily={fonts.figure}
              fontSize={LABEL_SIZE * scale}
              fill={tint}
            >
              {formatExpectedGoals(getTotal(race[side]))}
            </SvgText>
          </G>
        );
      })}
    </>
  );
}
