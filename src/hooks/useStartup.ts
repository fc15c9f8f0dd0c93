import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Orientation } from '@/services/orientation';
import { useEntitlementStore } from '@/storage/entitlement';
import { usePreferencesStore } from '@/storage/preferences';

const FONT_FILES = {
  ...Ionicons.font,
  BarlowCondensed_600SemiBold,
  BarlowCondensed_700Bold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

/** Loads what the first screen needs, and returns whether that has ended. A failed part keeps its default. */
export function useStartup(orientation: Orientation): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      loadAsync(FONT_FILES),
      orientation.applyDefault(),
      usePreferencesStore.persist.rehydrate(),
      useEntitlementStore.persist.rehydrate(),
    ]).then(() => setIsReady(true));
  }, [orientation]);
  return isReady;
}
