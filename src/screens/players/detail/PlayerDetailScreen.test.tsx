import { act, fireEvent, screen } from '@testing-library/react-native';

import { PERIOD_PRESETS, setPeriod } from '@/context/period';
import type { Tier } from '@/services/billing';
import { EVENT_CATEGORIES } from '@/stats';
import { buildEvent, buildMatch, buildPlayer, MATCH_ID } from '@/testing/builders';
import { FakeServer } from '@/testing/fakeServer';
import { layOutPitches, renderMatchScreen } from '@/testing/renderMatchScreen';

import { PlayerDetailScreen } from './PlayerDetailScreen';

const players = [buildPlayer({ id: 'home-9' }), buildPlayer({ id: 'bench', isStarter: false })];
const events = [
  buildEvent({ type: 'pass', outcome: 'fail', x: 10, y: 10 }),
  buildEvent({ type: 'goal', x: 90, y: 55 }),
  buildEvent({ type: 'foul', outcome: 'none', period: 2, minute: 60 }),
];

async function renderPlayer(playerId: string, tier: Tier = 'full') {
  new FakeServer([{ match: buildMatch(), players, events }]);
  const result = await renderMatchScreen(PlayerDetailScreen, {
    params: { matchId: MATCH_ID, playerId },
    tier,
  });
  await screen.findByRole('heading', { name: /Striker|not found/ });
  layOutPitches();
  return result;
}

it('shows the counts', async () => {
  await renderPlayer('home-9');

  expect(screen.getByLabelText('Passes 0%: 0 of 1')).toBeVisible();
  expect(screen.getByLabelText('On target: 1 of 1')).toBeVisible();
});

it('breaks the score down into its terms', async () => {
  await renderPlayer('home-9');

  expect(screen.getByLabelText('Influence 11.0')).toBeVisible();
  expect(screen.getAllByLabelText(/points$/).map((row) => row.props['aria-label'])).toEqual([
    'Goals: 1 times 8, 8 points',
    'Shots on target: 1 times 4, 4 points',
    'Fouls: 1 times -1, -1 points',
  ]);
});

it('follows the period', async () => {
  await renderPlayer('home-9');

  act(() => setPeriod(MATCH_ID, PERIOD_PRESETS.secondHalf));

  expect(screen.getByLabelText('Influence −1.0')).toBeVisible();
});

it("opens a heat cell's events on the chalkboard", async () => {
  const { onNavigate } = await renderPlayer('home-9');

  fireEvent.press(
    screen.getByRole('button', { name: "1 action, right of centre, by the opponents' goal line" }),
  );

  const zone = { area: { kind: 'cells', cells: [17] }, point: 'start' };
  expect(onNavigate).toHaveBeenCalledWith('Match', {
    matchId: MATCH_ID,
    screen: 'Chalkboard',
    params: { filter: { teamId: 'home', playerId: 'home-9', categories: EVENT_CATEGORIES, zone } },
  });
});

it('opens Compare with the player', async () => {
  const { onNavigate } = await renderPlayer('home-9');

  fireEvent.press(screen.getByRole('button', { name: 'Compare with…' }));

  expect(onNavigate).toHaveBeenCalledWith('Match', {
    matchId: MATCH_ID,
    screen: 'Compare',
    params: { playerId: 'home-9' },
  });
});

it('keeps the counts and locks the heat grid and breakdown on the free tier', async () => {
  await renderPlayer('home-9', 'free');

  expect(screen.getByLabelText('Goals: 1')).toBeVisible();
  expect(screen.queryByText(/Actions by zone|Influence breakdown/)).toBeNull();
});

it('opens Subscribe from "Compare with…" on the free tier', async () => {
  const { onNavigate } = await renderPlayer('home-9', 'free');

  fireEvent.press(screen.getByRole('button', { name: 'Compare with…' }));

  expect(onNavigate).toHaveBeenCalledWith('Subscribe', { feature: 'compare' });
});

it('says when a substitute did not play', async () => {
  await renderPlayer('bench');

  expect(screen.getByText('Unused substitute')).toBeVisible();
});

it('says when the player is not in the match', async () => {
  await renderPlayer('unknown');

  expect(screen.getByText('Player not found')).toBeVisible();
});
