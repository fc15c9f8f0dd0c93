import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '@/config/theme';
import { usePreference } from '@/hooks/usePreference';

import { ThemeContext } from './ThemeContext';

/** Provides the theme that the appearance preference selects. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'light' ? lightTheme : darkTheme;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colours.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
