import { abbreviateName, getSurname } from './names';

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
