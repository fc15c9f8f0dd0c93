import { buildPossessionSample } from '@/testing/builders';

import { smoothPossession } from './smoothPossession';

function smoothShares(sharesByMinute: Record<number, number>) {
  const samples = Object.entries(sharesByMinute).map(([minute, homeShare]) =>
    buildPossessionSample({ minute: Number(minute), homeShare }),
  );
  return smoothPossession(samples).map(({ homeShare }) => Number(homeShare.toFixed(2)));
}

test('a steady share is unchanged up to the ends of the period', () => {
  expect(smoothShares({ 1: 0.7, 2: 0.7, 3: 0.7 })).toEqual([0.7, 0.7, 0.7]);
});

test('a one-minute spike is shared with its neighbours', () => {
  expect(smoothShares({ 1: 0, 2: 1, 3: 0 })).toEqual([0.35, 0.36, 0.35]);
});

test('samples on either side of a long gap do not mix', () => {
  expect(smoothShares({ 1: 0.2, 30: 0.8 })).toEqual([0.2, 0.8]);
});
