import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { fonts } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsWide } from '@/hooks/useIsWide';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { MatchesStack } from './MatchesStack';
import type { MainTabParamList } from './types';

const TAB_BAR_HEIGHT = 56;
const TABS = {
  Matches: { icon: 'football', labelKey: 'common.tabs.matches' },
  Saved: { icon: 'bookmark', labelKey: 'common.tabs.saved' },
  Settings: { icon: 'settings', labelKey: 'common.tabs.settings' },
} as const;

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => {
        const { icon, labelKey } = TABS[route.name];
        return {
          title: t(labelKey),
          headerShown: false,
          tabBarAccessibilityLabel: t(labelKey),
          tabBarInactiveTintColor: colours.secondaryText,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
          // The bar has a fixed height, so Android would clip larger labels.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarIcon: ({ focused, color }) => (
            <Icon name={focused ? icon : `${icon}-outline`} size={23} colour={color} />
          ),
        };
      }}
    >
      <Tabs.Screen name="Matches" component={MatchesStack} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 } });
