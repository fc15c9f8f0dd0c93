import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { FULL_MATCH_PERIOD, PERIOD_PRESETS } from '@/context/period';
import { renderWithProviders } from '@/testing/render';
import { dragRange, layOutView, pinchRange } from '@/testing/timelineGestures';

import { PeriodBar } from './PeriodBar';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

// Touch coordinates on an axis of 380 points, which starts 22 points into its view.
const KICKOFF_X = 22;
const SECOND_HALF_X = 214;
const FULL_TIME_X = 402;

async function renderBar({ period = FULL_MATCH_PERIOD, lastMinute = 90, canCompareHalves = false } = {}) {
  const onChange = jest.fn();
  jest.mocked(selectionAsync).mockClear();
  renderWithProviders(<PeriodBar {...{ period, lastMinute, canCompareHalves, onChange }} />);
  await layOutView('period-bar-axis', 380);
  return onChange;
}

async function listMenuPresets() {
  fireEvent.press(screen.getByRole('button', { name: /^Period:/ }));
  return (await screen.findAllByRole('radio')).map((option) => option.props.accessibilityLabel);
}

test('dragging the start handle to half-time selects the second half', async () => {
  const onChange = await renderBar();

  dragRange('period-bar', KICKOFF_X, SECOND_HALF_X);

  expect(onChange).toHaveBeenLastCalledWith(PERIOD_PRESETS.secondHalf);
});

test('touch moves within one frame change the period once', async () => {
  const onChange = await renderBar();

  dragRange('period-bar', KICKOFF_X, 80, 140, SECOND_HALF_X);

  expect(onChange.mock.calls).toEqual([[PERIOD_PRESETS.secondHalf]]);
});

test('a pinch selects the minutes between the fingers', async () => {
  const onChange = await renderBar();

  pinchRange('period-bar', FULL_TIME_X, SECOND_HALF_X);

  expect(onChange).toHaveBeenLastCalledWith(PERIOD_PRESETS.secondHalf);
});

test('dragging back to both ends restores the open-ended full match', async () => {
  const onChange = await renderBar({ period: PERIOD_PRESETS.secondHalf });

  dragRange('period-bar', SECOND_HALF_X, KICKOFF_X);

  expect(onChange).toHaveBeenLastCalledWith(FULL_MATCH_PERIOD);
});

test('passing a minute plays the selection haptic', async () => {
  await renderBar();

  dragRange('period-bar', KICKOFF_X, KICKOFF_X + 8);

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a drag within one minute changes nothing', async () => {
  const onChange = await renderBar();

  dragRange('period-bar', KICKOFF_X, KICKOFF_X + 1);

  expect(onChange).not.toHaveBeenCalled();
});

test('a screen reader moves a handle by a minute', async () => {
  const onChange = await renderBar();

  fireEvent(screen.getByLabelText('Period end'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(onChange).toHaveBeenCalledWith({
    range: { startMinute: 0, endMinute: 89 },
    isComparingHalves: false,
  });
});

test('the menu selects a preset', async () => {
  const onChange = await renderBar();

  fireEvent.press(screen.getByRole('button', { name: "Period: Full match, 0' – 90'" }));
  fireEvent.press(await screen.findByRole('radio', { name: '1st half' }));

  expect(onChange).toHaveBeenCalledWith(PERIOD_PRESETS.firstHalf);
});

test('the menu offers the halves side by side where the screen can show them', async () => {
  await renderBar({ canCompareHalves: true });

  expect(await listMenuPresets()).toEqual(['Full match', '1st half', '2nd half', '1st v 2nd half']);
});

test('the menu offers extra time in a match that had it', async () => {
  await renderBar({ lastMinute: 120 });

  expect(await listMenuPresets()).toEqual(['Full match', '1st half', '2nd half', 'Extra time']);
});

test('both handles have the role that VoiceOver can adjust', async () => {
  await renderBar();

  expect(screen.getAllByRole('adjustable')).toHaveLength(2);
});
