import '@/i18n';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DataProvider } from '@/context/DataProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeProvider';
import { useStartup } from '@/hooks/useStartup';
import { Navigation } from '@/navigation/Navigation';
import type { Services } from '@/services/types';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const isReady = useStartup(services.orientation);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <DataProvider>
              <Navigation />
            </DataProvider>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
