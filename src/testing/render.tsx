import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui';
import { ServicesContext } from '@/context/ServicesContext';
import { hideToast } from '@/context/toast';
import type { Entitlement, Tier } from '@/services/billing';
import { unavailableBilling } from '@/services/device/unavailableBilling';
import type { Services } from '@/services/types';
import { saveEntitlement } from '@/storage/entitlement';

import { createFakeMedia } from './fakeMedia';
import { createFakeNotifier } from './fakeNotifier';
import { createMemoryFileStore } from './memoryFileStore';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// React Query notifies components from a timer, outside the test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

interface RenderOptions {
  tier?: Tier;
  services?: Partial<Services>;
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return { tier: 'full', expiresAt: null, source: 'test', checkedAt: new Date().toISOString(), ...overrides };
}

/** Returns the app's providers around test doubles, as the `wrapper` of `render` or `renderHook`. */
export function createWrapper({ tier = 'free', services }: RenderOptions = {}) {
  saveEntitlement(buildEntitlement({ tier }));
  hideToast();
  // Infinite cache times leave no timer running after a test.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  const allServices: Services = {
    serverUrl: 'http://localhost',
    billing: unavailableBilling,
    fileStore: createMemoryFileStore(),
    media: createFakeMedia(),
    notifier: createFakeNotifier(),
    orientation: { lockLandscape: async () => {}, applyDefault: async () => {} },
    ...services,
  };
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <ServicesContext value={allServices}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                <ToastHost />
              </NavigationContainer>
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

export function renderWithProviders(element: ReactElement, options?: RenderOptions) {
  return render(element, { wrapper: createWrapper(options) });
}
