import {
  BuildUpBoard,
  describeBuildUp,
  describeBuildUpStep,
  getActiveStepIndex,
  getBuildUpView,
  listBuildUpSteps,
} from '@/components/pitch';
import { pitchColours } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import type { ShareSubjectOf } from '@/navigation/shareSubject';
import {
  formatMinuteLabel,
  getBuildUp,
  getElapsedSeconds,
  getGoalDistanceMetres,
  type AnalyzedEvent,
  type BuildUp,
} from '@/stats';
import { formatExpectedGoals, formatMetres } from '@/utils/formatStat';
import { joinDetails } from '@/utils/joinDetails';

import { buildFileStem, buildHeading } from './captions';
import { getParticipant } from './participant';
import type { CardFigure, Panel, Scene } from './types';

/** A short move plays at the pace of one with this many steps, and then rests. */
const MIN_PACE_STEP_COUNT = 4;
const MARK_ZOOM = 0.9;

/** The figures of `buildUp` once it has played up to and including `step`. */
function listFigures(buildUp: BuildUp, step: AnalyzedEvent): CardFigure[] {
  const { kind, shot, passCount, durationSeconds } = buildUp;
  const steps = listBuildUpSteps(buildUp);
  const playedPasses = steps
    .slice(0, steps.indexOf(step) + 1)
    .filter(({ type }) => type === 'pass' || type === 'cross');
  const moveFigures = [
    {
      value: String(playedPasses.length),
      label: i18n.t('share.figures.passes', { count: passCount }),
      colour: pitchColours.success,
    },
    {
      value: String(durationSeconds - (getElapsedSeconds(shot) - getElapsedSeconds(step))),
      label: i18n.t('share.figures.seconds', { count: durationSeconds }),
    },
  ];
  const distance = {
    value: formatMetres(getGoalDistanceMetres(shot)),
    label: i18n.t('share.figures.distance'),
  };
  const expectedGoals = {
    value: formatExpectedGoals(shot.expectedGoals),
    label: i18n.t('share.figures.expectedGoals'),
  };
  return [...(passCount > 0 ? moveFigures : []), distance, ...(kind === 'ownGoal' ? [] : [expectedGoals])];
}

export function buildBuildUpScene({ goalEventId }: ShareSubjectOf<'buildUp'>, data: MatchData): Scene | null {
  const { analysis, playersById } = data;
  const goal = analysis.goals.find(({ event }) => event.id === goalEventId);
  if (!goal) return null;

  const buildUp = getBuildUp(analysis, goal);
  const steps = listBuildUpSteps(buildUp);
  const colours = { getByTeamId: (teamId: string) => getParticipant(data, teamId).colours };
  const panel: Panel = {
    view: getBuildUpView(buildUp),
    markZoom: MARK_ZOOM,
    getFrame(progress) {
      const playedSteps = Math.min(progress * Math.max(steps.length, MIN_PACE_STEP_COUNT), steps.length);
      const step = steps[getActiveStepIndex(playedSteps)] ?? buildUp.shot;
      return {
        clock:
          progress < 1
            ? joinDetails([formatMinuteLabel(step), describeBuildUpStep(step, playersById)])
            : null,
        figures: listFigures(buildUp, step),
        renderBoard: (projection) => (
          <BuildUpBoard
            buildUp={buildUp}
            playersById={playersById}
            colours={colours}
            projection={projection}
            playedSteps={playedSteps}
          />
        ),
      };
    },
  };

  const { event, homeScore, awayScore } = goal;
  const creditedTeam = getParticipant(data, goal.teamId);
  const participant = event.isOwnGoal ? creditedTeam : getParticipant(data, goal.teamId, event.playerId);
  const minute = formatMinuteLabel(event);
  const finish = describeBuildUpStep(buildUp.shot, playersById);
  const score = `${homeScore}–${awayScore}`;
  return {
    heading: buildHeading(data, participant, i18n.t('share.topics.goal', { minute }), [
      i18n.t('share.goalScore', { finish, score }),
    ]),
    panels: [panel],
    text: i18n.t('share.text.buildUp', {
      finish,
      team: creditedTeam.shortName,
      opponent: creditedTeam.opponent.shortName,
      details: joinDetails([minute, describeBuildUp(buildUp)]),
    }),
    fileStem: buildFileStem(participant.shortName, 'goal', minute),
  };
}
