import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Text } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import type { RootStackParamList } from '@/navigation/types';
import { BillingError, type Billing } from '@/services/billing';
import { unavailableBilling } from '@/services/device/unavailableBilling';
import { useEntitlementStore } from '@/storage/entitlement';
import { buildEntitlement, renderWithProviders } from '@/testing/render';

import { SubscribeScreen } from './SubscribeScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

function LockedFeature() {
  const [isOpen, setIsOpen] = useState(false);
  const { requireAccess } = useAccess('compare');
  if (isOpen) return <Text>Feature content</Text>;
  return <Button label="Open feature" onPress={() => requireAccess(() => setIsOpen(true))} />;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function renderSubscribe(billing: Billing) {
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Main" component={LockedFeature} />
      <Stack.Screen name="Subscribe" component={SubscribeScreen} />
    </Stack.Navigator>,
    { services: { billing } },
  );
  pressButton('Open feature');
}

async function openSubscribe(methods: Partial<Billing>) {
  renderSubscribe({
    ...unavailableBilling,
    getOffers: async () => [
      { tier: 'full', price: '£1' },
      { tier: 'patron', price: '£2' },
    ],
    ...methods,
  });
  await screen.findByText('£1');
}

test('a purchase opens the feature that was tapped', async () => {
  await openSubscribe({ purchase: async (tier) => buildEntitlement({ tier }) });

  pressButton('Buy Full Access');

  expect(await screen.findByText('Feature content')).toBeOnTheScreen();
});

test('buying Patron grants the patron tier', async () => {
  await openSubscribe({ purchase: async (tier) => buildEntitlement({ tier }) });

  fireEvent.press(screen.getByRole('radio', { name: /Patron/ }));
  pressButton('Buy Patron');
  await screen.findByText('Feature content');

  expect(useEntitlementStore.getState().tier).toBe('patron');
});

test('a slow purchase shows progress', async () => {
  await openSubscribe({ purchase: () => new Promise(() => {}) });

  pressButton('Buy Full Access');

  expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['refused', /didn't accept this purchase/],
  ['unreachable', /Couldn't reach the store/],
] as const)('a %s purchase shows its message and leaves the tier free', async (reason, expectedMessage) => {
  await openSubscribe({ purchase: () => Promise.reject(new BillingError(reason)) });

  pressButton('Buy Full Access');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(useEntitlementStore.getState().tier).toBe('free');
});

test('restoring a subscription opens the feature that was tapped', async () => {
  await openSubscribe({ restore: async () => buildEntitlement() });

  pressButton('Restore purchases');

  expect(await screen.findByText('Feature content')).toBeOnTheScreen();
});

test('restoring without a subscription says that there is nothing to restore', async () => {
  await openSubscribe({ restore: async () => buildEntitlement({ tier: 'free' }) });

  pressButton('Restore purchases');

  expect(await screen.findByText(/No subscription to restore/)).toBeOnTheScreen();
});

test('a failed restore shows its cause', async () => {
  await openSubscribe({ restore: () => Promise.reject(new BillingError('unreachable')) });

  pressButton('Restore purchases');

  expect(await screen.findByText(/Couldn't reach the store/)).toBeOnTheScreen();
});

test('a build without a store adapter says that purchases are unavailable', async () => {
  renderSubscribe(unavailableBilling);

  expect(await screen.findByText('Purchases are unavailable in this build.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy Full Access' })).toBeDisabled();
});
