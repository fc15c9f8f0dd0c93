import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/render';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

const buildScreen = (isSheetOpen: boolean) => (
  <SheetProvider>
    <Text>Screen</Text>
    {isSheetOpen && (
      <Sheet onClose={jest.fn()}>
        <Text>Sheet</Text>
      </Sheet>
    )}
  </SheetProvider>
);

it('offers screen readers only the sheet while it is open', async () => {
  renderWithProviders(buildScreen(true));
  await screen.findByText('Sheet');
  expect(screen.queryByText('Screen')).toBeNull();
});

it('offers the screen again once the sheet has closed', async () => {
  renderWithProviders(buildScreen(true));
  await screen.findByText('Sheet');
  screen.rerender(buildScreen(false));
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
