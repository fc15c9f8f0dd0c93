import { addMinutes } from 'date-fns';

import { FeedStore } from './FeedStore';
import { MATCH_STATUSES } from './records';
import { Season } from './Season';

const STARTED_AT = new Date('2026-03-14T15:20:30Z');

function startSeason() {
  const store = new FeedStore();
  return { store, season: new Season(store, STARTED_AT) };
}

describe('a season at its start', () => {
  const { store } = startSeason();
  const matches = store.listFiles().map(({ match }) => match);

  it('has a match in every status', () => {
    expect(new Set(matches.map(({ status }) => status))).toEqual(new Set(MATCH_STATUSES));
  });

  it('has the showcase match well into its second half', () => {
    expect(store.getMatch('showcase-live').file.match.minute).toBeGreaterThan(60);
  });

  it('has earlier meetings for the scheduled match', () => {
    const meetings = matches.filter(
      ({ homeTeamId, awayTeamId, status }) =>
        status === 'finished' && [homeTeamId, awayTeamId].sort().join() === 'ashmouth,thornley',
    );

    expect(meetings).toHaveLength(2);
  });
});

it('keeps two or more matches live for eight hours', () => {
  const { store, season } = startSeason();

  const liveCounts = Array.from({ length: 8 * 60 }, (_, minute) => {
    season.advanceTo(addMinutes(STARTED_AT, minute));
    return store.listFiles().filter(({ match }) => match.status === 'live').length;
  });

  expect(Math.min(...liveCounts)).toBeGreaterThanOrEqual(2);
});
