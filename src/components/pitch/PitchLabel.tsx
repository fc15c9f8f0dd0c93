import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type StyleProp, type TextStyle } from 'react-native';

import { fonts, pitchColours } from '@/config/theme';
import { applyOpacity } from '@/utils/teamColours';

import { Text } from '../ui';

const FONT_SIZE = 11;
export const LABEL_HEIGHT = 14;
const MAX_LABEL_WIDTH = 97;
const LATIN_CHARACTER_WIDTH = 6.6;
/** Characters from here on, such as Han and Hangul, are as wide as the font size. */
const FIRST_WIDE_CHARACTER = '\u2e80';

/** Estimates the width of a label at `markScale` 1, so that labels can be laid out before they render. */
export function estimateLabelWidth(text: string): number {
  const widths = [...text].map((character) =>
    character < FIRST_WIDE_CHARACTER ? LATIN_CHARACTER_WIDTH : FONT_SIZE,
  );
  return Math.min(
    widths.reduce((sum, width) => sum + width, 0),
    MAX_LABEL_WIDTH,
  );
}

/** The width to give a label's view: its estimate, with room for wide letters. */
export function getLabelFrameWidth(text: string): number {
  return Math.min(estimateLabelWidth(text) * 1.35, MAX_LABEL_WIDTH);
}

interface PitchLabelProps {
  text: string;
  markScale: number;
  align: 'left' | 'center' | 'right';
  style?: StyleProp<TextStyle>;
}

/** A name on the grass. It scales with the drawing, not with the system's text size. */
export function PitchLabel({ text, markScale, align, style }: PitchLabelProps): ReactElement {
  const size = {
    width: getLabelFrameWidth(text) * markScale,
    fontSize: FONT_SIZE * markScale,
    lineHeight: LABEL_HEIGHT * markScale,
  };
  return (
    <Text
      colour={pitchColours.chalk}
      align={align}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, size, style]}
    >
      <NativeText style={styles.backing}>{text}</NativeText>
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.medium },
  // Dims the lines that pass behind a name.
  backing: { backgroundColor: applyOpacity(pitchColours.grass, 0.55) },
});
