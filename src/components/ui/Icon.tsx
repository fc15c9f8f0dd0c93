import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { Colours } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
  /** Overrides `tone`. */
  colour?: string;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, tone = 'text', colour }: IconProps): ReactElement {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? colours[tone]} />;
}
