import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { ShareButton } from '@/components/share/ShareButton';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { ShareSubject } from '@/navigation/shareSubject';

/** Puts a Share button in the hub's header while the calling tab is focused and `isEnabled` is true. */
export function useHubShare(getSubject: () => ShareSubject, isEnabled: boolean): void {
  const navigation = useNavigation();
  const getLatestSubject = useLatestCallback(getSubject);

  useLayoutEffect(() => {
    if (!isEnabled) return;
    navigation.setOptions({ headerRight: () => <ShareButton subject={getLatestSubject} /> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, isEnabled, getLatestSubject]);
}
