import { useCallback } from 'react';

import { usePreferencesStore, type Preferences } from '@/storage/preferences';

export { MAX_TV_DELAY_SECONDS } from '@/storage/preferences';

/** Reads and writes one stored preference, like `useState`. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const value = usePreferencesStore((preferences) => preferences[key]);
  const setValue = useCallback(
    (newValue: Preferences[Key]) => usePreferencesStore.setState({ [key]: newValue }),
    [key],
  );
  return [value, setValue];
}
