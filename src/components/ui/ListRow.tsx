import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Colours } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  tone?: keyof Colours;
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  value?: string;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, value, trailing, ...content }: ListRowProps): ReactElement {
  return (
    <Touchable
      label={[content.title, content.subtitle, value].filter(Boolean).join(', ')}
      pressEffect="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {value !== undefined && (
        <Text variant="caption" tone="secondaryText">
          {value}
        </Text>
      )}
      {trailing === undefined ? <Icon name="chevron-forward" size={17} tone="secondaryText" /> : trailing}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      pressEffect="highlight"
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

/** One choice of a list, with a tick while it is selected. */
export function OptionRow({ isSelected, onPress, role = 'radio', ...content }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isSelected}
      pressEffect="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {isSelected && <Icon name="checkmark-circle" size={22} tone="primary" />}
    </Touchable>
  );
}

function RowContent({ title, subtitle, icon, leading, tone }: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} tone={tone ?? 'secondaryText'} />)}
      <View style={styles.labels}>
        <Text variant="bodyMedium" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
