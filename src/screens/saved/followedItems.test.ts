import type { Match } from '@/api/generated';
import { buildMatch } from '@/testing/builders';

import { buildFollowedItems } from './followedItems';

function listKeys(matches: Match[], matchIds = matches.map(({ id }) => id)) {
  const alerts = { notifyKickoff: true, notifyGoals: true, createdAt: '2027-01-01T00:00:00Z' };
  const followedMatches = matchIds.map((matchId) => ({ matchId, ...alerts }));
  return buildFollowedItems(followedMatches, matches).map(({ key }) => key.replace('match:', ''));
}

it('lists live matches, then the next fixtures, then the latest results', () => {
  const keys = listKeys([
    buildMatch({ id: 'old-result', status: 'finished', kickoffUtc: '2027-01-01T15:00:00Z' }),
    buildMatch({ id: 'new-result', status: 'finished', kickoffUtc: '2027-01-08T15:00:00Z' }),
    buildMatch({ id: 'later', status: 'scheduled', kickoffUtc: '2027-01-22T15:00:00Z' }),
    buildMatch({ id: 'next', status: 'scheduled', kickoffUtc: '2027-01-15T15:00:00Z' }),
    buildMatch({ id: 'interval', status: 'halftime' }),
  ]);
  expect(keys).toEqual([
    'live',
    'interval',
    'upcoming',
    'next',
    'later',
    'finished',
    'new-result',
    'old-result',
  ]);
});

it('keeps a followed match that the server no longer lists', () => {
  expect(listKeys([], ['removed'])).toEqual(['unavailable', 'removed']);
});
