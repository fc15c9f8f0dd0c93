import AsyncStorage from '@react-native-async-storage/async-storage';
import { addYears } from 'date-fns';

import { BillingError, type Billing, type Entitlement } from '@/services/billing';

import { DEFAULT_STORE_ACCOUNT, STORE_ACCOUNT_KEY, type StoreAccount } from './storeAccount';

export async function readStoreAccount(): Promise<StoreAccount> {
  const storedJson = await AsyncStorage.getItem(STORE_ACCOUNT_KEY);
  return { ...DEFAULT_STORE_ACCOUNT, ...JSON.parse(storedJson ?? '{}') };
}

export async function updateStoreAccount(changes: Partial<StoreAccount>): Promise<StoreAccount> {
  const account = { ...(await readStoreAccount()), ...changes };
  await AsyncStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(account));
  return account;
}

async function simulateQuery(): Promise<StoreAccount> {
  const account = await readStoreAccount();
  if (account.failure === 'unreachable' || account.failure === 'unavailable') {
    throw new BillingError(account.failure);
  }
  return account;
}

async function simulateTransaction(changes: Partial<StoreAccount>): Promise<StoreAccount> {
  const { delayMs, failure } = await readStoreAccount();
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (failure) throw new BillingError(failure);
  return updateStoreAccount({ ...changes, isOnDevice: true });
}

function toEntitlement({ tier, expiresAt, isOnDevice }: StoreAccount): Entitlement {
  const subscription = isOnDevice ? { tier, expiresAt } : { tier: 'free' as const, expiresAt: null };
  return { ...subscription, source: 'fake', checkedAt: new Date().toISOString() };
}

export const fakeBilling: Billing = {
  getEntitlement: async () => toEntitlement(await simulateQuery()),
  getOffers: async () => {
    await simulateQuery();
    return [
      { tier: 'full', price: '£9.99' },
      { tier: 'patron', price: '£24.99' },
    ];
  },
  purchase: async (tier) =>
    toEntitlement(await simulateTransaction({ tier, expiresAt: addYears(new Date(), 1).toISOString() })),
  restore: async () => toEntitlement(await simulateTransaction({})),
};
