import { buildMatch, buildPlayer } from '@/testing/builders';

import { buildPickerItems } from './pickerItems';

const firstMatch = {
  match: buildMatch({ id: 'first' }),
  players: [
    buildPlayer({ id: 'p1', name: 'Z. Kovačić', teamId: 'home' }),
    buildPlayer({ id: 'p2', name: 'S. Møller', teamId: 'away' }),
  ],
};

const listKeys = (sources: Partial<Parameters<typeof buildPickerItems>[0]>) =>
  buildPickerItems({ kind: 'player', searchText: '', firstMatch, searchResults: [], ...sources })
    .filter((item) => item.type !== 'heading')
    .map((item) => item.key);

test.each([
  ['KOVACIC', 'first p1'],
  ['moller', 'first p2'],
])('searching for %s ignores accents and letter case', (searchText, expectedKey) => {
  expect(listKeys({ searchText })).toEqual([expectedKey]);
});

test('the first match is not repeated when the search finds it too', () => {
  expect(listKeys({ searchResults: [firstMatch] })).toEqual(['first p1', 'first p2']);
});

test('a match found without a matching player leads to its lineup', () => {
  const searchResults = [{ match: buildMatch({ id: 'other' }), players: [] }];

  expect(
    buildPickerItems({ kind: 'player', searchText: '', firstMatch: undefined, searchResults }),
  ).toMatchObject([{ type: 'lineup', key: 'other' }]);
});

test('a comparison of teams lists both teams of each match', () => {
  const searchResults = [{ match: buildMatch({ id: 'other' }), players: [] }];

  expect(listKeys({ kind: 'team', searchResults })).toEqual([
    'first home',
    'first away',
    'other home',
    'other away',
  ]);
});
