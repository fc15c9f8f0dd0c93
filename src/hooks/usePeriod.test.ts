import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { FULL_MATCH_PERIOD, PERIOD_PRESETS, periodStore, setPeriod } from '@/context/period';

import { useDebouncedRange, usePeriod } from './usePeriod';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => periodStore.setState({}, true));

function renderPeriod(isFocused: boolean) {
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

describe('useDebouncedRange', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function renderRange(isFocused: boolean) {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    return renderHook(() => useDebouncedRange('match-1'));
  }

  function dragEndHandle(endMinutes: number[]) {
    for (const endMinute of endMinutes) {
      act(() => setPeriod('match-1', { range: { startMinute: 0, endMinute }, isComparingHalves: false }));
      act(() => jest.advanceTimersByTime(100));
    }
  }

  it('keeps its range while a handle moves', () => {
    const { result } = renderRange(true);

    dragEndHandle([80, 70, 60, 50]);

    expect(result.current).toBe(FULL_MATCH_PERIOD.range);
  });

  it('takes the last range once the handle rests', () => {
    const { result } = renderRange(true);

    dragEndHandle([80, 70]);
    act(() => jest.runAllTimers());

    expect(result.current.endMinute).toBe(70);
  });

  it('has the current range as soon as its screen is focused again', () => {
    const { result, rerender } = renderRange(false);
    act(() => setPeriod('match-1', PERIOD_PRESETS.firstHalf));

    jest.mocked(useIsFocused).mockReturnValue(true);
    rerender({});

    expect(result.current).toBe(PERIOD_PRESETS.firstHalf.range);
  });
});
