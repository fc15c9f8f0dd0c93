import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Holds the screen in landscape while the calling screen is focused. */
export function useLandscapeLock(): { isLockRefused: boolean } {
  const { orientation } = useServices();
  const [isLockRefused, setIsLockRefused] = useState(false);
  useFocusEffect(
    useCallback(() => {
      orientation.lockLandscape().catch(() => setIsLockRefused(true));
      // A system that refuses the lock also refuses its release, and then nothing is held.
      return () => void orientation.applyDefault().catch(() => {});
    }, [orientation]),
  );
  return { isLockRefused };
}
