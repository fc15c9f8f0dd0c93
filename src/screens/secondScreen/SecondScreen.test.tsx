import { act } from '@testing-library/react-native';

import type { RootScreenProps } from '@/navigation/types';
import { buildMatch, MATCH_ID } from '@/testing/builders';
import { FakeServer } from '@/testing/fakeServer';
import { renderMatchScreen } from '@/testing/renderMatchScreen';

import { SecondScreen } from './SecondScreen';

const mockWakeLock = { isActive: false };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: function useKeepAwake() {
    jest.requireActual('react').useEffect(() => {
      mockWakeLock.isActive = true;
      return () => void (mockWakeLock.isActive = false);
    }, []);
  },
}));

async function renderSecondScreen() {
  new FakeServer([{ match: buildMatch() }]);
  const Subject = jest.fn((props: RootScreenProps<'SecondScreen'>) => <SecondScreen {...props} />);
  await renderMatchScreen(Subject, { params: { matchId: MATCH_ID } });
  return Subject.mock.calls[0]?.[0].navigation;
}

test('the screen stays awake while Second Screen is shown', async () => {
  await renderSecondScreen();

  expect(mockWakeLock.isActive).toBe(true);
});

test('the screen may sleep while another screen covers Second Screen', async () => {
  const navigation = await renderSecondScreen();

  await act(async () => navigation?.push('Match', { matchId: 'another-match' }));

  expect(mockWakeLock.isActive).toBe(false);
});
