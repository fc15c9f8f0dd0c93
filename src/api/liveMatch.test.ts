import { focusManager } from '@tanstack/react-query';

import { buildEvent, buildMatch, buildPlayer, MATCH_ID } from '@/testing/builders';
import { FakeServer } from '@/testing/fakeServer';
import { advanceTime, closeMatches, openMatch } from '@/testing/liveMatchHarness';

import { subscribeToMatch } from './liveMatch';
import { SILENCE_TIMEOUT_MS } from './matchSocket';

const liveMatch = buildMatch({ status: 'live', period: 1, minute: 20 });
const pass = buildEvent({ id: 'pass', seq: 1 });
const goal = buildEvent({ id: 'goal', seq: 2, type: 'goal' });
const afterGoal = { match: { ...liveMatch, homeScore: 1 }, events: [pass, goal] };

let server: FakeServer;
const countPolls = () => server.listRequests('/events').length;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer([{ match: liveMatch, events: [pass] }]);
});
afterEach(closeMatches);

describe('over the socket', () => {
  it('merges a goal together with its score', async () => {
    const app = await openMatch();
    server.setMatch(afterGoal);
    server.broadcast();
    expect([app.getEventIds(), app.getRecord()?.match.homeScore]).toEqual([['pass', 'goal'], 1]);
  });

  it('shares one socket between holders, until the last one leaves', async () => {
    const app = await openMatch();
    const release = subscribeToMatch(app.client, app.source, MATCH_ID);
    await app.close();
    expect(server.openSockets).toHaveLength(1);
    release();
    expect([server.sockets.length, server.openSockets.length]).toEqual([1, 0]);
  });

  it('closes a socket that opens after its last subscriber left', async () => {
    const app = await openMatch();
    await app.close();
    server.sockets[0]?.completeHandshake();
    expect([server.sockets.length, server.openSockets.length]).toEqual([1, 0]);
  });

  it('leaves the query untouched by a heartbeat', async () => {
    const app = await openMatch();
    const state = app.getState();
    server.setMatch({ match: { ...liveMatch, fetchedAt: '2027-01-09T17:00:00Z' }, events: [pass] });
    server.broadcast();
    expect(app.getState()).toBe(state);
  });

  it('does not poll while the socket delivers', async () => {
    await openMatch();
    for (let heartbeat = 0; heartbeat < 6; heartbeat++) {
      server.broadcast();
      await advanceTime(10_000);
    }
    expect(countPolls()).toBe(1);
  });

  it('reconnects from the cursor after a drop', async () => {
    await openMatch();
    server.setMatch(afterGoal);
    server.broadcast();
    server.sockets[0]?.close();
    await advanceTime(1_000);
    expect(server.openSockets.map(({ url }) => url.searchParams.get('afterSeq'))).toEqual(['2']);
  });

  it('replaces a socket that goes silent without closing', async () => {
    await openMatch();
    server.broadcast();
    await advanceTime(SILENCE_TIMEOUT_MS + 1_000);
    expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  });

  it('reconnects after a message that is not JSON', async () => {
    await openMatch();
    server.sockets[0]?.deliver('{"match":');
    await advanceTime(1_000);
    expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  });

  it('waits longer after each failed connection', async () => {
    await openMatch();
    for (let second = 0; second < 60; second++) {
      server.openSockets[0]?.close();
      await advanceTime(1_000);
    }
    expect(server.sockets.length).toBeLessThanOrEqual(8);
  });

  it('reloads the lineups when their version changes', async () => {
    const app = await openMatch();
    server.setMatch({ match: { ...liveMatch, lineupVersion: 2 }, events: [pass], players: [buildPlayer()] });
    server.broadcast();
    await advanceTime();
    expect(app.getRecord()?.players).toEqual([buildPlayer()]);
  });

  it('notices the kick-off of a scheduled match', async () => {
    server.setMatch({ match: buildMatch({ status: 'scheduled' }) });
    const app = await openMatch();
    server.setMatch({ match: liveMatch, events: [pass] });
    server.broadcast();
    expect(app.getRecord()?.match.status).toBe('live');
  });

  it('starts from zero when the log is rebuilt', async () => {
    const app = await openMatch();
    server.setMatch({ match: { ...liveMatch, logId: 'log-2' }, events: [buildEvent({ id: 'new', seq: 1 })] });
    server.broadcast();
    await advanceTime(1_000);
    expect([app.getEventIds(), server.openSockets.length]).toEqual([['new'], 1]);
  });
});

