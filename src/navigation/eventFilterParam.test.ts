import { parseEventFilter } from './eventFilterParam';

it('parses a filter with every part', () => {
  const filter = {
    teamId: 'home',
    playerId: 'home-9',
    categories: ['passes'],
    outcome: 'fail',
    zone: { area: { kind: 'cells', cells: [0, 23] }, point: 'end' },
    passPair: ['home-9', 'home-8'],
  };

  expect(parseEventFilter(JSON.stringify(filter))).toEqual(filter);
});

it.each([
  ['text that is not JSON', '{teamId'],
  ['an unknown category', '{"teamId":"home","categories":["headers"]}'],
  [
    'a cell outside the grid',
    '{"teamId":"home","categories":[],"zone":{"point":"end","area":{"kind":"cells","cells":[24]}}}',
  ],
])('ignores %s', (_description, json) => {
  expect(parseEventFilter(json)).toBeUndefined();
});
