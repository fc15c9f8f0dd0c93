import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'muted', content: 'text' },
  danger: { background: 'danger', content: 'onDanger' },
  plain: { background: null, content: 'text' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const { background, content } = VARIANT_TONES[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      hitSlop={isCompact ? spacing.sm : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colours[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colours[content]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 15 : 19} tone={content} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        tone={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  compact: { minHeight: 32, gap: 6, paddingHorizontal: 14, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
