import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MatchEvent } from '@/api/generated';
import { PERIOD_PRESETS, setPeriod } from '@/context/period';
import { buildEvent, buildMatch, buildPlayer, MATCH_ID } from '@/testing/builders';
import { renderMatchScreen } from '@/testing/renderMatchScreen';

import { BuildUpsTab } from './BuildUpsTab';
import { STEP_DURATION_MS } from './usePlayback';

const players = [buildPlayer({ id: 'ash', name: 'A. Ash' }), buildPlayer({ id: 'birch', name: 'B. Birch' })];
const move = [
  buildEvent({ playerId: 'birch', type: 'tackle', x: 60 }),
  buildEvent({ playerId: 'ash', x: 70, endX: 90, endY: 50, second: 2 }),
  buildEvent({ id: 'goal', playerId: 'birch', type: 'goal', x: 90, second: 5 }),
];

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const advanceSteps = (stepCount: number) => act(() => jest.advanceTimersByTime(stepCount * STEP_DURATION_MS));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('heads a card with the goal and its move', async () => {
  await renderMatchScreen(BuildUpsTab, { players, events: move });

  expect(screen.getByLabelText("11' B. Birch, for Harbour, 1–0. 1 pass · 5 seconds · 0.24 xG")).toBeVisible();
});

it('describes the whole move for screen readers', async () => {
  await renderMatchScreen(BuildUpsTab, { players, events: move });

  expect(
    screen.getByLabelText('Birch wins the ball. Ash finds Birch. Birch scores from 11 m.'),
  ).toBeVisible();
});

it('plays the steps in turn from the first', async () => {
  await renderMatchScreen(BuildUpsTab, { players, events: move });

  pressButton('Play');
  advanceSteps(1.5);

  expect(screen.getByText('Ash finds Birch')).toBeVisible();
});

it('stops at the goal', async () => {
  await renderMatchScreen(BuildUpsTab, { players, events: move });

  pressButton('Play');
  advanceSteps(4);

  expect(screen.getByText('Step 3 of 3')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
});

it('holds its step while paused', async () => {
  await renderMatchScreen(BuildUpsTab, { players, events: move });
  pressButton('Play');
  advanceSteps(0.5);

  pressButton('Pause');
  advanceSteps(2);

  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

it.each([
  ['Previous step', 'Step 2 of 3'],
  ['Next step', 'Step 1 of 3'],
])('moves from the goal with %s to %s', async (button, expected) => {
  await renderMatchScreen(BuildUpsTab, { players, events: move });

  pressButton(button);

  expect(screen.getByText(expected)).toBeVisible();
});

it('plays the goal that the route names', async () => {
  await renderMatchScreen(BuildUpsTab, { players, events: move, params: { goalId: 'goal' } });

  advanceSteps(0.1);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
});

it('shares a goal', async () => {
  const { onNavigate } = await renderMatchScreen(BuildUpsTab, { players, events: move });

  pressButton("Share the 11' goal");

  expect(onNavigate).toHaveBeenCalledWith('Share', {
    subject: { kind: 'buildUp', matchId: MATCH_ID, goalEventId: 'goal' },
  });
});

it.each<[string, Partial<MatchEvent>[]]>([
  ['Scored from the spot', [{ type: 'goal', setPiece: 'penalty' }]],
  ['First to the rebound', [{ type: 'shot' }, { type: 'clearance', teamId: 'away' }, { type: 'goal' }]],
  ['Into their own net', [{ type: 'goal', isOwnGoal: true }]],
])('shows the shot alone with "%s"', async (title, events) => {
  await renderMatchScreen(BuildUpsTab, { events: events.map(buildEvent) });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

it.each([
  ['A goalless match', buildMatch()],
  ['No goals yet', buildMatch({ status: 'live' })],
  ['No build-ups to show', buildMatch({ awayScore: 1 })],
])('says "%s" without goal events', async (title, match) => {
  await renderMatchScreen(BuildUpsTab, { match });

  expect(screen.getByText(title)).toBeVisible();
});

it('returns to the full match from a period without goals', async () => {
  await renderMatchScreen(BuildUpsTab, { players, events: move });
  act(() => setPeriod(MATCH_ID, PERIOD_PRESETS.secondHalf));

  pressButton('Show the full match');

  expect(screen.getByTestId('build-up')).toBeVisible();
});
