import type { AnalyzedEvent } from './analyzedEvents';
import { getInfluenceScore } from './influence';
import { FINAL_THIRD_X, GRID_CELL_COUNT } from './zones';

export const COUNT_FIELDS = [
  'passCount',
  'completedPassCount',
  'finalThirdPassCount',
  'crossCount',
  'completedCrossCount',
  'takeOnCount',
  'completedTakeOnCount',
  'tackleCount',
  'successfulTackleCount',
  'interceptionCount',
  'successfulInterceptionCount',
  'clearanceCount',
  'foulCount',
  'shotCount',
  'shotOnTargetCount',
  'goalCount',
  'ownGoalCount',
  'chanceCreatedCount',
  'assistCount',
  'yellowCardCount',
  'redCardCount',
  'actionCount',
  'expectedGoals',
] as const;

/** The figures that add up across players and across ranges. `actionCount` counts on-ball events. */
export type Counts = Record<(typeof COUNT_FIELDS)[number], number>;

/** The statistics of one team or player over a range. */
export interface Figures extends Counts {
  /** A whole percentage, or null without passes. */
  passAccuracy: number | null;
  influenceScore: number;
  /** On-ball events by start point: 6 columns by 4 rows, row by row. */
  heatGrid: number[];
}

export function createFigures(): Figures {
  return {
    passCount: 0,
    completedPassCount: 0,
    finalThirdPassCount: 0,
    crossCount: 0,
    completedCrossCount: 0,
    takeOnCount: 0,
    completedTakeOnCount: 0,
    tackleCount: 0,
    successfulTackleCount: 0,
    interceptionCount: 0,
    successfulInterceptionCount: 0,
    clearanceCount: 0,
    foulCount: 0,
    shotCount: 0,
    shotOnTargetCount: 0,
    goalCount: 0,
    ownGoalCount: 0,
    chanceCreatedCount: 0,
    assistCount: 0,
    yellowCardCount: 0,
    redCardCount: 0,
    actionCount: 0,
    expectedGoals: 0,
    passAccuracy: null,
    influenceScore: 0,
    heatGrid: new Array<number>(GRID_CELL_COUNT).fill(0),
  };
}

/** Returns `part` of `total` as a whole percentage with halves rounded up, or null when `total` is 0. */
export function getPercentage(part: number, total: number): number | null {
  return total === 0 ? null : Math.round((part * 100) / total);
}

function countShot(figures: Figures, event: AnalyzedEvent, isOnTarget: boolean): void {
  figures.shotCount++;
  figures.expectedGoals += event.expectedGoals;
  if (isOnTarget) figures.shotOnTargetCount++;
}

export function countEvent(figures: Figures, event: AnalyzedEvent): void {
  const { cellIndex } = event;
  if (cellIndex !== null) {
    figures.actionCount++;
    figures.heatGrid[cellIndex] = (figures.heatGrid[cellIndex] ?? 0) + 1;
  }
  if (event.isChanceCreated) figures.chanceCreatedCount++;
  if (event.isAssist) figures.assistCount++;

  const isSuccess = event.outcome === 'success';
  switch (event.type) {
    case 'pass':
      figures.passCount++;
      if (isSuccess) figures.completedPassCount++;
      if (isSuccess && event.x > FINAL_THIRD_X) figures.finalThirdPassCount++;
      break;
    case 'cross':
      figures.crossCount++;
      if (isSuccess) figures.completedCrossCount++;
      break;
    case 'take_on':
      figures.takeOnCount++;
      if (isSuccess) figures.completedTakeOnCount++;
      break;
    case 'tackle':
      figures.tackleCount++;
      if (isSuccess) figures.successfulTackleCount++;
      break;
    case 'interception':
      figures.interceptionCount++;
      if (isSuccess) figures.successfulInterceptionCount++;
      break;
    case 'clearance':
      figures.clearanceCount++;
      break;
    case 'foul':
      figures.foulCount++;
      break;
    case 'shot':
    case 'missed_penalty':
      countShot(figures, event, isSuccess);
      break;
    case 'goal':
      if (event.isOwnGoal) {
        figures.ownGoalCount++;
      } else {
        figures.goalCount++;
        countShot(figures, event, true);
      }
      break;
    case 'card':
      if (event.cardColour === 'yellow' || event.cardColour === 'second_yellow') figures.yellowCardCount++;
      if (event.cardColour === 'red' || event.cardColour === 'second_yellow') figures.redCardCount++;
      break;
  }
}

/** Adds the counts and the heat grid of `addend` to `total`. */
export function addFigures(total: Figures, addend: Figures): void {
  for (const field of COUNT_FIELDS) total[field] += addend[field];
  total.heatGrid = total.heatGrid.map((count, cellIndex) => count + (addend.heatGrid[cellIndex] ?? 0));
}

/** Sets the fields of `figures` that follow from its counts. */
export function deriveFigures(figures: Figures): Figures {
  figures.passAccuracy = getPercentage(figures.completedPassCount, figures.passCount);
  figures.influenceScore = getInfluenceScore(figures);
  return figures;
}
