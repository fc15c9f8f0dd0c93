import { buildAnalysis, buildEvent, buildPlayer } from '@/testing/builders';

import { FULL_MATCH_RANGE, RANGE_PRESETS } from './ranges';
import { getAveragePositions, getPassNetwork } from './teamShape';

const buildPlayers = (ids: string) => [...ids].map((id) => buildPlayer({ id }));

describe('getAveragePositions', () => {
  it('averages the start points of on-ball events', () => {
    const analysis = buildAnalysis([
      buildEvent({ playerId: 'a', x: 20, y: 10 }),
      buildEvent({ playerId: 'a', x: 40, y: 30 }),
      buildEvent({ playerId: 'a', x: 0, y: 0, type: 'card' }),
    ]);

    expect(getAveragePositions(analysis, buildPlayers('a'), 'home', FULL_MATCH_RANGE)).toMatchObject([
      { x: 30, y: 20, actionCount: 2 },
    ]);
  });

  it.each([
    { range: FULL_MATCH_RANGE, omittedId: 'z' },
    { range: RANGE_PRESETS.secondHalf, omittedId: 'a' },
  ])('keeps the eleven who played most of $range.startMinute-$range.endMinute', ({ range, omittedId }) => {
    const players = [...buildPlayers('abcdefghijk'), buildPlayer({ id: 'z', isStarter: false })];
    const analysis = buildAnalysis([
      ...players.map(({ id }) => buildEvent({ playerId: id, period: 2, minute: 50 })),
      buildEvent({ type: 'substitution', playerId: 'a', relatedPlayerId: 'z', period: 2, minute: 54 }),
      buildEvent({ playerId: 'b', period: 2, minute: 89 }),
    ]);

    const shownPlayers = getAveragePositions(analysis, players, 'home', range).map(({ player }) => player);

    expect(players.filter((player) => !shownPlayers.includes(player))).toMatchObject([{ id: omittedId }]);
  });
});

describe('getPassNetwork', () => {
  it('adds both directions of a pair and lists the most frequent pair first', () => {
    const analysis = buildAnalysis([...'acbcb'].map((playerId) => buildEvent({ playerId })));

    expect(
      getPassNetwork(analysis, buildPlayers('abc'), 'home', FULL_MATCH_RANGE).combinations,
    ).toMatchObject([
      { players: [{ id: 'c' }, { id: 'b' }], passCount: 3, firstToSecondCount: 2 },
      { players: [{ id: 'a' }, { id: 'c' }], passCount: 1, firstToSecondCount: 1 },
    ]);
  });

  it('leaves out crosses and failed passes', () => {
    const analysis = buildAnalysis([
      buildEvent({ playerId: 'a', type: 'cross' }),
      buildEvent({ playerId: 'b', outcome: 'fail' }),
      buildEvent({ playerId: 'a' }),
    ]);

    expect(getPassNetwork(analysis, buildPlayers('ab'), 'home', FULL_MATCH_RANGE).combinations).toEqual([]);
  });
});
