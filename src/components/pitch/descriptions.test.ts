import type { MatchEvent } from '@/api/generated';
import { buildAnalysis, buildEvent, buildEvents, buildPlayer } from '@/testing/builders';

import { describeCount, describeEvent, describeHeadline, summarizeEvents } from './descriptions';

function analyze(events: MatchEvent[]) {
  return buildAnalysis(events).events;
}

describe('describeEvent', () => {
  it.each<[Partial<MatchEvent>, string]>([
    [{ endX: 70, endY: 50 }, 'Forward pass · Completed · 21 m'],
    [{ endX: 55, endY: 75, outcome: 'fail' }, 'Sideways pass · Failed · 18 m'],
    [{ endX: 40, endY: 50 }, 'Backward pass · Completed · 11 m'],
    [{ type: 'tackle', outcome: 'fail' }, 'Tackle · Lost'],
    [{ type: 'foul', outcome: 'fail' }, 'Foul'],
    [{ type: 'goal', outcome: 'none', setPiece: 'penalty' }, 'Goal · penalty · 0.73 xG'],
    [{ type: 'missed_penalty' }, 'Saved · penalty · 0.73 xG'],
  ])('describes %j as "%s"', (overrides, expected) => {
    const [event] = analyze([buildEvent(overrides)]);

    expect(describeEvent(event!, buildPlayer()).detail).toBe(expected);
  });

  it('names an unknown player and a stoppage minute', () => {
    const [event] = analyze([buildEvent({ playerId: null, minute: 46 })]);

    expect(describeEvent(event!, undefined).title).toBe("Unknown player · 45+2'");
  });
});

it('counts one category by its name, and several as events', () => {
  const events = analyze(buildEvents(1));

  expect(describeCount(events, ['passes'])).toBe('1 pass');
  expect(describeCount(events, ['passes', 'shots'])).toBe('1 event');
});

it('gives the accuracy of passes as the headline', () => {
  const events = analyze([...buildEvents(4), buildEvent({ outcome: 'fail' })]);

  expect(describeHeadline(events, ['passes'])).toBe('80% accuracy');
});

it('gives no headline without events', () => {
  expect(describeHeadline([], ['passes'])).toBeNull();
});

it('summarizes shots as goals, saves and misses that sum to the total', () => {
  const events = analyze([
    buildEvent({ type: 'goal' }),
    buildEvent({ type: 'shot' }),
    buildEvent({ type: 'shot', outcome: 'fail' }),
    buildEvent({ type: 'shot', outcome: 'none' }),
  ]);

  expect(summarizeEvents(events, ['shots'])).toBe('Shots: 1 goal, 1 saved, 2 off or blocked.');
});
