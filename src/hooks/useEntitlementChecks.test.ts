import { act, renderHook, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { AppState } from 'react-native';

import { BillingError, type Billing, type Entitlement } from '@/services/billing';
import { unavailableBilling } from '@/services/device/unavailableBilling';
import { saveEntitlement, useEntitlementStore } from '@/storage/entitlement';
import { buildEntitlement, createWrapper } from '@/testing/render';

import { checkEntitlement, useEntitlementChecks } from './useEntitlementChecks';

const createBilling = (getEntitlement: Billing['getEntitlement']) => ({
  ...unavailableBilling,
  getEntitlement,
});
const unreachableBilling = createBilling(() => Promise.reject(new BillingError('unreachable')));
const getTier = () => useEntitlementStore.getState().tier;

function storeCheckFrom(dayCount: number) {
  const entitlement = buildEntitlement({ checkedAt: subDays(new Date(), dayCount).toISOString() });
  useEntitlementStore.setState({ entitlement, tier: 'full' });
}

test('an unreachable store leaves an entitlement checked 6 days ago in force', async () => {
  storeCheckFrom(6);

  await checkEntitlement(unreachableBilling);

  expect(getTier()).toBe('full');
});

test('an unreachable store ends an entitlement checked 8 days ago', async () => {
  storeCheckFrom(8);

  await checkEntitlement(unreachableBilling);

  expect(getTier()).toBe('free');
});

test('a slow check does not undo a purchase that completed meanwhile', async () => {
  saveEntitlement(null);
  const billing = createBilling(async () => {
    saveEntitlement(buildEntitlement({ tier: 'patron' }));
    return buildEntitlement({ tier: 'free' });
  });

  await checkEntitlement(billing);

  expect(getTier()).toBe('patron');
});

test('returning to the foreground checks the entitlement again', async () => {
  let entitlement: Entitlement = buildEntitlement({ tier: 'full' });
  const billing = createBilling(async () => entitlement);
  const addListener = jest.spyOn(AppState, 'addEventListener');
  renderHook(useEntitlementChecks, { wrapper: createWrapper({ services: { billing } }) });
  await waitFor(() => expect(getTier()).toBe('full'));

  entitlement = buildEntitlement({ expiresAt: subDays(new Date(), 1).toISOString() });
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(getTier()).toBe('free');
});
