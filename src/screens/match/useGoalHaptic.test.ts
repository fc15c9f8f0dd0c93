import { renderHook } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import type { Match } from '@/api/generated';
import { buildMatch } from '@/testing/builders';

import { useGoalHaptic } from './useGoalHaptic';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}));

function countHaptics(before: Match | undefined, after: Match) {
  jest.mocked(notificationAsync).mockClear();
  renderHook(useGoalHaptic, { initialProps: before }).rerender(after);
  return jest.mocked(notificationAsync).mock.calls.length;
}

const buildLiveMatch = (awayScore: number) => buildMatch({ status: 'live', awayScore });

test('a goal plays the haptic', () => {
  expect(countHaptics(buildLiveMatch(0), buildLiveMatch(1))).toBe(1);
});

test('loading a match that already has goals plays nothing', () => {
  expect(countHaptics(undefined, buildLiveMatch(2))).toBe(0);
});

test('a disallowed goal plays nothing', () => {
  expect(countHaptics(buildLiveMatch(1), buildLiveMatch(0))).toBe(0);
});

test('catching up with a match that has finished plays nothing', () => {
  expect(countHaptics(buildLiveMatch(0), buildMatch({ awayScore: 3 }))).toBe(0);
});

test('a stored live match that catches up with an earlier goal plays nothing', () => {
  expect(countHaptics({ ...buildLiveMatch(0), minute: 10 }, { ...buildLiveMatch(1), minute: 40 })).toBe(0);
});
