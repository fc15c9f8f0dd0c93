import type { MatchEvent } from '@/api/generated';
import { buildAnalysis, buildEvent } from '@/testing/builders';

import { countCategory, selectEvents, type EventFilter } from './eventFilter';
import { FULL_MATCH_RANGE, RANGE_PRESETS } from './ranges';

/** Returns the indices of the `events` that `filter` selects. */
function selectIndices(
  events: Partial<MatchEvent>[],
  filter: Partial<EventFilter>,
  range = FULL_MATCH_RANGE,
) {
  const analysis = buildAnalysis(events.map((event, index) => buildEvent({ ...event, id: String(index) })));
  const selected = selectEvents(analysis, { teamId: 'home', categories: ['passes'], ...filter }, range);
  return selected.map((event) => Number(event.id));
}

it('selects one team', () => {
  expect(selectIndices([{ teamId: 'away' }, { teamId: 'home' }], {})).toEqual([1]);
});

it('selects one player', () => {
  expect(selectIndices([{ playerId: 'a' }, { playerId: 'b' }], { playerId: 'b' })).toEqual([1]);
});

it('selects the range', () => {
  expect(selectIndices([{}, { period: 2, minute: 93 }], {}, RANGE_PRESETS.secondHalf)).toEqual([1]);
});

it('includes goals and missed penalties in shots, but no own goal', () => {
  const events = [{ type: 'goal' }, { type: 'missed_penalty' }, { type: 'goal', isOwnGoal: true }] as const;

  expect(selectIndices([...events], { categories: ['shots'] })).toEqual([0, 1]);
});

it('lists a pass once when it is in two selected categories', () => {
  expect(selectIndices([{}, { type: 'shot' }], { categories: ['passes', 'chances'] })).toEqual([0]);
});

it('selects an outcome', () => {
  expect(selectIndices([{ outcome: 'success' }, { outcome: 'fail' }], { outcome: 'fail' })).toEqual([1]);
});

it('selects the third where an event starts', () => {
  const zone = { area: { kind: 'third', third: 'middle' }, point: 'start' } as const;

  expect(selectIndices([{ x: 33 }, { x: 34 }, { x: 66 }, { x: 67 }], { zone })).toEqual([1, 2]);
});

it('selects events that end in the box', () => {
  const events = [
    { x: 90, endX: 70, endY: 50 },
    { x: 70, endX: 90, endY: 50 },
    { x: 70, endX: 90, endY: 10 },
  ];

  expect(selectIndices(events, { zone: { area: { kind: 'box' }, point: 'end' } })).toEqual([1]);
});

it('treats an event without an end point as ending where it starts', () => {
  expect(selectIndices([{ x: 90 }], { zone: { area: { kind: 'box' }, point: 'end' } })).toEqual([0]);
});

it('selects grid cells', () => {
  const events = [
    { x: 0, y: 0 },
    { x: 50, y: 50 },
    { x: 100, y: 100 },
  ];

  expect(
    selectIndices(events, { zone: { area: { kind: 'cells', cells: [0, 23] }, point: 'start' } }),
  ).toEqual([0, 2]);
});

it('selects the passes of a pair in both directions', () => {
  const events = ['a', 'b', 'a', 'c', 'b'].map((playerId) => ({ playerId }));

  expect(selectIndices(events, { passPair: ['a', 'b'] })).toEqual([0, 1]);
});

it('counts a category by outcome', () => {
  const { events } = buildAnalysis([
    buildEvent({ type: 'goal', outcome: 'none' }),
    buildEvent({ type: 'shot', outcome: 'fail' }),
    buildEvent({ type: 'pass' }),
  ]);

  expect(countCategory(events, 'shots')).toEqual({ totalCount: 2, successCount: 1, failCount: 1 });
});
