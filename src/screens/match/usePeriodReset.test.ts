import { renderHook } from '@testing-library/react-native';

import { FULL_MATCH_PERIOD, getPeriod, PERIOD_PRESETS, setPeriod } from '@/context/period';

import { usePeriodReset } from './usePeriodReset';

function openMatch() {
  return renderHook(() => usePeriodReset('match-1'));
}

test('closing the last of two screens of the match resets its period', () => {
  const screens = [openMatch(), openMatch()];
  setPeriod('match-1', PERIOD_PRESETS.firstHalf);

  for (const { unmount } of screens) unmount();

  expect(getPeriod('match-1')).toBe(FULL_MATCH_PERIOD);
});

test('closing a second screen of the match keeps the period of the first', () => {
  openMatch();
  setPeriod('match-1', PERIOD_PRESETS.firstHalf);

  openMatch().unmount();

  expect(getPeriod('match-1')).toBe(PERIOD_PRESETS.firstHalf);
});
