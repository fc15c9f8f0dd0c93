import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

export function CountBadge({ count, isSelected }: { count: number; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isSelected && styles.selected]}>
      <Text variant="smallStrong" tone={isSelected ? 'onPrimary' : 'text'} align="center">
        {count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  badge: {
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.xs,
    backgroundColor: colours.muted,
  },
  selected: { backgroundColor: colours.primary },
}));
