import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fonts, radii, spacing } from '@/config/theme';
import { createStyles, useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  /** Such as "12 / 60". */
  counter?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  counter,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colours, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="overline" tone="secondaryText">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} size={18} tone="tintedText" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.tintedText}
          selectionColor={colours.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
      </View>
      {(error ?? counter) !== undefined && (
        <View style={styles.footer}>
          <Text role={error ? 'alert' : undefined} variant="caption" tone="danger" style={styles.error}>
            {error}
          </Text>
          <Text variant="caption" tone={error ? 'danger' : 'secondaryText'}>
            {counter}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.muted,
  },
  focused: { borderColor: colours.primary },
  invalid: { borderColor: colours.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 160, paddingVertical: spacing.ms, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.sm },
  error: { flex: 1 },
}));
