import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { Match, MatchEvent } from '@/api/generated';
import { followedMatchStore, type FollowedMatch } from '@/storage/followedMatches';
import { usePreferencesStore } from '@/storage/preferences';
import { buildCompetition, buildEvent, buildMatch, buildPlayer, MATCH_ID } from '@/testing/builders';
import { createFakeNotifier, type FakeNotifier } from '@/testing/fakeNotifier';
import { FakeServer } from '@/testing/fakeServer';
import { createMemoryFileStore } from '@/testing/memoryFileStore';
import { renderWithProviders } from '@/testing/render';
import { settleQueries } from '@/testing/settleQueries';

import { MatchAlerts } from './MatchAlerts';

const homeGoal = buildEvent({ id: 'home-goal', seq: 1, type: 'goal', minute: 22 });
const awayGoal = buildEvent({
  id: 'away-goal',
  seq: 2,
  type: 'goal',
  minute: 23,
  teamId: 'away',
  playerId: null,
});

let server: FakeServer;
let notifier: FakeNotifier;

function setFeed(changes: Partial<Match>, events: MatchEvent[] = []) {
  const match = buildMatch({ status: 'live', period: 1, minute: 23, ...changes });
  server.setMatch({ match, events, players: [buildPlayer()] });
}

async function deliver(changes: Partial<Match>, events: MatchEvent[] = []) {
  setFeed(changes, events);
  act(() => server.broadcast());
  await settleQueries();
}

async function startApp(followed: Partial<FollowedMatch> = {}, fileStore = createMemoryFileStore()) {
  const createdAt = new Date().toISOString();
  await followedMatchStore.save({
    matchId: MATCH_ID,
    notifyKickoff: true,
    notifyGoals: true,
    createdAt,
    ...followed,
  });
  const view = renderWithProviders(<MatchAlerts />, { services: { notifier, fileStore } });
  await settleQueries();
  return view;
}

const listBodies = () => notifier.shownAlerts.map(({ body }) => body);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
  await AsyncStorage.clear();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  notifier = createFakeNotifier();
  server = new FakeServer();
  setFeed({});
});

