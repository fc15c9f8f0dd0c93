import type { MatchEvent } from '@/api/generated';
import { buildEvent } from '@/testing/builders';

import { analyzeEvents } from './analyzedEvents';

const analyzeFirst = (...events: Partial<MatchEvent>[]) => analyzeEvents(events.map(buildEvent))[0];

describe('a chance created', () => {
  it.each<[string, Partial<MatchEvent>[]]>([
    ['a pass before a shot', [{ type: 'pass' }, { type: 'shot' }]],
    ['a cross before a goal', [{ type: 'cross' }, { type: 'goal' }]],
    ["a pass with an opponent's tackle between", [{}, { type: 'tackle', teamId: 'away' }, { type: 'shot' }]],
    ['a pass with a card between', [{}, { type: 'card' }, { type: 'shot' }]],
  ])('is %s', (_name, events) => {
    expect(analyzeFirst(...events)?.isChanceCreated).toBe(true);
  });

  it.each<[string, Partial<MatchEvent>[]]>([
    ['a failed pass', [{ outcome: 'fail' }, { type: 'shot' }]],
    ['a pass before a take-on', [{}, { type: 'take_on' }, { type: 'shot' }]],
    ['a pass before a direct free kick', [{}, { type: 'shot', setPiece: 'free_kick' }]],
    ['a pass before a missed penalty', [{}, { type: 'missed_penalty' }]],
    ['a pass before an own goal', [{}, { type: 'goal', isOwnGoal: true }]],
    ['the last pass of a period', [{ period: 1 }, { type: 'shot', period: 2 }]],
    ["the feed's own record", [{ type: 'chance_created' }, { type: 'shot' }]],
  ])('is not %s', (_name, events) => {
    expect(analyzeFirst(...events)?.isChanceCreated).toBe(false);
  });
});

describe('an assist', () => {
  it('is a chance that another player scores', () => {
    expect(analyzeFirst({ playerId: 'a' }, { type: 'goal', playerId: 'b' })?.isAssist).toBe(true);
  });

  it('is not credited to the scorer', () => {
    expect(analyzeFirst({ playerId: 'a' }, { type: 'goal', playerId: 'a' })?.isAssist).toBe(false);
  });
});

describe('the receiver', () => {
  it("is the player of the team's next on-ball event", () => {
    expect(analyzeFirst({ playerId: 'a' }, { playerId: 'b' })?.receiverId).toBe('b');
  });

  it('is unknown when an opponent is on the ball between', () => {
    expect(analyzeFirst({ playerId: 'a' }, { teamId: 'away' }, { playerId: 'b' })?.receiverId).toBeNull();
  });

  it('is never the passer', () => {
    expect(analyzeFirst({ playerId: 'a' }, { playerId: 'a' })?.receiverId).toBeNull();
  });
});

describe('expectedGoals', () => {
  it.each<[string, Partial<MatchEvent>, number]>([
    ['a shot from 10.5 m', { type: 'shot', x: 90 }, 0.245],
    ['a header from 10.5 m', { type: 'shot', x: 90, isHeader: true }, 0.105],
    ['a free kick from 21 m', { type: 'shot', x: 80, setPiece: 'free_kick' }, 0.131],
    ['a penalty goal', { type: 'goal', setPiece: 'penalty' }, 0.73],
    ['a missed penalty', { type: 'missed_penalty' }, 0.73],
    ['an own goal', { type: 'goal', x: 95, isOwnGoal: true }, 0],
    ['a pass', { type: 'pass', x: 95 }, 0],
  ])('of %s', (_name, event, expected) => {
    expect(analyzeFirst(event)?.expectedGoals).toBeCloseTo(expected, 3);
  });
});
