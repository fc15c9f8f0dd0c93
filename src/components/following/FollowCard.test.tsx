import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/services/notifier';
import { buildMatch } from '@/testing/builders';
import { createFakeNotifier } from '@/testing/fakeNotifier';
import { renderWithProviders } from '@/testing/render';
import { settleQueries } from '@/testing/settleQueries';

import { FollowCard } from './FollowCard';

async function followMatch(permission: NotificationPermission) {
  const notifier = createFakeNotifier(permission);
  renderWithProviders(<FollowCard match={buildMatch({ status: 'scheduled' })} />, { services: { notifier } });
  await settleQueries();
  fireEvent.press(screen.getByRole('switch', { name: 'Follow match' }));
  await settleQueries();
  return notifier;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

it('asks for permission on the first follow', async () => {
  expect((await followMatch('undetermined')).requestPermission).toHaveBeenCalledTimes(1);
});

it('follows when permission is denied, and says how to enable alerts', async () => {
  await followMatch('denied');
  expect(screen.getByRole('switch', { name: 'Follow match' })).toBeChecked();
  expect(screen.getByText('Enable notifications in settings')).toBeOnTheScreen();
});

it('stays off and says so when the record cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key) => {
    if (key.startsWith('followedMatches/')) throw new Error('database or disk is full');
  });
  await followMatch('granted');
  expect(screen.getByRole('switch', { name: 'Follow match' })).not.toBeChecked();
  expect(screen.getByText(/Couldn't save that change/)).toBeOnTheScreen();
});
