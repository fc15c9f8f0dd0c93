import * as fc from 'fast-check';

import { FULL_MATCH_RANGE } from '@/stats';

import { getDraggedRange, getRangeBetween } from './rangeDrag';
import { createTimeScale } from './timeScale';

// 4 points a minute: the first half is 0 to 188, and the second 188 to 376.
const scale = createTimeScale({ width: 376, lastMinute: 90, gap: 0 });
const FIRST_HALF_HOUR = { startMinute: 0, endMinute: 30 };

test('a drag from the start handle moves only the start', () => {
  expect(getDraggedRange(scale, FULL_MATCH_RANGE, 0, 188)).toEqual({ startMinute: 46, endMinute: 90 });
});

test('a handle grabbed off centre moves by the distance dragged', () => {
  expect(getDraggedRange(scale, FIRST_HALF_HOUR, 135, 155)).toEqual({ startMinute: 0, endMinute: 35 });
});

test('a handle stops a minute short of the other', () => {
  expect(getDraggedRange(scale, FIRST_HALF_HOUR, 0, 300)).toEqual({ startMinute: 29, endMinute: 30 });
});

test('a drag from inside a partial range moves it whole, up to the end of the match', () => {
  expect(getDraggedRange(scale, FIRST_HALF_HOUR, 60, 900)).toEqual({ startMinute: 60, endMinute: 90 });
});

test('a drag across the full match selects the minutes that it covers', () => {
  expect(getDraggedRange(scale, FULL_MATCH_RANGE, 120, 40)).toEqual({ startMinute: 11, endMinute: 30 });
});

test('two fingers on one spot select a minute', () => {
  expect(getRangeBetween(scale, 80, 80)).toEqual({ startMinute: 21, endMinute: 22 });
});

test('any sequence of drags leaves a valid range', () => {
  const xArbitrary = fc.integer({ min: -50, max: 450 });
  fc.assert(
    fc.property(fc.array(fc.tuple(xArbitrary, xArbitrary), { minLength: 1 }), (drags) => {
      const { startMinute, endMinute } = drags.reduce(
        (range, [fromX, toX]) => getDraggedRange(scale, range, fromX, toX),
        FULL_MATCH_RANGE,
      );
      expect(startMinute).toBeGreaterThanOrEqual(0);
      expect(endMinute).toBeGreaterThan(startMinute);
      expect(endMinute).toBeLessThanOrEqual(90);
    }),
    { seed: 1 },
  );
});
