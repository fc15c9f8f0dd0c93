import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/context/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  /** Rows highlight while pressed; other controls fade. */
  pressEffect?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  pressEffect = 'fade',
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles[pressEffect], disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colours }) => ({
  fade: { opacity: 0.65 },
  highlight: { backgroundColor: colours.muted },
  disabled: { opacity: 0.5 },
}));
