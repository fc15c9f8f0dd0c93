import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { pitchColours } from '@/config/theme';
import type { MatchColours } from '@/hooks/useMatchColours';
import type { BuildUp } from '@/stats';
import { findPlayer, type PlayersById } from '@/utils/players';

import { Pitch } from '../Pitch';
import type { PitchProjection } from '../projection';
import { layOutStepLabels } from './labels';
import { layOutBuildUp } from './layout';
import { StepLines } from './StepLines';
import { StepMarker } from './StepMarker';
import { describeBuildUpStep, getActiveStepIndex, listBuildUpSteps } from './steps';

const UPCOMING_OPACITY = 0.3;

interface BuildUpBoardProps {
  buildUp: BuildUp;
  playersById: PlayersById;
  /** The match's colours for the dark theme. */
  colours: Pick<MatchColours, 'getByTeamId'>;
  /** A projection of `getBuildUpView(buildUp)`. */
  projection: PitchProjection;
  /** From 0 to the number of steps, which is the default. At 1.5 the ball is halfway through the second step. */
  playedSteps?: number;
}

/** The play before a goal: a numbered disc for each touch, joined by the ball's path. */
export function BuildUpBoard({
  buildUp,
  playersById,
  colours,
  projection,
  playedSteps = buildUp.events.length + 1,
}: BuildUpBoardProps): ReactElement {
  const { markScale } = projection;
  const { discs, paths, labelsByDisc, summary } = useMemo(() => {
    const layout = layOutBuildUp(buildUp, projection);
    const captions = listBuildUpSteps(buildUp).map((event) => describeBuildUpStep(event, playersById));
    return {
      ...layout,
      labelsByDisc: layOutStepLabels(layout, playersById, projection),
      summary: `${captions.join('. ')}.`,
    };
  }, [buildUp, playersById, projection]);
  const activeIndex = getActiveStepIndex(playedSteps);
  const activePath = paths[activeIndex];
  const scorerDisc = discs[discs.length - 1];

  return (
    <View>
      <Pitch projection={projection} summary={summary}>
        {paths.map((path, stepIndex) => (
          <StepLines
            key={stepIndex}
            path={path}
            colour={pitchColours.success}
            opacity={stepIndex < activeIndex ? 1 : UPCOMING_OPACITY}
            markScale={markScale}
          />
        ))}
        {activePath && (
          <>
            <Circle
              cx={activePath.disc.x}
              cy={activePath.disc.y}
              r={activePath.disc.radius * 1.6}
              fill={pitchColours.chalk}
              fillOpacity={0.18}
            />
            <StepLines
              path={activePath}
              colour={pitchColours.chalk}
              opacity={1}
              markScale={markScale}
              fraction={playedSteps - activeIndex}
            />
          </>
        )}
        {scorerDisc && (
          <Circle
            cx={scorerDisc.x}
            cy={scorerDisc.y}
            r={scorerDisc.radius + 2.2 * markScale}
            fill={pitchColours.grass}
            stroke={pitchColours.chalk}
            strokeWidth={1.4 * markScale}
          />
        )}
      </Pitch>
      {discs.map((disc) => (
        <StepMarker
          key={disc.event.id}
          disc={disc}
          label={labelsByDisc.get(disc)}
          shirtNumber={findPlayer(playersById, disc.event.playerId)?.shirtNumber}
          colours={colours.getByTeamId(disc.event.teamId)}
          markScale={markScale}
          stepNumber={Math.min(Math.max(activeIndex, disc.firstStepIndex), disc.lastStepIndex) + 1}
          isActive={disc === activePath?.disc}
        />
      ))}
    </View>
  );
}
