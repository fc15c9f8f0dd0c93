import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useLayoutSize, type Size } from '@/hooks/useLayoutSize';

import { OUTPUT_SIZES, type Aspect } from './export/format';

interface CardPreviewProps {
  aspect: Aspect;
  cardRef: RefObject<View | null>;
  /** What the card shows, for screen readers. */
  summary: string;
  children: (size: Size) => ReactNode;
}

/**
 * Lays the card out at one device pixel per output pixel, so that a capture needs no resampling, and scales
 * it to the available width.
 */
export function CardPreview({ aspect, cardRef, summary, children }: CardPreviewProps): ReactElement {
  const styles = useStyles();
  const pixelRatio = useWindowDimensions().scale;
  const [previewSize, handleLayout] = useLayoutSize();
  const { width, height } = OUTPUT_SIZES[aspect];
  const cardSize = { width: width / pixelRatio, height: height / pixelRatio };
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID="share-card"
      onLayout={handleLayout}
      style={[styles.preview, { aspectRatio: width / height }]}
    >
      {previewSize.width > 0 && (
        <View
          style={[styles.scaler, cardSize, { transform: [{ scale: previewSize.width / cardSize.width }] }]}
        >
          <View ref={cardRef} collapsable={false} style={cardSize}>
            {children(cardSize)}
          </View>
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  preview: { width: '100%', borderRadius: radii.lg, overflow: 'hidden' },
  scaler: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  outline: { borderRadius: radii.lg, borderWidth: 1, borderColor: colours.border },
}));
