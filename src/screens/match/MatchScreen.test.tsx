import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPeriod, FULL_MATCH_PERIOD } from '@/context/period';
import { takePendingAction } from '@/hooks/useAccess';
import { saveEntitlement } from '@/storage/entitlement';
import { usePreferencesStore } from '@/storage/preferences';
import {
  AWAY_TEAM_ID,
  buildCompetition,
  buildEvent,
  buildMatch,
  buildPlayer,
  MATCH_ID,
} from '@/testing/builders';
import { buildEntitlement } from '@/testing/render';
import { renderHub } from '@/testing/renderHub';

const BASIC_MATCH = buildMatch({ competition: buildCompetition({ coverageLevel: 'basic' }) });

beforeEach(() => usePreferencesStore.setState({ tvDelaySeconds: 0 }));

test("the header groups a scorer's goals and marks penalties", async () => {
  renderHub({
    players: [buildPlayer()],
    events: [
      buildEvent({ type: 'goal', minute: 17 }),
      buildEvent({ type: 'goal', minute: 46, setPiece: 'penalty' }),
    ],
  });

  expect(await screen.findByText("Striker 18', 45+2' (pen)")).toBeOnTheScreen();
});

test("the header shows the feed's score when the goal events differ", async () => {
  renderHub({ match: buildMatch({ homeScore: 2, awayScore: 1 }) });

  expect(await screen.findByLabelText('Harbour City 2–1 Moorland Rovers')).toBeOnTheScreen();
});

test('a locked tab opens Subscribe', async () => {
  renderHub();

  fireEvent.press(await screen.findByRole('tab', { name: 'Build-ups, locked' }));

  expect(await screen.findByText('Subscribe {"feature":"buildUps"}')).toBeOnTheScreen();
});

test('the action after a purchase opens the tab that was locked', async () => {
  renderHub();
  fireEvent.press(await screen.findByRole('tab', { name: 'Build-ups, locked' }));

  act(() => takePendingAction()?.());

  expect(screen.getByRole('tab', { name: /^Build-ups/, includeHiddenElements: true })).toBeSelected();
});

test('the action after a purchase shares the board that was on screen', async () => {
  renderHub();
  fireEvent.press(await screen.findByRole('tab', { name: 'Chalkboard' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  act(() => saveEntitlement(buildEntitlement({ tier: 'full' })));
  act(() => takePendingAction()?.());

  expect(await screen.findByText(/^Share .*"categories":\["shots"\]/)).toBeOnTheScreen();
});

test('a subscriber opens Second Screen from the header', async () => {
  renderHub({}, 'full');

  fireEvent.press(await screen.findByRole('button', { name: 'Second Screen' }));

  expect(await screen.findByText(`SecondScreen {"matchId":"${MATCH_ID}"}`)).toBeOnTheScreen();
});

test('the period chosen on Timeline carries over to another tab', async () => {
  renderHub();
  fireEvent.press(await screen.findByRole('radio', { name: '2nd half' }));

  fireEvent.press(screen.getByRole('tab', { name: 'Chalkboard' }));

  expect(await screen.findByRole('button', { name: "Period: 2nd half, 46' – 90'" })).toBeOnTheScreen();
});

test('raising the TV delay keeps the selected tab', async () => {
  const server = renderHub();
  fireEvent.press(await screen.findByRole('tab', { name: 'Players' }));
  server.latencyMs = 100;

  act(() => void usePreferencesStore.setState({ tvDelaySeconds: 120 }));

  expect(await screen.findByRole('tab', { name: 'Players' })).toBeSelected();
});

test('raising the TV delay keeps an unsaved comparison', async () => {
  const players = [buildPlayer(), buildPlayer({ id: 'away-9', teamId: AWAY_TEAM_ID })];
  const server = renderHub({ players }, 'full');
  fireEvent.press(await screen.findByRole('tab', { name: 'Compare' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Players' }));
  server.latencyMs = 100;

  act(() => void usePreferencesStore.setState({ tvDelaySeconds: 120 }));

  expect(await screen.findByRole('radio', { name: 'Players' })).toBeChecked();
});

test('closing the match resets its period', async () => {
  renderHub();
  fireEvent.press(await screen.findByRole('radio', { name: '2nd half' }));

  screen.unmount();

  expect(getPeriod(MATCH_ID)).toBe(FULL_MATCH_PERIOD);
});

test('a basic-coverage match has a notice and no Chalkboard tab', async () => {
  renderHub({ match: BASIC_MATCH });

  expect(await screen.findByText('Detailed data not available')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Chalkboard' })).toBeNull();
});

test('a basic-coverage match offers no subscription for build-ups that it lacks', async () => {
  renderHub({ match: BASIC_MATCH });

  fireEvent.press(await screen.findByRole('tab', { name: 'Build-ups' }));

  expect(screen.getByText('Detailed data not available')).toBeOnTheScreen();
});

test('a postponed match says so, without a score', async () => {
  renderHub({ match: buildMatch({ status: 'postponed' }) });

  expect(await screen.findByText('This match is postponed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Harbour City v Moorland Rovers')).toBeOnTheScreen();
});

test('a match that the server does not have is reported as not found', async () => {
  renderHub({ match: buildMatch({ id: 'another-match' }) });

  expect(await screen.findByText('Match not found')).toBeOnTheScreen();
});
