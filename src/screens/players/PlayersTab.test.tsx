import { act, fireEvent, screen } from '@testing-library/react-native';

import { PERIOD_PRESETS, setPeriod } from '@/context/period';
import { buildCompetition, buildEvent, buildMatch, buildPlayer, MATCH_ID } from '@/testing/builders';
import { renderMatchScreen } from '@/testing/renderMatchScreen';

import { PlayersTab } from './PlayersTab';

const players = [
  buildPlayer({ id: 'ash', name: 'A. Ash', position: 'MF', shirtNumber: 8 }),
  buildPlayer({ id: 'birch', name: 'B. Birch', position: 'FW', shirtNumber: 9 }),
  buildPlayer({ id: 'cedar', name: 'C. Cedar', shirtNumber: 14, isStarter: false }),
  buildPlayer({ id: 'dale', name: 'D. Dale', teamId: 'away' }),
];
const events = [
  buildEvent({ playerId: 'ash' }),
  buildEvent({ playerId: 'birch', type: 'goal' }),
  buildEvent({ playerId: 'ash', type: 'card', cardColour: 'yellow', minute: 29 }),
  buildEvent({ playerId: 'dale', teamId: 'away', type: 'shot', period: 2, minute: 50 }),
  buildEvent({ playerId: 'ash', relatedPlayerId: 'cedar', type: 'substitution', period: 2, minute: 59 }),
];

const pressOption = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const listScoredRows = () =>
  screen.getAllByRole('button', { name: /Influence \d/ }).map((row) => row.props.accessibilityLabel);

it("shows a player's highlights, card, substitution and influence", async () => {
  await renderMatchScreen(PlayersTab, { players, events });

  expect(
    screen.getByLabelText("A. Ash, Midfielder, 1 assist, 1 chance, Yellow card 30', Off 60', Influence 3.0"),
  ).toBeVisible();
});

it("shows the other team's lineup after a switch", async () => {
  await renderMatchScreen(PlayersTab, { players, events });

  pressOption('Moorland');

  expect(listScoredRows()).toEqual(['D. Dale, Forward, Influence 4.0']);
});

it('ranks the players of both teams', async () => {
  await renderMatchScreen(PlayersTab, { players, events });

  pressOption('Top players');

  expect(listScoredRows().map((label) => label.split(',')[0])).toEqual(['B. Birch', 'D. Dale', 'A. Ash']);
});

it('follows the period', async () => {
  await renderMatchScreen(PlayersTab, { players, events });
  pressOption('Top players');

  act(() => setPeriod(MATCH_ID, PERIOD_PRESETS.secondHalf));

  expect(listScoredRows()).toEqual(['D. Dale, Moorland, Forward, Influence 4.0']);
});

it('summarizes the influence view for screen readers', async () => {
  await renderMatchScreen(PlayersTab, { players, events });

  expect(screen.getByLabelText('Average positions, by influence: B. Birch 12.0, A. Ash 3.0.')).toBeVisible();
});

it('opens a player from the pitch', async () => {
  const { onNavigate } = await renderMatchScreen(PlayersTab, { players, events });

  fireEvent.press(screen.getByLabelText('B. Birch'));

  expect(onNavigate).toHaveBeenCalledWith('PlayerDetail', { matchId: MATCH_ID, playerId: 'birch' });
});

it("opens a combination's passes on the chalkboard", async () => {
  const { onNavigate } = await renderMatchScreen(PlayersTab, { players, events });
  pressOption('Pass network');

  fireEvent.press(screen.getByRole('button', { name: 'A. Ash and B. Birch, 1 pass' }));

  expect(onNavigate).toHaveBeenCalledWith('Chalkboard', {
    filter: { teamId: 'home', categories: ['passes'], passPair: ['ash', 'birch'] },
  });
});

it('keeps the list and locks the pitch on the free tier', async () => {
  await renderMatchScreen(PlayersTab, { players, events, tier: 'free' });

  expect(listScoredRows()).toHaveLength(2);
  expect(screen.queryByTestId('pitch-frame')).toBeNull();
  expect(screen.queryByText('Top combinations')).toBeNull();
});

it('shows the lineup without influence for basic coverage', async () => {
  const match = buildMatch({ competition: buildCompetition({ coverageLevel: 'basic' }) });

  await renderMatchScreen(PlayersTab, { match, players, events });

  expect(screen.getByLabelText('B. Birch, Forward, 1 goal')).toBeVisible();
  expect(screen.getByText('Detailed data not available')).toBeVisible();
});

it('says when the lineups are not known', async () => {
  await renderMatchScreen(PlayersTab, { players: [] });

  expect(screen.getByText('No lineups yet')).toBeVisible();
});
