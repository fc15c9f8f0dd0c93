import { i18n } from '@/i18n';
import { getGoalDistanceMetres, isShot, type AnalyzedEvent, type BuildUp } from '@/stats';
import { joinDetails } from '@/utils/joinDetails';
import { findShortName, type PlayersById } from '@/utils/players';

import { describeExpectedGoals } from '../descriptions';

/** One step for each event of the chain, and one for the goal. */
export function listBuildUpSteps({ events, shot }: BuildUp): AnalyzedEvent[] {
  return [...events, shot];
}

/** Returns the index of the step that is playing, or that has just ended, after `playedSteps` steps. */
export function getActiveStepIndex(playedSteps: number): number {
  return Math.max(Math.ceil(playedSteps) - 1, 0);
}

function describePass(
  { type, setPiece, outcome }: AnalyzedEvent,
  name: string,
  receiver: string | null,
): string {
  const kind = setPiece && setPiece !== 'penalty' ? setPiece : type === 'cross' ? 'cross' : 'pass';
  return receiver && outcome === 'success'
    ? i18n.t(`buildUps.step.received.${kind}`, { name, receiver })
    : i18n.t(`buildUps.step.played.${kind}`, { name });
}

function describeGoal(goal: AnalyzedEvent, name: string): string {
  if (goal.isOwnGoal) return i18n.t('buildUps.step.ownGoal', { name });
  const metres = Math.max(Math.round(getGoalDistanceMetres(goal)), 1);
  if (goal.setPiece === 'penalty') return i18n.t('buildUps.step.penalty', { name });
  return i18n.t(goal.isHeader ? 'buildUps.step.header' : 'buildUps.step.goal', { name, metres });
}

/** Says what happens in one step: "Mandžukić finds Vida". */
export function describeBuildUpStep(event: AnalyzedEvent, playersById: PlayersById): string {
  const name = findShortName(playersById, event.playerId) ?? i18n.t('buildUps.unknownPlayer');
  if (event.type === 'goal') return describeGoal(event, name);
  if (isShot(event)) return i18n.t('buildUps.step.shot', { name });
  const isWon = event.outcome === 'success';
  switch (event.type) {
    case 'take_on':
      return i18n.t(isWon ? 'buildUps.step.takeOnWon' : 'buildUps.step.takeOn', { name });
    case 'tackle':
      return i18n.t(isWon ? 'buildUps.step.tackleWon' : 'buildUps.step.tackle', { name });
    case 'interception':
    case 'clearance':
    case 'foul':
      return i18n.t(`buildUps.step.${event.type}`, { name });
    default:
      return describePass(event, name, findShortName(playersById, event.receiverId));
  }
}

/** Gives the facts of a goal in one line: "3 passes · 9 seconds · 0.13 xG". */
export function describeBuildUp({ kind, passCount, durationSeconds, shot }: BuildUp): string {
  const hasDuration = kind === 'move' && passCount > 0 && durationSeconds > 0;
  return joinDetails([
    kind !== 'move' && kind !== 'looseBall' && i18n.t(`buildUps.kind.${kind}`),
    passCount > 0 && `${passCount} ${i18n.t('pitch.noun.passes', { count: passCount })}`,
    hasDuration && i18n.t('buildUps.seconds', { count: durationSeconds }),
    kind !== 'ownGoal' && describeExpectedGoals(shot.expectedGoals),
  ]);
}
