import { fromSavedSelection, toSavedSelection, type Comparison } from './comparison';

test('a saved selection reopens as the same comparison and range', () => {
  const comparison: Comparison = {
    kind: 'player',
    left: { matchId: 'first', subjectId: 'p1' },
    right: { matchId: 'second', subjectId: 'p1' },
    categories: ['passes', 'tackles'],
  };
  const range = { startMinute: 12, endMinute: 61 };

  expect(fromSavedSelection(toSavedSelection(comparison, range))).toEqual({ comparison, range });
});