describe('by polling', () => {
  it('asks for events after the cursor every 10 seconds', async () => {
    await openMatch();
    server.setMatch(afterGoal);
    await advanceTime(20_000);
    expect(server.listRequests('/events').map(({ query }) => query.afterSeq)).toEqual(['0', '1', '2']);
  });

  it('takes over when the socket drops', async () => {
    const app = await openMatch();
    server.broadcast();
    server.sockets[0]?.close();
    server.setMatch(afterGoal);
    await advanceTime(10_000);
    expect(app.getRecord()?.match.homeScore).toBe(1);
  });

  it('keeps the data through an 8-second timeout, and retries at the next poll', async () => {
    const app = await openMatch();
    server.fault = 'timeout';
    await advanceTime(18_000);
    expect([app.getState()?.status, app.getEventIds()]).toEqual(['error', ['pass']]);
    server.fault = undefined;
    server.setMatch(afterGoal);
    await advanceTime(10_000);
    expect(app.getEventIds()).toEqual(['pass', 'goal']);
  });

  it.each([{ status: 429 }, { status: 503 }, { status: 200, body: '<html>' }])(
    'doubles the interval after each answer of %j',
    async (fault) => {
      await openMatch();
      server.fault = fault;
      await advanceTime(10_000 + 20_000 + 40_000);
      expect(countPolls()).toBe(1 + 3);
    },
  );

  it('returns to the normal interval after a success', async () => {
    await openMatch();
    server.fault = { status: 503 };
    await advanceTime(10_000);
    server.fault = undefined;
    await advanceTime(20_000 + 10_000);
    expect(countPolls()).toBe(1 + 3);
  });

  it('waits for Retry-After', async () => {
    await openMatch();
    server.fault = { status: 429, headers: { 'retry-after': '90' } };
    await advanceTime(10_000 + 89_000);
    expect(countPolls()).toBe(1 + 1);
  });

  it('drops a response that a newer socket message has crossed', async () => {
    const app = await openMatch();
    server.latencyMs = 2_000;
    await advanceTime(10_000);
    server.setMatch({ match: { ...liveMatch, status: 'halftime' }, events: [pass] });
    server.broadcast();
    await advanceTime(2_000);
    expect(app.getRecord()?.match.status).toBe('halftime');
  });

  it('drops a response from before the cursor', async () => {
    server.setMatch(afterGoal);
    const app = await openMatch();
    server.setMatch({ match: liveMatch, events: [pass] });
    await advanceTime(10_000);
    expect(app.getRecord()?.match.homeScore).toBe(1);
  });
});

describe('at rest', () => {
  it('holds no socket and makes no request in the background', async () => {
    await openMatch();
    focusManager.setFocused(false);
    await advanceTime(600_000);
    expect([countPolls(), server.openSockets.length]).toEqual([1, 0]);
  });

  it('catches up on returning from the background', async () => {
    const app = await openMatch();
    focusManager.setFocused(false);
    server.setMatch(afterGoal);
    await advanceTime(3_600_000);
    focusManager.setFocused(true);
    await advanceTime(1);
    expect([app.getEventIds(), server.openSockets.length]).toEqual([['pass', 'goal'], 1]);
  });

  it('stops at full time', async () => {
    await openMatch();
    server.setMatch({ match: buildMatch({ status: 'finished' }), events: [pass] });
    server.broadcast();
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime(600_000);
    expect([countPolls(), server.openSockets.length]).toEqual([1, 0]);
  });
});
