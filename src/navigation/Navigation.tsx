import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { MatchAlerts } from '@/components/following/MatchAlerts';
import { OfflineAnnouncement } from '@/components/network/OfflineAnnouncement';
import { RetryToast } from '@/components/network/RetryToast';
import { ErrorFallback, SheetProvider, ToastHost } from '@/components/ui';
import { fonts, type Theme } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAlertTaps } from '@/hooks/useAlertTaps';
import { useEntitlementChecks } from '@/hooks/useEntitlementChecks';
import { useFeedbackOutbox } from '@/hooks/useFeedback';

import { linking } from './linking';
import { RootStack } from './RootStack';

function buildNavigationTheme({ isDark, colours }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colours.primary,
      background: colours.background,
      card: colours.surface,
      text: colours.text,
      border: colours.border,
      notification: colours.danger,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

/** The screens, and everything that runs or appears on top of all of them. */
export function Navigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useEntitlementChecks();
  useFeedbackOutbox();
  useAlertTaps(navigationRef, isReady);

  const handleReady = (): void => {
    setIsReady(true);
    void hideAsync();
  };

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={navigationTheme} onReady={handleReady}>
      <ErrorBoundary FallbackComponent={ErrorFallback} onError={() => void hideAsync()}>
        <SheetProvider>
          <RootStack />
        </SheetProvider>
      </ErrorBoundary>
      <MatchAlerts />
      <OfflineAnnouncement />
      <RetryToast />
      <ToastHost />
    </NavigationContainer>
  );
}
