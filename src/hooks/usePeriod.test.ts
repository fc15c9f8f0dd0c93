import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { FULL_MATCH_PERIOD, PERIOD_PRESETS, periodStore, setPeriod } from '@/context/period';

import { usePeriod } from './usePeriod';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function renderPeriod(isFocused: boolean) {
  periodStore.setState({}, true);
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return renderHook(() => usePeriod('match-1'));
}

test('a focused screen follows the period', () => {
  const { result } = renderPeriod(true);

  act(() => setPeriod('match-1', PERIOD_PRESETS.firstHalf));

  expect(result.current).toBe(PERIOD_PRESETS.firstHalf);
});

test('each match has its own period', () => {
  const { result } = renderPeriod(true);

  act(() => setPeriod('match-2', PERIOD_PRESETS.firstHalf));

  expect(result.current).toBe(FULL_MATCH_PERIOD);
});

test('a hidden screen takes the new period only when it is focused again', () => {
  const { result, rerender } = renderPeriod(false);
  act(() => setPeriod('match-1', PERIOD_PRESETS.firstHalf));
  expect(result.current).toBe(FULL_MATCH_PERIOD);

  jest.mocked(useIsFocused).mockReturnValue(true);
  rerender({});

  expect(result.current).toBe(PERIOD_PRESETS.firstHalf);
});
