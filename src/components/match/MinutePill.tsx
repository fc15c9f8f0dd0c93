import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

import { Figure } from '../ui';

export function MinutePill({
  label,
  isSelected = false,
}: {
  label: string;
  isSelected?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isSelected && styles.selected]}>
      <Figure size={14} tone={isSelected ? 'background' : 'text'}>
        {label}
      </Figure>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  pill: {
    minWidth: 38,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colours.muted,
  },
  selected: { backgroundColor: colours.text },
}));
