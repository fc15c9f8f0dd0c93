import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { STEP_DURATION_MS, usePlayback } from './usePlayback';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function playIntoSecondStep(isMotionReduced: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const { result } = renderHook(() => usePlayback({ stepCount: 3, isPlaying: true, onEnd: jest.fn() }));
  act(() => jest.advanceTimersByTime(1.35 * STEP_DURATION_MS));
  return result.current.playedSteps;
}

it('moves the ball through a step', () => {
  expect(playIntoSecondStep(false)).toBeCloseTo(1.5, 1);
});

it('shows whole steps with reduced motion', () => {
  expect(playIntoSecondStep(true)).toBe(2);
});
