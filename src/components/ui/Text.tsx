import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { fonts, type Colours } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';

const MAX_TEXT_SCALE = 1.6;
const MAX_FIGURE_SCALE = 1.3;
const FIGURE_LINE_HEIGHT = 1.2;

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

interface ColourProps {
  /** A theme colour. */
  tone?: keyof Colours;
  /** A colour from outside the theme, such as a team's. Overrides `tone`. */
  colour?: string;
  align?: 'left' | 'center' | 'right';
}

export interface TextProps extends NativeTextProps, ColourProps {
  variant?: keyof typeof variants;
}

export function Text({
  variant = 'body',
  tone = 'text',
  colour,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[variants[variant], { color: colour ?? colours[tone], textAlign: align }, style]}
      {...props}
    />
  );
}

export interface FigureProps extends NativeTextProps, ColourProps {
  size: number;
  isBold?: boolean;
}

/** A score, minute or other figure, in condensed tabular numerals. */
export function Figure({ size, isBold = false, style, ...props }: FigureProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      style={[
        {
          fontFamily: isBold ? fonts.figureBold : fonts.figure,
          fontSize: size,
          lineHeight: Math.round(size * FIGURE_LINE_HEIGHT),
          fontVariant: ['tabular-nums'],
        },
        style,
      ]}
      {...props}
    />
  );
}
