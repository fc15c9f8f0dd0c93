import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { fonts, pitchColours } from '@/config/theme';

import { useCardUnit } from './cardUnit';

const LINE_HEIGHT_RATIO = 1.22;

interface CardTextProps extends TextProps {
  /** In card units. */
  size: number;
  font?: keyof typeof fonts;
  colour?: string;
}

/** One line of text on a card. It ignores the system's text size, so that every device exports the same picture. */
export function CardText({
  size,
  font = 'regular',
  colour = pitchColours.chalk,
  style,
  ...props
}: CardTextProps): ReactElement {
  const fontSize = size * useCardUnit();
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        { fontFamily: fonts[font], fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, color: colour },
        style,
      ]}
      {...props}
    />
  );
}
