import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { FeedControl } from './control/FeedControl';
import { createFeedApp } from './createFeedApp';
import { FeedStore } from './FeedStore';

const API_KEY = 'test-key';
const server = createFeedApp(new FeedStore(), API_KEY).listen(0, '127.0.0.1');
let feedUrl: string;
let feed: FeedControl;

beforeAll(async () => {
  if (!server.listening) await once(server, 'listening');
  feedUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  feed = new FeedControl(feedUrl);
});

afterAll(() => {
  server.close().closeAllConnections();
});

function requestPath(path: string, apiKey = API_KEY) {
  return fetch(feedUrl + path, { headers: { Authorization: `Bearer ${apiKey}` } });
}

async function readPath(path: string) {
  return (await requestPath(path)).json();
}

describe('the feed API', () => {
  it('refuses a wrong key', async () => {
    expect((await requestPath('/competitions', 'wrong-key')).status).toBe(401);
  });

  it.each(['/matches/unknown', '/competitions/unknown/matches'])('answers 404 for %s', async (path) => {
    expect((await requestPath(path)).status).toBe(404);
  });

  it('returns at most 1,000 events after afterSeq', async () => {
    const match = await feed.createMatch({ tempo: 1.5 });

    const events = await readPath(`/matches/${match.id}/events?afterSeq=10`);

    expect([events[0].seq, events.at(-1).seq]).toEqual([11, 1010]);
  });

  it('has no lineups before kick-off', async () => {
    const match = await feed.createMatch({ status: 'scheduled' });

    expect((await readPath(`/matches/${match.id}`)).players).toEqual([]);
  });
});

describe('the control API', () => {
  it("stops a live match's events at its minute", async () => {
    const match = await feed.createMatch({ status: 'live', minute: 20 });

    expect((await match.getCurrentEvents()).at(-1)?.minute).toBe(19);
  });

  it('adds a delivered goal to the score', async () => {
    const match = await feed.createMatch({ status: 'live', events: [] });

    await match.deliverGoal({ side: 'away' });

    expect((await readPath(`/matches/${match.id}`)).match).toMatchObject({ homeScore: 0, awayScore: 1 });
  });

  it('takes a retracted goal off the score', async () => {
    const match = await feed.createMatch({ events: [{ id: 'e1', type: 'goal' }] });

    await match.retractEvent('e1');

    expect((await readPath(`/matches/${match.id}`)).match.homeScore).toBe(0);
  });

  it('delivers a correction under the same id and a higher seq', async () => {
    const match = await feed.createMatch({ events: [{ id: 'e1' }] });

    await match.correctEvent('e1', { outcome: 'fail' });

    expect(await readPath(`/matches/${match.id}/events?afterSeq=1`)).toMatchObject([
      { id: 'e1', outcome: 'fail' },
    ]);
  });

  it('sends Retry-After with a refusal', async () => {
    const match = await feed.createMatch({ events: [] });

    await match.setFault({ mode: 'refusing', status: 429, retryAfterSeconds: 3 });

    expect((await requestPath(`/matches/${match.id}`)).headers.get('Retry-After')).toBe('3');
  });

  it("limits a match's fault to that match", async () => {
    const [faulty, healthy] = [
      await feed.createMatch({ events: [] }),
      await feed.createMatch({ events: [] }),
    ];

    await faulty.setFault({ mode: 'down' });

    await expect(requestPath(`/matches/${faulty.id}`)).rejects.toThrow();
    expect((await requestPath(`/matches/${healthy.id}`)).status).toBe(200);
  });
});
