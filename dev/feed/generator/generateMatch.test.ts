import { FJORD_LEAGUE } from '../catalogue';
import { SHOWCASE_PLAY } from '../featuredMatches';
import type { FeedEvent } from '../records';
import { generateMatch } from './generateMatch';
import { getDistanceMetres, GOAL_CENTRE } from './geometry';

const MATCH_COUNT = 100;
const matches = Array.from({ length: MATCH_COUNT }, (_, seed) => generateMatch({ id: 'm1', seed }));
const allEvents = matches.flatMap((match) => match.events);

function selectByType(types: string[], events: FeedEvent[] = allEvents) {
  return events.filter((event) => types.includes(event.type));
}

function getMean(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

describe('generated matches', () => {
  it.each([
    { types: ['pass'], realMean: 910 },
    { types: ['cross'], realMean: 46 },
    { types: ['shot', 'goal', 'missed_penalty'], realMean: 24 },
    { types: ['goal'], realMean: 2.7 },
    { types: ['foul'], realMean: 26 },
    { types: ['card'], realMean: 4 },
  ])('average within 10% of $realMean events of $types', ({ types, realMean }) => {
    const mean = selectByType(types).length / MATCH_COUNT;

    expect(Math.abs(mean / realMean - 1)).toBeLessThan(0.1);
  });

  it('complete about 84% of passes', () => {
    const completions = selectByType(['pass']).map((pass) => Number(pass.outcome === 'success'));

    expect(getMean(completions)).toBeCloseTo(0.84, 2);
  });

  it('keep every point on the pitch', () => {
    const coordinates = allEvents.flatMap(({ x, y, endX, endY }) => [x, y, endX ?? 0, endY ?? 0]);

    expect(coordinates.filter((value) => !(value >= 0 && value <= 100))).toEqual([]);
  });

  it('take shots from within 35 metres', () => {
    const longShots = selectByType(['shot']).filter((shot) => getDistanceMetres(shot, GOAL_CENTRE) > 35);

    expect(longShots).toEqual([]);
  });

  it('continue a completed pass from near where it ended', () => {
    const gapsMetres = allEvents.flatMap((pass, index) => {
      const next = allEvents[index + 1];
      const isContinued = pass.type === 'pass' && pass.outcome === 'success' && next?.type === 'pass';
      return isContinued ? [getDistanceMetres({ x: pass.endX!, y: pass.endY! }, next)] : [];
    });

    expect(getMean(gapsMetres)).toBeLessThan(4);
  });

  it('keep the left-back on the left', () => {
    const leftBackEvents = allEvents.filter((event) => event.playerId === 'northbridge-3');

    expect(getMean(leftBackEvents.map((event) => event.y))).toBeLessThan(25);
  });

  it('give no event to a player who has left the pitch', () => {
    const lateEvents = matches.flatMap(({ events }) =>
      events.flatMap((exit, index) => {
        const hasLeft =
          exit.type === 'substitution' || (exit.type === 'card' && exit.cardColour !== 'yellow');
        return hasLeft ? events.slice(index + 1).filter((event) => event.playerId === exit.playerId) : [];
      }),
    );

    expect(lateEvents).toEqual([]);
  });
});

describe('generateMatch', () => {
  it('returns the same match for the same seed', () => {
    expect(generateMatch({ id: 'm1', seed: 0 })).toEqual(matches[0]);
  });

  it('ends on the requested score', () => {
    expect(generateMatch({ id: 'm1', score: [5, 3] }).match).toMatchObject({ homeScore: 5, awayScore: 3 });
  });

  it("records an own goal under the conceding team's id", () => {
    const { events, match } = generateMatch({
      id: 'm1',
      incidents: [{ type: 'own_goal', side: 'home', minute: 9 }],
    });

    expect(selectByType(['goal'], events)).toMatchObject([{ teamId: match.awayTeamId, isOwnGoal: true }]);
  });

  it('leaves shoot-out goals out of the score', () => {
    const { events, match } = generateMatch({ id: 'm1', score: [0, 0], shootoutScore: [3, 4] });

    expect(selectByType(['goal'], events)).toHaveLength(7);
    expect(match).toMatchObject({ homeScore: 0, awayScore: 0 });
  });

  it('has no passes at basic coverage', () => {
    const { events } = generateMatch({ id: 'm1', competition: FJORD_LEAGUE.competition });

    expect(selectByType(['pass'], events)).toEqual([]);
  });
});

describe('the showcase match', () => {
  const { events } = generateMatch({ id: 'showcase', ...SHOWCASE_PLAY });

  it('has over 1,500 events', () => {
    expect(events.length).toBeGreaterThan(1500);
  });

  it('has one correction', () => {
    expect(new Set(events.map((event) => event.id)).size).toBe(events.length - 1);
  });

  it.each([{ type: 'missed_penalty' }, { cardColour: 'red' }])('has an event with %o', (fields) => {
    expect(events).toContainEqual(expect.objectContaining(fields));
  });
});
