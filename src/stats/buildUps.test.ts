import type { MatchEvent } from '@/api/generated';
import { buildAnalysis, buildEvent } from '@/testing/builders';

import { getBuildUp } from './buildUps';

function getFirstBuildUp(...events: Partial<MatchEvent>[]) {
  const analysis = buildAnalysis(events.map(buildEvent));
  return getBuildUp(analysis, analysis.goals[0]!);
}

const listChainIds = (...events: Partial<MatchEvent>[]) =>
  getFirstBuildUp(...events).events.map(({ id }) => id);

it('keeps the last 10 events', () => {
  const passes = [...'abcdefghijkl'].map((id) => ({ id }));

  expect(listChainIds(...passes, { type: 'goal' })).toEqual([...'cdefghijkl']);
});

it("stops at an opponent's on-ball event", () => {
  expect(listChainIds({ id: 'a' }, { teamId: 'away' }, { id: 'b' }, { type: 'goal' })).toEqual(['b']);
});

it("continues past an opponent's card", () => {
  expect(listChainIds({ id: 'a' }, { teamId: 'away', type: 'card' }, { type: 'goal' })).toEqual(['a']);
});

it("stops at the period's start", () => {
  expect(listChainIds({ id: 'a' }, { id: 'b', period: 2 }, { type: 'goal', period: 2 })).toEqual(['b']);
});

it('follows the attackers before an own goal', () => {
  expect(listChainIds({ id: 'a', teamId: 'away' }, { type: 'goal', isOwnGoal: true })).toEqual(['a']);
});

it("rotates an own goal into the attackers' direction", () => {
  const { shot } = getFirstBuildUp({ type: 'goal', isOwnGoal: true, x: 5, y: 40, endX: 0, endY: 48 });

  expect(shot).toMatchObject({ x: 95, y: 60, endX: 100, endY: 52 });
});

it('counts the passes and the seconds of the move', () => {
  const buildUp = getFirstBuildUp(
    { type: 'tackle', minute: 9, second: 55 },
    { type: 'pass', second: 1 },
    { type: 'cross', second: 3 },
    { type: 'goal', second: 4 },
  );

  expect(buildUp).toMatchObject({ passCount: 2, durationSeconds: 9 });
});

it.each<[string, Partial<MatchEvent>[]]>([
  ['move', [{}, { type: 'goal' }]],
  ['penalty', [{ type: 'goal', setPiece: 'penalty' }]],
  ['freeKick', [{ type: 'goal', setPiece: 'free_kick' }]],
  ['ownGoal', [{ type: 'goal', isOwnGoal: true }]],
  ['rebound', [{ type: 'shot' }, { type: 'clearance', teamId: 'away' }, { type: 'goal', second: 3 }]],
  ['looseBall', [{ type: 'shot' }, { type: 'pass', teamId: 'away' }, { type: 'goal', second: 30 }]],
])('recognizes a goal of kind %s', (kind, events) => {
  expect(getFirstBuildUp(...events).kind).toBe(kind);
});
