import { buildPlayer } from '@/testing/builders';

import { abbreviateName, getShortName, getSurname } from './names';

test.each([
  ['France', 'FRA'],
  ['Man City', 'MCI'],
  ['Crystal Palace', 'CRY'],
  ['FC Köln', 'KÖL'],
  ['Schalke 04', 'SCH'],
  ['Динамо', 'ДИН'],
  ['浦和レッズ', '浦'],
  ['1860', '186'],
])('abbreviates %s as %s', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test.each([
  ['L. Modrić', 'Modrić'],
  ['J. P. van Hecke', 'van Hecke'],
  ['Kevin De Bruyne', 'De Bruyne'],
  ['Isco', 'Isco'],
])('the surname of %s is %s', (name, expected) => {
  expect(getSurname(name)).toBe(expected);
});

describe('getShortName', () => {
  const player = buildPlayer({ id: 'a', name: 'D. Silva' });

  it('keeps the full name when a team-mate shares the surname', () => {
    expect(getShortName(player, [player, buildPlayer({ id: 'b', name: 'B. Silva' })])).toBe('D. Silva');
  });

  it('gives the surname when only an opponent shares it', () => {
    expect(getShortName(player, [player, buildPlayer({ id: 'b', name: 'B. Silva', teamId: 'away' })])).toBe(
      'Silva',
    );
  });
});
