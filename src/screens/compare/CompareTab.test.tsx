import { screen } from '@testing-library/react-native';

import { buildMatch, buildPlayer } from '@/testing/builders';
import { FakeServer } from '@/testing/fakeServer';
import { renderMatchScreen } from '@/testing/renderMatchScreen';

import { CompareTab } from './CompareTab';

function renderCompareTab(playerId: string) {
  new FakeServer([{ match: buildMatch(), players: [buildPlayer()] }]);
  return renderMatchScreen(CompareTab, { params: { playerId } });
}

test('a requested player opens the picker for the other side', async () => {
  await renderCompareTab('home-9');

  expect(await screen.findByText('Choose a player')).toBeOnTheScreen();
});

test('a requested player of another match leaves the two teams', async () => {
  await renderCompareTab('other-match-9');

  expect(await screen.findByRole('radio', { name: 'Teams' })).toBeChecked();
});
