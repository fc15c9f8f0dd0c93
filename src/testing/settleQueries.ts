import { act } from '@testing-library/react-native';

/** Advances fake timers by `durationMs`, then in short steps, since each render can start another query. */
export async function settleQueries(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < 8; step++) await act(() => jest.advanceTimersByTimeAsync(10));
}
