import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '@/config/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** What a 320-point screen leaves between the back button and two actions. */
const MIN_CENTRE_WIDTH = 180;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title and subtitle. */
  children?: ReactNode;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  /** Shows a cross in place of the back chevron. */
  isModal?: boolean;
}

/** The transparent top bar of a pushed screen, below the status bar. */
export function ScreenHeader({
  title,
  subtitle,
  children,
  actions,
  isModal,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The left side matches the width of the actions, so that the title is centred where there is room.
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <View style={[styles.back, { width: actionsWidth }]}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          size={24}
          label={t(isModal ? 'common.close' : 'common.back')}
          // Inside the match tabs, goBack() would switch tabs; pop() always leaves the screen.
          onPress={() => navigation.dispatch(StackActions.pop())}
        />
      </View>
      <View style={styles.centre}>
        {children ?? (
          <>
            {title !== undefined && (
              <Text role="heading" variant="subheading" numberOfLines={1}>
                {title}
              </Text>
            )}
            {subtitle !== undefined && (
              <Text variant="small" tone="tintedText" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </>
        )}
      </View>
      <View style={styles.actions} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </View>
    </View>
  );
}

/** The large title of a bottom tab's first screen. */
export function LargeTitle({ title }: { title: string }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Text role="heading" variant="display" style={[styles.largeTitle, { marginTop: insets.top }]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  back: { minWidth: MIN_TOUCH_SIZE, flexShrink: 1 },
  centre: { flex: 1, minWidth: MIN_CENTRE_WIDTH, alignItems: 'center' },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end' },
  largeTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
