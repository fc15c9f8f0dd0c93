import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/render';

import { NameDialog } from './NameDialog';

async function submitName(name: string, isStored = true) {
  const onSave = jest.fn(async () => isStored);
  renderWithProviders(
    <NameDialog title="Save comparison" initialName="" onSave={onSave} onClose={jest.fn()} />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  return onSave;
}

test('a blank name is refused', async () => {
  expect(await submitName('   ')).not.toHaveBeenCalled();
  expect(screen.getByText('Give it a name')).toBeOnTheScreen();
});

test('a name of 61 characters is refused', async () => {
  expect(await submitName('a'.repeat(61))).not.toHaveBeenCalled();
  expect(screen.getByText('Keep it to 60 characters')).toBeOnTheScreen();
});

test('an emoji counts as one character', async () => {
  expect(await submitName('🥅'.repeat(60))).toHaveBeenCalledWith('🥅'.repeat(60));
});

test('a failed write keeps the typed name and says so', async () => {
  await submitName('Midfield duel', false);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Midfield duel');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
});
