import type { ComponentProps, ReactElement } from 'react';

import { Figure, Text } from '@/components/ui';

import { useLayout } from './layout';

const MIN_FONT_SIZE = 11;

/** Text whose `size` follows the window. It is already large, so the system's text size does not apply. */
export function ScaledText({
  size,
  style,
  ...props
}: ComponentProps<typeof Text> & { size: number }): ReactElement {
  const fontSize = Math.max(size * useLayout().scale, MIN_FONT_SIZE);
  return (
    <Text
      variant="bodyMedium"
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * 1.3 }, style]}
      {...props}
    />
  );
}

export function ScaledFigure({ size, ...props }: ComponentProps<typeof Figure>): ReactElement {
  return (
    <Figure isBold allowFontScaling={false} numberOfLines={1} size={size * useLayout().scale} {...props} />
  );
}
