import { fireEvent, screen } from '@testing-library/react-native';

import type { HubTabProps } from '@/navigation/types';
import { buildMatch, buildPlayer } from '@/testing/builders';
import { FakeServer } from '@/testing/fakeServer';
import { renderMatchScreen } from '@/testing/renderMatchScreen';

import { CompareTab } from './CompareTab';
import type { Comparison } from './comparison';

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

test('a resumed comparison whose other match cannot load can be reset', async () => {
  new FakeServer([{ match: buildMatch() }]);
  const side = { matchId: 'unknown-match', subjectId: 'home' };
  const comparison: Comparison = { kind: 'team', categories: ['passes'], left: side, right: side };
  await renderMatchScreen((props: HubTabProps<'Compare'>) => (
    <CompareTab {...props} draft={{ params: undefined, comparison }} />
  ));

  fireEvent.press(await screen.findByRole('button', { name: 'Back to the first comparison' }));

  expect(await screen.findByRole('radio', { name: 'Teams' })).toBeChecked();
});
