import type { EventFilter } from '@/stats';
import { buildMatch, buildPlayer } from '@/testing/builders';

import { listConditions, resolveFilter, selectSubject, toggleCategory, toggleCell } from './filters';

const data = { match: buildMatch(), playersById: new Map([['home-9', buildPlayer()]]) };
const PAIR_FILTER: EventFilter = { teamId: 'home', categories: ['passes'], passPair: ['home-9', 'home-8'] };

describe('resolveFilter', () => {
  it("starts a subscriber on the home team's passes", () => {
    expect(resolveFilter(undefined, data, true)).toEqual({ teamId: 'home', categories: ['passes'] });
  });

  it("reduces any filter to its team's shots on the free tier", () => {
    const requested: EventFilter = {
      ...PAIR_FILTER,
      teamId: 'away',
      playerId: 'away-9',
      outcome: 'fail',
      zone: { area: { kind: 'box' }, point: 'end' },
    };

    expect(resolveFilter(requested, data, false)).toStrictEqual({ teamId: 'away', categories: ['shots'] });
  });

  it('replaces a team that is not in the match', () => {
    expect(resolveFilter({ teamId: 'other', categories: [] }, data, true).teamId).toBe('home');
  });

  it('drops a player of the other team', () => {
    expect(
      resolveFilter({ teamId: 'away', playerId: 'home-9', categories: [] }, data, true).playerId,
    ).toBeUndefined();
  });

  it('lists categories once each, in the order of the chips', () => {
    const { categories } = resolveFilter(
      { teamId: 'home', categories: ['fouls', 'passes', 'fouls'] },
      data,
      true,
    );

    expect(categories).toEqual(['passes', 'fouls']);
  });
});

it('ends a pass pair when a category is added', () => {
  expect(toggleCategory(PAIR_FILTER, 'shots')).toEqual({ teamId: 'home', categories: ['passes', 'shots'] });
});

it('ends a pass pair when the team changes', () => {
  expect(selectSubject(PAIR_FILTER, 'away')).toEqual({ teamId: 'away', categories: ['passes'] });
});

describe('toggleCell', () => {
  it('replaces a named area with the cell', () => {
    expect(toggleCell({ kind: 'box' }, 3)).toEqual({ kind: 'cells', cells: [3] });
  });

  it('removes the zone with its last cell', () => {
    expect(toggleCell({ kind: 'cells', cells: [3] }, 3)).toBeUndefined();
  });
});

test('a pass pair tells apart two players with one surname', () => {
  const playersById = new Map([
    ...data.playersById,
    ['home-8', buildPlayer({ id: 'home-8', name: 'B. Striker' })],
  ]);

  expect(listConditions(PAIR_FILTER, playersById)[0]?.label).toBe('A. Striker and B. Striker');
});
