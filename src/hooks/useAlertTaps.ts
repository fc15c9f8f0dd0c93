import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Opens the match of a tapped alert. A tap that started the app waits until `isReady`. */
export function useAlertTaps(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  isReady: boolean,
): void {
  const { notifier } = useServices();
  useEffect(() => {
    if (!isReady) return;
    return notifier.subscribeToTaps((matchId) => {
      const topRoute = navigation.getRootState()?.routes.at(-1);
      const isOpen =
        topRoute?.name === 'Match' && (topRoute.params as { matchId: string }).matchId === matchId;
      if (!isOpen) navigation.dispatch(StackActions.push('Match', { matchId }));
    });
  }, [notifier, navigation, isReady]);
}
