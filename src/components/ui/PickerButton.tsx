import type { ReactElement, ReactNode } from 'react';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  /** What a screen reader announces. */
  label: string;
  value: string;
  leading: ReactNode;
  isLocked?: boolean;
  onPress: () => void;
}

/** Shows the current choice and opens its picker. It fills the rest of its row. */
export function PickerButton({
  label,
  value,
  leading,
  isLocked = false,
  onPress,
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Touchable label={label} hitSlop={2} onPress={onPress} style={styles.button}>
      {leading}
      <Text variant={isNarrow ? 'captionStrong' : 'bodyStrong'} numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Icon name={isLocked ? 'lock-closed' : 'chevron-down'} size={15} tone="secondaryText" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  value: { flex: 1 },
}));
