import type { Match, MatchEvent } from '@/api/generated';
import type { ShareSubject } from '@/navigation/shareSubject';
import { FULL_MATCH_RANGE, RANGE_PRESETS, type EventFilter, type MinuteRange } from '@/stats';
import { buildEvent, buildEvents, buildMatch, buildPlayer, MATCH_ID } from '@/testing/builders';
import { buildMatchData } from '@/testing/buildMatchData';

import { buildScene } from './buildScene';

const players = [buildPlayer(), buildPlayer({ id: 'home-10', name: 'B. Müller', shirtNumber: 10 })];
const wholeMatch = { matchId: MATCH_ID, range: FULL_MATCH_RANGE };

function build(subject: ShareSubject, events: MatchEvent[], match?: Match) {
  const data = buildMatchData({ events, players, match });
  return buildScene(subject, [data, data]);
}

function chalkboard(filter: Partial<EventFilter> = {}, range: MinuteRange = FULL_MATCH_RANGE): ShareSubject {
  return {
    ...wholeMatch,
    kind: 'chalkboard',
    range,
    filter: { teamId: 'home', categories: ['passes'], ...filter },
  };
}

function listFigures(scene: ReturnType<typeof build>, progress = 1, panelIndex = 0) {
  return scene?.panels[panelIndex]?.getFrame(progress).figures.map(({ value, label }) => `${value} ${label}`);
}

describe('a chalkboard', () => {
  const passes = [...buildEvents(3), buildEvent({ outcome: 'fail', period: 2, minute: 60 })];

  it("says how many of a player's passes were completed", () => {
    expect(build(chalkboard({ playerId: 'home-9' }), passes)?.text).toBe(
      'Striker completed 3 of 4 passes against Moorland.',
    );
  });

  it('counts passes by outcome', () => {
    expect(listFigures(build(chalkboard(), passes))).toEqual(['3 Completed', '1 Failed', '75% Accuracy']);
  });

  it('shows length in place of accuracy when one outcome is filtered out', () => {
    expect(listFigures(build(chalkboard({ outcome: 'success' }), passes))).toEqual([
      '3 Completed',
      '– Average length',
    ]);
  });

  it('names the period, outcome and zone', () => {
    const zone = { area: { kind: 'third', third: 'middle' }, point: 'start' } as const;
    const scene = build(chalkboard({ outcome: 'fail', zone }, RANGE_PRESETS.secondHalf), passes);
    expect(scene?.heading.conditions).toEqual(['2nd half', 'Unsuccessful', 'Starting in middle third']);
  });

  it('names a passing pair', () => {
    const scene = build(chalkboard({ passPair: ['home-9', 'home-10'] }), [
      buildEvent(),
      buildEvent({ playerId: 'home-10' }),
    ]);
    expect(scene?.heading.conditions).toEqual(['Between Striker and Müller']);
  });

  it('says how far a live match has got', () => {
    const scene = build(chalkboard(), passes, buildMatch({ status: 'live', period: 2, minute: 61 }));
    expect(scene?.text).toBe("Harbour completed 3 of 4 passes against Moorland (after 62').");
  });

  it.each([
    ['shot', 'Harbour had 1 shot worth 0.73 xG against Moorland.'],
    ['goal', 'Harbour scored once from 1 shot worth 0.73 xG against Moorland.'],
  ] as const)('describes a %s', (type, expectedText) => {
    const scene = build(chalkboard({ categories: ['shots'] }), [buildEvent({ type, setPiece: 'penalty' })]);
    expect(scene?.text).toBe(expectedText);
  });

  it('counts up in match order', () => {
    expect(listFigures(build(chalkboard(), passes), 0.5)).toEqual([
      '2 Completed',
      '0 Failed',
      '100% Accuracy',
    ]);
  });

  it('runs its clock through first-half stoppage time, and ends without one', () => {
    const events = [
      buildEvent({ minute: 0 }),
      buildEvent({ minute: 46 }),
      buildEvent({ period: 2, minute: 45 }),
      buildEvent({ period: 2, minute: 89 }),
    ];
    const panel = build(chalkboard(), events)?.panels[0];
    expect([0, 0.5, 0.75, 1].map((progress) => panel?.getFrame(progress).clock)).toEqual([
      "1'",
      "45+2'",
      "46'",
      null,
    ]);
  });

  it('names the scorer beside the clock as a goal appears', () => {
    const scene = build(chalkboard({ categories: ['shots'] }), [buildEvent({ type: 'goal' }), buildEvent()]);
    expect(scene?.panels[0].getFrame(0.5).clock).toBe("11' · Goal! Striker");
  });

  it('names its file in plain letters', () => {
    const scene = build(chalkboard({ playerId: 'home-10' }), [buildEvent({ playerId: 'home-10' })]);
    expect(scene?.fileStem).toBe('chalkline-muller-passes');
  });

  it('keeps a letter without a decomposition in its file name', () => {
    const data = buildMatchData({ events: passes, players: [buildPlayer({ name: 'K. Sørensen' })] });
    const scene = buildScene(chalkboard({ playerId: 'home-9' }), [data, data]);
    expect(scene?.fileStem).toBe('chalkline-sorensen-passes');
  });

  it('names in full a player who shares a surname with a team-mate', () => {
    const brothers = [buildPlayer(), buildPlayer({ id: 'home-10', name: 'B. Striker' })];
    const data = buildMatchData({ events: passes, players: brothers });
    expect(buildScene(chalkboard({ playerId: 'home-9' }), [data, data])?.text).toMatch(/^A\. Striker /);
  });
});

