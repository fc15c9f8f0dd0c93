import { onlineManager } from '@tanstack/react-query';

import { buildEvent, buildMatch } from '@/testing/builders';
import { FakeServer } from '@/testing/fakeServer';
import { advanceTime, closeMatches, openMatch } from '@/testing/liveMatchHarness';
import { createMemoryFileStore } from '@/testing/memoryFileStore';

import { monitorConnection, PROBE_INTERVAL_MS } from './connection';

const finishedMatch = buildMatch({ status: 'finished', homeScore: 1, updatedAt: '2027-01-09T16:52:00Z' });
const liveMatch = buildMatch({ status: 'live', period: 1, minute: 20, homeScore: 1 });
const pass = buildEvent({ id: 'pass', seq: 1 });
const goal = buildEvent({ id: 'goal', seq: 2, type: 'goal' });

let server: FakeServer;

/** Views the match and returns the files that this leaves on the device. */
async function storeMatch() {
  const app = await openMatch();
  await app.close();
  server.requests.length = 0;
  return app.fileStore;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
  server = new FakeServer([{ match: finishedMatch, events: [pass, goal] }]);
});
afterEach(closeMatches);

describe('offline', () => {
  it('opens a viewed match after a cold start, with the time it was received and no error', async () => {
    const receivedAt = Date.now();
    const fileStore = await storeMatch();
    await advanceTime(3_600_000);
    server.fault = 'unreachable';
    const app = await openMatch({ fileStore });
    expect(app.getEventIds()).toEqual(['pass', 'goal']);
    expect(app.getState()).toMatchObject({
      status: 'success',
      fetchStatus: 'paused',
      dataUpdatedAt: receivedAt,
    });
  });

  it('pauses without data for a match that was never viewed', async () => {
    server.fault = 'unreachable';
    const app = await openMatch();
    expect(app.getState()).toMatchObject({ status: 'pending', fetchStatus: 'paused' });
  });

  it('loads by itself once the server answers again', async () => {
    const stopMonitoring = monitorConnection();
    server.fault = 'unreachable';
    const app = await openMatch();
    server.fault = undefined;
    await advanceTime(PROBE_INTERVAL_MS);
    stopMonitoring();
    expect(app.getEventIds()).toEqual(['pass', 'goal']);
  });

  it('does not poll', async () => {
    server.setMatch({ match: liveMatch });
    await openMatch();
    onlineManager.setOnline(false);
    await advanceTime(600_000);
    expect([server.listRequests('/events').length, server.openSockets.length]).toEqual([1, 0]);
  });

  it('dates the data by the last heartbeat', async () => {
    server.setMatch({ match: liveMatch });
    const app = await openMatch();
    await advanceTime(5_000);
    server.broadcast();
    const heartbeatAt = Date.now();
    await advanceTime(3_000);
    onlineManager.setOnline(false);
    expect(app.getState()?.dataUpdatedAt).toBe(heartbeatAt);
  });

  it('has the events that the socket delivered before the match was closed', async () => {
    server.setMatch({ match: liveMatch, events: [pass] });
    const firstRun = await openMatch();
    server.setMatch({ match: liveMatch, events: [pass, goal] });
    server.broadcast();
    await firstRun.close();
    server.fault = 'unreachable';
    expect((await openMatch({ fileStore: firstRun.fileStore })).getEventIds()).toEqual(['pass', 'goal']);
  });
});

describe('a stored match', () => {
  it('makes one request when it is finished, which picks up a late correction', async () => {
    const fileStore = await storeMatch();
    server.setMatch({ match: finishedMatch, events: [pass, goal, { ...goal, seq: 3, isDeleted: true }] });
    const app = await openMatch({ fileStore });
    await advanceTime(600_000);
    expect(server.requests.map(({ query }) => query.afterSeq)).toEqual(['2']);
    expect(app.getEventIds()).toEqual(['pass']);
  });

  it('is fetched again when its file is damaged', async () => {
    const fileStore = await storeMatch();
    fileStore.files.forEach((text, name) => fileStore.files.set(name, text.slice(0, -20)));
    expect((await openMatch({ fileStore })).getEventIds()).toEqual(['pass', 'goal']);
  });

  it('is replaced when the server was rebuilt with a shorter log', async () => {
    const fileStore = await storeMatch();
    server.setMatch({
      match: { ...finishedMatch, logId: 'log-2' },
      events: [buildEvent({ id: 'new', seq: 1 })],
    });
    expect((await openMatch({ fileStore })).getEventIds()).toEqual(['new']);
  });

  it('still opens from the server when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const fileStore = { ...createMemoryFileStore(), write: () => Promise.reject(new Error('ENOSPC')) };
    expect((await openMatch({ fileStore })).getEventIds()).toEqual(['pass', 'goal']);
  });
});

describe('with a TV delay', () => {
  it('sends the delay with every request and socket', async () => {
    server.setMatch({ match: liveMatch });
    await openMatch({ delaySeconds: 30 });
    expect([
      ...server.requests.map(({ query }) => query.delaySeconds),
      server.sockets[0]?.url.searchParams.get('delaySeconds'),
    ]).toEqual(['30', '30', '30']);
  });

  it('replaces a stored goal that is newer than the raised delay', async () => {
    server.setMatch({ match: liveMatch, events: [pass, goal] });
    const fileStore = await storeMatch();
    server.setMatch({ match: { ...liveMatch, homeScore: 0 }, events: [pass] });
    expect((await openMatch({ fileStore, delaySeconds: 30 })).getEventIds()).toEqual(['pass']);
  });

  it('holds stored play back offline until the delay has passed', async () => {
    server.setMatch({ match: liveMatch, events: [pass, goal] });
    const fileStore = await storeMatch();
    server.fault = 'unreachable';
    const app = await openMatch({ fileStore, delaySeconds: 30 });
    await advanceTime(29_000);
    expect(app.getRecord()).toBeUndefined();
    await advanceTime(1_000);
    expect(app.getEventIds()).toEqual(['pass', 'goal']);
  });

  it('does not hold back a match that finished long ago', async () => {
    const fileStore = await storeMatch();
    server.fault = 'unreachable';
    expect((await openMatch({ fileStore, delaySeconds: 120 })).getEventIds()).toEqual(['pass', 'goal']);
  });
});
