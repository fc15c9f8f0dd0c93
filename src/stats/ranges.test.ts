import { buildPossessionSample } from '@/testing/builders';

import { clampRange, findRangePreset, FULL_MATCH_RANGE, getHomePossession, RANGE_PRESETS } from './ranges';

describe('clampRange', () => {
  it.each([
    ['limits a range to 0-130', [-5, 200], [0, 130]],
    ['rounds to whole minutes', [10.4, 20.6], [10, 21]],
    ['snaps a shorter selection to 1 minute', [30, 30.2], [30, 31]],
    ['snaps backward at the upper limit', [130, 130], [129, 130]],
    ['keeps the start of a reversed range', [60, 20], [60, 61]],
  ] as const)('%s', (_name, [startMinute, endMinute], expected) => {
    expect(clampRange({ startMinute, endMinute })).toEqual({
      startMinute: expected[0],
      endMinute: expected[1],
    });
  });
});

describe('findRangePreset', () => {
  it('treats 0-90 as the full match without extra time', () => {
    expect(findRangePreset({ startMinute: 0, endMinute: 90 }, 90)).toBe('fullMatch');
  });

  it('does not treat 0-90 as the full match with extra time', () => {
    expect(findRangePreset({ startMinute: 0, endMinute: 90 }, 120)).toBeNull();
  });

  it('does not treat the last minute of regular time as extra time', () => {
    expect(findRangePreset({ startMinute: 89, endMinute: 90 }, 90)).toBeNull();
  });

  it('recognizes the second half', () => {
    expect(findRangePreset({ startMinute: 46, endMinute: 90 }, 120)).toBe('secondHalf');
  });
});

describe('getHomePossession', () => {
  it('averages the samples in the range, both ends included', () => {
    const samples = [
      buildPossessionSample({ minute: 45, homeShare: 1 }),
      buildPossessionSample({ minute: 46, homeShare: 0.2 }),
      buildPossessionSample({ minute: 90, homeShare: 0.6 }),
    ];

    expect(getHomePossession(samples, RANGE_PRESETS.secondHalf)).toBeCloseTo(0.4);
  });

  it('returns null without samples', () => {
    expect(getHomePossession([], FULL_MATCH_RANGE)).toBeNull();
  });
});
