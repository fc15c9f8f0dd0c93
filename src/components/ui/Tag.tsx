import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KIND_TONES = {
  primary: { background: 'primarySoft', content: 'primary' },
  warning: { background: 'warningSoft', content: 'warning' },
  danger: { background: 'dangerSoft', content: 'danger' },
  neutral: { background: 'muted', content: 'tintedText' },
} as const;

interface TagProps {
  label: string;
  kind?: keyof typeof KIND_TONES;
  icon?: IconName;
}

/** A small status pill, such as "3 live". */
export function Tag({ label, kind = 'primary', icon }: TagProps): ReactElement {
  const { colours } = useTheme();
  const { background, content } = KIND_TONES[kind];
  return (
    <View style={[styles.tag, { backgroundColor: colours[background] }]}>
      {icon && <Icon name={icon} size={12} tone={content} />}
      <Text variant="smallStrong" tone={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
});
