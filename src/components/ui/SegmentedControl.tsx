import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shares the width by label length, for labels that would not fit in equal segments. */
  isProportional?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  isProportional = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[
              styles.segment,
              isProportional ? styles.proportional : styles.equal,
              isSelected && styles.selected,
            ]}
          >
            {segment.leading}
            <Text
              variant="captionStrong"
              tone={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={1}
              style={styles.label}
            >
              {segment.label}
            </Text>
            {segment.trailing}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  equal: { flex: 1 },
  proportional: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colours.muted },
  label: { flexShrink: 1 },
}));
