import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useIsWide } from '@/hooks/useIsWide';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HIT_SLOP = { top: 6, bottom: 6 };

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, onPress, isSelected = false, icon, role = 'radio' }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={14} tone={isSelected ? 'onPrimary' : 'tintedText'} />}
      <Text
        variant={isSelected ? 'captionStrong' : 'captionMedium'}
        tone={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, through the screen gutter unless another column lies beyond it. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const gutter = useIsWide() ? 0 : spacing.md;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.rowContent, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colours }) => ({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.full,
    backgroundColor: colours.muted,
  },
  selected: { backgroundColor: colours.primary },
  // A touch area cannot extend past its scroll view, so the row is padded by the chips' hit slop.
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -CHIP_HIT_SLOP.top },
  rowContent: { gap: spacing.sm, paddingVertical: CHIP_HIT_SLOP.top },
}));
