import { renderHook } from '@testing-library/react-native';

import { buildMatch } from '@/testing/builders';

import { useGoalOverlay } from './useGoalOverlay';

const buildLiveMatch = (homeScore: number, awayScore: number) =>
  buildMatch({ status: 'live', homeScore, awayScore });

test('a goal scored before the screen opened shows no overlay', () => {
  const { result } = renderHook(useGoalOverlay, { initialProps: buildLiveMatch(1, 0) });

  expect(result.current).toBeUndefined();
});

test('a new goal names the team that scored', () => {
  const { result, rerender } = renderHook(useGoalOverlay, { initialProps: buildLiveMatch(1, 0) });

  rerender(buildLiveMatch(1, 1));

  expect(result.current).toBe('away');
});

test('a goal that is ruled out ends its overlay', () => {
  const { result, rerender } = renderHook(useGoalOverlay, { initialProps: buildLiveMatch(0, 0) });
  rerender(buildLiveMatch(1, 0));

  rerender(buildLiveMatch(0, 0));

  expect(result.current).toBeUndefined();
});

test('catching up with a match that has finished shows no overlay', () => {
  const { result, rerender } = renderHook(useGoalOverlay, { initialProps: buildLiveMatch(0, 0) });

  rerender(buildMatch({ status: 'finished', homeScore: 2 }));

  expect(result.current).toBeUndefined();
});
