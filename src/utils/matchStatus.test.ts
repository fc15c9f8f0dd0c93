import { buildMatch } from '@/testing/builders';

import { getStatusDisplay, getTrailingSide } from './matchStatus';

const SHOOTOUT = { period: 5, homeScore: 1, awayScore: 1, homeShootoutScore: 3, awayShootoutScore: 4 };

test('first-half stoppage time shows as added minutes', () => {
  const match = buildMatch({ status: 'live', period: 1, minute: 46 });

  expect(getStatusDisplay(match, false)).toMatchObject({ kind: 'running', shortLabel: "45+2'" });
});

test('a live match shows its last known minute while offline', () => {
  const match = buildMatch({ status: 'live', period: 2, minute: 61 });

  expect(getStatusDisplay(match, true)).toMatchObject({ kind: 'frozen', shortLabel: "at 62'" });
});

test('a stale match shows the local time of its last update in place of a minute', () => {
  const updatedAt = new Date(2027, 0, 10, 15, 42).toISOString();
  const match = buildMatch({ status: 'live', minute: 40, isStale: true, updatedAt });

  expect(getStatusDisplay(match, false).label).toBe('No updates since 15:42');
});

test('a match decided in extra time shows AET', () => {
  expect(getStatusDisplay(buildMatch({ status: 'finished', period: 4 }), false).shortLabel).toBe('AET');
});

test('a match decided on penalties shows the shoot-out score', () => {
  const match = buildMatch({ status: 'finished', ...SHOOTOUT });

  expect(getStatusDisplay(match, false)).toMatchObject({ label: '3–4 on penalties', shortLabel: '3–4 pens' });
});

test('the loser of a shoot-out is the trailing side', () => {
  expect(getTrailingSide(buildMatch(SHOOTOUT))).toBe('home');
});
