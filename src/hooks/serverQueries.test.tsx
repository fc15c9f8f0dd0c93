import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { RetryToast } from '@/components/network/RetryToast';
import { usePreferencesStore } from '@/storage/preferences';
import { buildEvent, buildMatch, buildPlayer, MATCH_ID } from '@/testing/builders';
import { FakeServer } from '@/testing/fakeServer';
import { createMemoryFileStore } from '@/testing/memoryFileStore';
import { createWrapper, renderWithProviders } from '@/testing/render';
import { settleQueries } from '@/testing/settleQueries';

import { useIsOffline } from './useIsOffline';
import { useLiveMatches } from './useLiveMatches';
import { useMatch } from './useMatch';
import { useMatches } from './useMatches';
import { useMatchSearch } from './useMatchSearch';

const match = buildMatch({ status: 'live', period: 1, minute: 20, homeScore: 1 });
const events = [buildEvent({ seq: 1, type: 'goal' })];
const players = [buildPlayer({ name: 'J. Šimić' })];

let server: FakeServer;
let fileStore: ReturnType<typeof createMemoryFileStore>;

/** Each call is a cold start on the same files. */
async function startHook<Result>(useHook: () => Result) {
  const hook = renderHook(useHook, { wrapper: createWrapper({ services: { fileStore } }) });
  await settleQueries();
  return hook;
}

const setDelay = (tvDelaySeconds: number) => act(() => void usePreferencesStore.setState({ tvDelaySeconds }));

beforeEach(() => {
  jest.useFakeTimers();
  setDelay(0);
  fileStore = createMemoryFileStore();
  server = new FakeServer([{ match, events, players }]);
});

describe('useMatch', () => {
  it('does not render for a heartbeat', async () => {
    const useCountedMatch = jest.fn(function useSpreadMatch() {
      return { ...useMatch(MATCH_ID) };
    });
    await startHook(useCountedMatch);
    useCountedMatch.mockClear();
    server.broadcast();
    await settleQueries();
    expect(useCountedMatch).not.toHaveBeenCalled();
  });

  it('keeps the analysis when only the clock moves', async () => {
    const { result } = await startHook(() => useMatch(MATCH_ID).data);
    const analysis = result.current?.analysis;
    server.setMatch({ match: { ...match, minute: 21 }, events, players });
    server.broadcast();
    await settleQueries();
    expect(result.current?.match.minute).toBe(21);
    expect(result.current?.analysis).toBe(analysis);
  });

  it('opens no socket and does not poll when it is not live', async () => {
    await startHook(() => useMatch(MATCH_ID, { isLive: false }));
    await settleQueries(60_000);
    expect([server.sockets.length, server.listRequests('/events').length]).toEqual([0, 1]);
  });

  it('passes a new score on to the lists', async () => {
    const { result } = await startHook(() => [useMatch(MATCH_ID), useLiveMatches().data] as const);
    server.setMatch({
      match: { ...match, homeScore: 2, updatedAt: '2027-01-09T17:00:00Z' },
      events,
      players,
    });
    server.broadcast();
    await settleQueries();
    expect(result.current[1]?.[0]?.homeScore).toBe(2);
  });
});

describe('lists', () => {
  it('poll every 30 seconds', async () => {
    await startHook(useLiveMatches);
    await settleQueries(60_000);
    expect(server.listRequests('/live')).toHaveLength(3);
  });

  it('stop polling when every match is finished', async () => {
    server.setMatch({ match: buildMatch({ status: 'finished' }) });
    await startHook(() => useMatches([MATCH_ID]));
    await settleQueries(60_000);
    expect(server.requests).toHaveLength(1);
  });

  it('fall back offline on the matches that were opened', async () => {
    (await startHook(() => useMatch(MATCH_ID))).unmount();
    onlineManager.setOnline(false);
    const { result } = await startHook(() => useMatches([MATCH_ID, 'never-opened']).data);
    expect(result.current?.map(({ id }) => id)).toEqual([MATCH_ID]);
  });
});

describe('changing the TV delay', () => {
  const useScores = () => [
    useMatch(MATCH_ID).data?.match.homeScore,
    useLiveMatches().data?.[0]?.homeScore,
    useMatches([MATCH_ID]).data?.[0]?.homeScore,
  ];

  it('hides every newer score when raised, before the server answers', async () => {
    const { result } = await startHook(useScores);
    expect(result.current).toEqual([1, 1, 1]);
    server.fault = 'timeout';
    setDelay(30);
    await settleQueries();
    expect(result.current).toEqual([undefined, undefined, undefined]);
  });

  it('keeps an open match on screen when lowered', async () => {
    setDelay(30);
    const { result } = await startHook(useScores);
    setDelay(0);
    expect(result.current[0]).toBe(1);
    await settleQueries();
  });
});

describe('offline search', () => {
  it.each([
    ['simic', [{ players }]],
    ['MOORLAND', [{ players: [] }]],
    ['nobody', []],
  ])('finds stored matches for "%s"', async (searchText, expected) => {
    (await startHook(() => useMatch(MATCH_ID))).unmount();
    server.fault = 'unreachable';
    const { result } = await startHook(() => useMatchSearch(searchText).data);
    expect(result.current).toMatchObject(expected);
  });
});

describe('faults', () => {
  function LiveList() {
    useLiveMatches();
    return <RetryToast />;
  }

  it('offers a retry after a refused refresh', async () => {
    renderWithProviders(<LiveList />);
    await settleQueries();
    server.fault = { status: 503 };
    await settleQueries(30_000);
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await settleQueries();
    expect(server.listRequests('/live')).toHaveLength(3);
  });

  it.each([
    ['unreachable', true],
    ['timeout', false],
    [{ status: 503 }, false],
  ] as const)('reads a fault of %j as offline=%s', async (fault, expected) => {
    server.fault = fault;
    const { result } = await startHook(() => [useLiveMatches(), useIsOffline()]);
    await settleQueries(8_000);
    expect(result.current[1]).toBe(expected);
  });
});