it('splits the halves into two panels', () => {
  const events = [...buildEvents(2), buildEvent({ period: 2, minute: 50, outcome: 'fail' })];
  const scene = build(
    { kind: 'halves', matchId: MATCH_ID, filter: { teamId: 'home', categories: ['passes'] } },
    events,
  );
  expect(scene?.text).toBe(
    'Harbour completed 2 of 2 passes in the 1st half against Moorland, and completed 0 of 1 pass in the 2nd.',
  );
});

it('takes each side of a comparison from its own match', () => {
  const [left, right] = [
    { matchId: 'first', teamId: 'home' },
    { matchId: 'second', teamId: 'home' },
  ];
  const scene = buildScene(
    { kind: 'comparison', left, right, categories: ['passes'], range: FULL_MATCH_RANGE },
    [buildMatchData({ events: buildEvents(2) }), buildMatchData({ events: buildEvents(5) })],
  );
  expect([listFigures(scene, 1, 0)?.[0], listFigures(scene, 1, 1)?.[0]]).toEqual([
    '2 Completed',
    '5 Completed',
  ]);
});

describe('a move of two passes and a goal', () => {
  const goal = buildEvent({ type: 'goal', second: 9, x: 90 });
  const events = [buildEvent({ second: 1 }), buildEvent({ playerId: 'home-10', second: 5 }), goal];

  it("gives a player's highlights", () => {
    expect(build({ ...wholeMatch, kind: 'player', playerId: 'home-10' }, events)?.text).toBe(
      'Müller against Moorland: 1 action, 1 assist, 1 chance and an influence score of 3.0.',
    );
  });

  it('ranks the team by influence', () => {
    const scene = build({ ...wholeMatch, kind: 'influence', teamId: 'home' }, events);
    expect(scene?.text).toBe('Most influential for Harbour against Moorland: Striker and Müller.');
  });

  it('names the top pair of the pass network', () => {
    const scene = build({ ...wholeMatch, kind: 'passNetwork', teamId: 'home' }, events);
    expect(scene?.text).toBe('Striker and Müller exchanged 2 passes, the most for Harbour against Moorland.');
  });

  it('captions the step of the build-up that is playing', () => {
    const scene = build({ kind: 'buildUp', matchId: MATCH_ID, goalEventId: goal.id }, events);
    expect(scene?.panels[0].getFrame(0).clock).toBe("11' · Striker finds Müller");
  });
});

it.each<ShareSubject>([
  chalkboard(),
  { kind: 'halves', matchId: MATCH_ID, filter: { teamId: 'home', categories: ['shots'] } },
  { ...wholeMatch, kind: 'player', playerId: 'home-9' },
  { ...wholeMatch, kind: 'influence', teamId: 'home' },
  { ...wholeMatch, kind: 'passNetwork', teamId: 'home' },
  { kind: 'buildUp', matchId: MATCH_ID, goalEventId: 'retracted' },
])('has no $kind scene without events', (subject) => {
  expect(build(subject, [])).toBeNull();
});
