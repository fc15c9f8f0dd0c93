import type { MatchEvent } from '@/api/generated';
import { buildAnalysis, buildEvent } from '@/testing/builders';

import { getOpenPlayExpectedGoals } from './expectedGoals';
import { getMomentum } from './momentum';

const CLOSE_SHOT = { type: 'shot', x: 95 } as const;

const getValueAt = (minute: number, ...events: Partial<MatchEvent>[]) =>
  getMomentum(buildAnalysis(events.map(buildEvent))).find((point) => point.minute === minute)?.value;

it('caps the threat of a minute at 0.1', () => {
  expect(getValueAt(1, { ...CLOSE_SHOT, minute: 0 }, { ...CLOSE_SHOT, minute: 0 })).toBeCloseTo(0.1);
});

it('is negative when the away team threatens', () => {
  expect(getValueAt(1, { ...CLOSE_SHOT, minute: 0, teamId: 'away' })).toBeCloseTo(-0.1);
});

it('rates a completed pass by its end point', () => {
  expect(getValueAt(1, { minute: 0, endX: 80, endY: 50 })).toBeCloseTo(
    getOpenPlayExpectedGoals({ x: 80, y: 50 }),
    6,
  );
});

it('ignores a failed pass', () => {
  expect(getValueAt(1, { minute: 0, endX: 95, endY: 50, outcome: 'fail' })).toBe(0);
});

it('weights a threat by its age over four minutes', () => {
  const events = [{ ...CLOSE_SHOT, minute: 9 }, { minute: 20 }];

  expect([10, 13, 14].map((minute) => getValueAt(minute, ...events)?.toFixed(4))).toEqual([
    '0.0350',
    '0.0165',
    '0.0000',
  ]);
});

it('does not carry over into the next period', () => {
  expect(getValueAt(46, { ...CLOSE_SHOT, minute: 44 }, { period: 2, minute: 45 })).toBe(0);
});

it('ends at the latest event of a live match', () => {
  expect(getMomentum(buildAnalysis([buildEvent({ period: 2, minute: 61 })]))).toHaveLength(62);
});
