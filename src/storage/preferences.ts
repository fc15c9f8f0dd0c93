import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const MAX_TV_DELAY_SECONDS = 120;

/** A missing or unreadable field takes its default without affecting the others. */
const preferencesSchema = z.object({
  appearance: z.enum(['system', 'dark', 'light']).catch('dark'),
  isCreditEnabled: z.boolean().catch(true),
  isKickoffAlertEnabled: z.boolean().catch(true),
  isGoalAlertEnabled: z.boolean().catch(true),
  tvDelaySeconds: z.int().min(0).max(MAX_TV_DELAY_SECONDS).catch(0),
  feedbackDraft: z.string().catch(''),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferencesStore = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedPreferences) => preferencesSchema.parse(storedPreferences ?? {}),
    // The app awaits `rehydrate()` before its first screen, so no request goes out without the TV delay.
    skipHydration: true,
  }),
);
