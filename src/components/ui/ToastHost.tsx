import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { hideToast, useToastStore } from '@/context/toast';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and the period bar. */
const BOTTOM_BAR_CLEARANCE = 76;

const KIND_ICONS = {
  success: { name: 'checkmark-circle', tone: 'primary' },
  error: { name: 'alert-circle', tone: 'danger' },
  info: { name: 'information-circle', tone: 'tintedText' },
} as const;

/** Draws the toast that `showToast` last set. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind = 'info', action } = toast;
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
      <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
        <Icon {...KIND_ICONS[kind]} />
        <Text variant="captionMedium" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            isCompact
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.neutral,
    backgroundColor: colours.muted,
  },
  message: { flex: 1 },
}));
