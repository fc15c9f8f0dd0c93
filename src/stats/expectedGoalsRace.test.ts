import { buildAnalysis, buildEvent } from '@/testing/builders';

import { getExpectedGoalsRace } from './expectedGoalsRace';
import { RANGE_PRESETS } from './ranges';

const analysis = buildAnalysis([
  buildEvent({ type: 'missed_penalty' }),
  buildEvent({ type: 'goal', isOwnGoal: true }),
  buildEvent({ type: 'goal', setPiece: 'penalty', period: 2, minute: 60 }),
]);

it("accumulates a team's xG and marks its goals", () => {
  expect(getExpectedGoalsRace(analysis).home).toMatchObject([
    { total: 0.73, isGoal: false },
    { total: 1.46, isGoal: true },
  ]);
});

it('marks an own goal on the line of the team credited, without xG', () => {
  expect(getExpectedGoalsRace(analysis).away).toMatchObject([{ total: 0, isGoal: true }]);
});

it('starts from 0 at the start of a range', () => {
  expect(getExpectedGoalsRace(analysis, RANGE_PRESETS.secondHalf).home).toMatchObject([{ total: 0.73 }]);
});
