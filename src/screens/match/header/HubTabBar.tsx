import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useAccess } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import { hasFullCoverage } from '@/utils/matchStatus';

import { useHubMatch } from '../HubContext';
import { TAB_FEATURES, type HubTabName } from '../hubTabs';

/** Underline tabs that share the width, and scroll when they do not fit. */
export function HubTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const scrollViewRef = useRef<ScrollView>(null);
  const isLateTabSelected = state.index >= state.routes.length / 2;

  useEffect(() => {
    if (isLateTabSelected) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isLateTabSelected]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.tabs, isWide && styles.wideTabs]}
      >
        {state.routes.map((route, index) => (
          <HubTab
            key={route.key}
            name={route.name as HubTabName}
            isSelected={index === state.index}
            onSelect={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface HubTabProps {
  name: HubTabName;
  isSelected: boolean;
  onSelect: () => void;
}

function HubTab({ name, isSelected, onSelect }: HubTabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const feature = TAB_FEATURES[name];
  const { isUnlocked, requireAccess } = useAccess(feature ?? 'chalkboards');
  const { match } = useHubMatch();
  // A match without detailed data has nothing behind the lock to sell.
  const isLocked = feature !== undefined && !isUnlocked && hasFullCoverage(match);
  const label = t(`hub.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      label={isLocked ? t('subscribe.lockedLabel', { label }) : label}
      aria-selected={isSelected}
      onPress={isLocked ? () => requireAccess(onSelect) : onSelect}
      style={styles.tab}
    >
      <View style={styles.label}>
        <Text variant="captionStrong" tone={isSelected ? 'text' : 'tintedText'} numberOfLines={1}>
          {label}
        </Text>
        {isLocked && <Icon name="lock-closed" size={10} tone="tintedText" />}
        {isSelected && <View style={styles.underline} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  bar: { borderBottomWidth: 1, borderColor: colours.border },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  wideTabs: { paddingHorizontal: '15%' },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 5 },
  label: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  underline: {
    position: 'absolute',
    left: -spacing.xs,
    right: -spacing.xs,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: radii.full,
    borderTopRightRadius: radii.full,
    backgroundColor: colours.primary,
  },
}));