describe('goal alerts', () => {
  it('names the team, score, scorer and minute', async () => {
    await startApp();
    await deliver({ homeScore: 1 }, [homeGoal]);
    expect(notifier.shownAlerts).toMatchObject([
      {
        matchId: MATCH_ID,
        title: 'Goal for Harbour City!',
        body: "Harbour City 1–0 Moorland Rovers · A. Striker 23'",
      },
    ]);
  });

  it('credits an own goal to the opponent', async () => {
    await startApp();
    await deliver({ awayScore: 1 }, [{ ...homeGoal, isOwnGoal: true }]);
    expect(notifier.shownAlerts).toMatchObject([
      { title: 'Goal for Moorland Rovers!', body: expect.stringContaining('A. Striker (own goal)') },
    ]);
  });

  it('gives two goals in one update a score each, in match order', async () => {
    await startApp();
    await deliver({ homeScore: 1, awayScore: 1 }, [{ ...homeGoal, minute: 25 }, awayGoal]);
    expect(listBodies()).toEqual([
      'Harbour City 0–1 Moorland Rovers',
      "Harbour City 1–1 Moorland Rovers · A. Striker 26'",
    ]);
  });

  it('works from the score alone in a basic-coverage match', async () => {
    const competition = buildCompetition({ coverageLevel: 'basic' });
    setFeed({ competition });
    await startApp();
    await deliver({ competition, awayScore: 1 });
    expect(listBodies()).toEqual(['Harbour City 0–1 Moorland Rovers']);
  });

  it('announces a goal that arrives with the final whistle', async () => {
    await startApp();
    await deliver({ status: 'finished', homeScore: 1 }, [homeGoal]);
    expect(listBodies()).toHaveLength(1);
  });

  it.each([
    ['changes the scorer', { homeScore: 1 }, { playerId: 'home-10' }],
    ['moves the goal to the other team', { awayScore: 1 }, { teamId: 'away' }],
    ['retracts the goal', {}, { isDeleted: true }],
  ])('raises none for a correction that %s', async (_, score, correction) => {
    await startApp();
    await deliver({ homeScore: 1 }, [homeGoal]);
    await deliver(score, [homeGoal, { ...homeGoal, seq: 2, ...correction }]);
    expect(listBodies()).toHaveLength(1);
  });

  it('announces the next goal after a retraction', async () => {
    const retraction = { ...homeGoal, seq: 2, isDeleted: true };
    await startApp();
    await deliver({ homeScore: 1 }, [homeGoal]);
    await deliver({}, [homeGoal, retraction]);
    await deliver({ awayScore: 1 }, [homeGoal, retraction, { ...awayGoal, seq: 3 }]);
    expect(listBodies()[1]).toBe('Harbour City 0–1 Moorland Rovers');
  });

  it('raises none for a goal scored while the app was closed', async () => {
    const fileStore = createMemoryFileStore();
    (await startApp({}, fileStore)).unmount();
    await settleQueries();
    setFeed({ homeScore: 1 }, [homeGoal]);
    server.latencyMs = 15;
    await startApp({}, fileStore);
    await deliver({ homeScore: 1, awayScore: 1 }, [homeGoal, awayGoal]);
    expect(listBodies()).toEqual(['Harbour City 1–1 Moorland Rovers']);
  });

  it('raises none for a goal scored while the app was in the background', async () => {
    await startApp();
    act(() => focusManager.setFocused(false));
    setFeed({ homeScore: 1 }, [homeGoal]);
    await settleQueries();
    act(() => focusManager.setFocused(true));
    await settleQueries();
    expect(listBodies()).toEqual([]);
  });

  it('does not repeat a goal that a raised TV delay shows again', async () => {
    await startApp();
    await deliver({ homeScore: 1 }, [homeGoal]);
    setFeed({});
    act(() => void usePreferencesStore.setState({ tvDelaySeconds: 60 }));
    await settleQueries();
    await deliver({ homeScore: 1 }, [homeGoal]);
    expect(listBodies()).toHaveLength(1);
  });

  it('opens no socket when they are off for the match', async () => {
    await startApp({ notifyGoals: false });
    expect(server.sockets).toEqual([]);
  });

  it('opens no socket when they are off in Settings', async () => {
    usePreferencesStore.setState({ isGoalAlertEnabled: false });
    await startApp();
    expect(server.sockets).toEqual([]);
  });

  it('opens no socket hours before kick-off', async () => {
    setFeed({ status: 'scheduled' });
    await startApp();
    expect(server.sockets).toEqual([]);
  });
});

describe('kick-off alerts', () => {
  beforeEach(() => setFeed({ status: 'scheduled' }));

  it('cancels the alert when a poll finds the match postponed', async () => {
    await startApp();
    expect(notifier.scheduledAlerts.size).toBe(1);
    setFeed({ status: 'postponed' });
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await settleQueries();
    expect(notifier.scheduledAlerts.size).toBe(0);
  });

  it('cancels the alert when they are switched off in Settings', async () => {
    await startApp();
    act(() => void usePreferencesStore.setState({ isKickoffAlertEnabled: false }));
    await settleQueries();
    expect(notifier.scheduledAlerts.size).toBe(0);
  });

  it('schedules none when they are off for the match', async () => {
    await startApp({ notifyKickoff: false });
    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  it('schedules the alert once a denied permission is granted in the system settings', async () => {
    notifier.permission = 'denied';
    await startApp();
    expect(notifier.scheduledAlerts.size).toBe(0);
    act(() => focusManager.setFocused(false));
    notifier.permission = 'granted';
    act(() => focusManager.setFocused(true));
    await settleQueries();
    expect(notifier.scheduledAlerts.size).toBe(1);
  });
});
