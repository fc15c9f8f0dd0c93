import type { MatchEvent } from '@/api/generated';
import { buildAnalysis, buildEvent, buildEvents, buildPlayer } from '@/testing/builders';

import { aggregateRange, getTeamFigures, rankPlayers } from './aggregate';
import { getInfluenceBreakdown } from './influence';
import { FULL_MATCH_RANGE, RANGE_PRESETS } from './ranges';

const aggregate = (events: MatchEvent[], range = FULL_MATCH_RANGE) =>
  aggregateRange(buildAnalysis(events), range);
const getHomeFigures = (events: MatchEvent[], range = FULL_MATCH_RANGE) =>
  getTeamFigures(aggregate(events, range), 'home');

describe('passAccuracy', () => {
  it('is 80 for 240 of 300 passes', () => {
    const events = [...buildEvents(240, { outcome: 'success' }), ...buildEvents(60, { outcome: 'fail' })];

    expect(getHomeFigures(events).passAccuracy).toBe(80);
  });

  it('rounds a half up', () => {
    const events = [...buildEvents(29, { outcome: 'success' }), ...buildEvents(171, { outcome: 'fail' })];

    expect(getHomeFigures(events).passAccuracy).toBe(15);
  });

  it('is null with crosses only', () => {
    expect(getHomeFigures([buildEvent({ type: 'cross' })]).passAccuracy).toBeNull();
  });
});

it.each<[string, Partial<MatchEvent>, object]>([
  ['a pass from x = 66', { x: 66 }, { finalThirdPassCount: 0, influenceScore: 0 }],
  ['a pass from x = 67', { x: 67 }, { finalThirdPassCount: 1, influenceScore: 1 }],
  ['a won take-on', { type: 'take_on' }, { completedTakeOnCount: 1, influenceScore: 2 }],
  ['a won tackle', { type: 'tackle' }, { successfulTackleCount: 1, influenceScore: 1.5 }],
  ['a lost tackle', { type: 'tackle', outcome: 'fail' }, { tackleCount: 1, influenceScore: 0 }],
  ['a foul', { type: 'foul' }, { foulCount: 1, influenceScore: -1 }],
  ['a saved penalty', { type: 'missed_penalty' }, { shotOnTargetCount: 1, influenceScore: 4 }],
  ['a goal', { type: 'goal', outcome: 'none' }, { shotCount: 1, goalCount: 1, influenceScore: 12 }],
  ['an own goal', { type: 'goal', isOwnGoal: true }, { ownGoalCount: 1, goalCount: 0, shotCount: 0 }],
  ['a second yellow', { type: 'card', cardColour: 'second_yellow' }, { yellowCardCount: 1, redCardCount: 1 }],
  ['a substitution', { type: 'substitution' }, { actionCount: 0 }],
])('counts %s', (_name, event, expected) => {
  expect(getHomeFigures([buildEvent(event)])).toMatchObject(expected);
});

it('fills the heat grid row by row, with 100 in the last cell', () => {
  const { heatGrid } = getHomeFigures([buildEvent({ x: 20, y: 25 }), buildEvent({ x: 100, y: 100 })]);

  expect(heatGrid.flatMap((count, cellIndex) => (count > 0 ? cellIndex : []))).toEqual([7, 23]);
});

it('counts an event without a player for the team only', () => {
  const result = aggregate([buildEvent({ playerId: null })]);

  expect(result).toMatchObject({ teams: { home: { passCount: 1 } } });
  expect(result.players).toEqual({});
});

it('counts a chance in the minute of the pass when the shot is outside the range', () => {
  const events = [buildEvent({ minute: 9, second: 59 }), buildEvent({ type: 'shot', minute: 10 })];

  expect(getHomeFigures(events, { startMinute: 0, endMinute: 10 })).toMatchObject({
    chanceCreatedCount: 1,
    shotCount: 0,
  });
});

it('leaves first-half stoppage time out of the second half', () => {
  expect(getHomeFigures([buildEvent({ period: 1, minute: 47 })], RANGE_PRESETS.secondHalf).passCount).toBe(0);
});

it('breaks influence down into the terms that occurred', () => {
  const figures = getHomeFigures([buildEvent({ type: 'tackle' }), buildEvent({ type: 'interception' })]);

  expect(getInfluenceBreakdown(figures)).toEqual([{ key: 'ballsWon', count: 2, weight: 1.5, points: 3 }]);
});

it('ranks the players who were on the ball by influence', () => {
  const players = ['defender', 'scorer', 'unused'].map((id) => buildPlayer({ id }));
  const result = aggregate([
    buildEvent({ type: 'tackle', playerId: 'defender' }),
    buildEvent({ type: 'goal', playerId: 'scorer' }),
  ]);

  expect(rankPlayers(result, players).map(({ player }) => player.id)).toEqual(['scorer', 'defender']);
});
