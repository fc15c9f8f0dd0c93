import { renderHook } from '@testing-library/react-native';

import { useFrameThrottledCallback } from './useFrameThrottledCallback';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderThrottle() {
  const callback = jest.fn();
  const { result, unmount } = renderHook(() => useFrameThrottledCallback<number>(callback));
  return { ...result.current, callback, unmount };
}

test('values scheduled within one frame make one call, with the last value', () => {
  const { schedule, callback } = renderThrottle();

  [1, 2, 3].forEach(schedule);
  jest.runAllTimers();

  expect(callback.mock.calls).toEqual([[3]]);
});

test('each frame makes its own call', () => {
  const { schedule, callback } = renderThrottle();

  schedule(1);
  jest.runAllTimers();
  schedule(2);
  jest.runAllTimers();

  expect(callback.mock.calls).toEqual([[1], [2]]);
});

test('flush makes the scheduled call at once', () => {
  const { schedule, flush, callback } = renderThrottle();

  schedule(1);
  flush();

  expect(callback.mock.calls).toEqual([[1]]);
});

test('a flushed call is not repeated', () => {
  const { schedule, flush, callback } = renderThrottle();

  schedule(1);
  flush();
  flush();
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('unmounting cancels the scheduled call', () => {
  const { schedule, callback, unmount } = renderThrottle();

  schedule(1);
  unmount();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
