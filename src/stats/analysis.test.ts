import { buildAnalysis, buildEvent } from '@/testing/builders';

import { selectGoals } from './analysis';
import { RANGE_PRESETS } from './ranges';

it('credits an own goal to the opponent in the running score', () => {
  const { goals } = buildAnalysis([
    buildEvent({ type: 'goal', teamId: 'home' }),
    buildEvent({ type: 'goal', teamId: 'home', isOwnGoal: true }),
  ]);

  expect(goals).toMatchObject([
    { teamId: 'home', homeScore: 1, awayScore: 0 },
    { teamId: 'away', homeScore: 1, awayScore: 1 },
  ]);
});

it('links a goal to its assist', () => {
  const { goals } = buildAnalysis([buildEvent({ id: 'pass', playerId: 'a' }), buildEvent({ type: 'goal' })]);

  expect(goals[0]?.assist?.id).toBe('pass');
});

it('keeps the shoot-out out of the events and goals', () => {
  const analysis = buildAnalysis([buildEvent({ type: 'goal', period: 5, minute: 121 })]);

  expect(analysis).toMatchObject({ events: [], goals: [] });
});

it('tallies the shoot-out kick by kick', () => {
  const { shootoutKicks } = buildAnalysis([
    buildEvent({ type: 'missed_penalty', teamId: 'home', period: 5 }),
    buildEvent({ type: 'goal', teamId: 'away', period: 5 }),
  ]);

  expect(shootoutKicks).toMatchObject([
    { isScored: false, homeScore: 0, awayScore: 0 },
    { isScored: true, homeScore: 0, awayScore: 1 },
  ]);
});

it('ends at minute 120 once extra time has an event', () => {
  expect(buildAnalysis([buildEvent({ period: 3, minute: 90 })]).lastMinute).toBe(120);
});

it('selects a first-half stoppage goal for the first half only', () => {
  const analysis = buildAnalysis([buildEvent({ type: 'goal', period: 1, minute: 50 })]);

  expect(selectGoals(analysis, RANGE_PRESETS.firstHalf)).toHaveLength(1);
  expect(selectGoals(analysis, RANGE_PRESETS.secondHalf)).toHaveLength(0);
});
