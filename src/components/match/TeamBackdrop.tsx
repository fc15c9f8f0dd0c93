import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { applyOpacity, getBackdropColour } from '@/utils/teamColours';

interface TeamBackdropProps {
  leftColour: string;
  /** Defaults to `leftColour`, for a uniform tint. */
  rightColour?: string;
  /** Fades into the screen background toward the bottom edge. */
  isFading?: boolean;
}

/** Fills its parent with a gradient of team colour. Use `tintedText` for secondary text on it. */
export function TeamBackdrop({ leftColour, rightColour, isFading = true }: TeamBackdropProps): ReactElement {
  const theme = useTheme();
  const { background } = theme.colours;
  const left = getBackdropColour(leftColour, theme);
  const right = rightColour ? getBackdropColour(rightColour, theme) : left;
  return (
    <View style={styles.fill}>
      <LinearGradient
        colors={[left, rightColour ? background : left, right]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.fill}
      />
      {isFading && (
        <LinearGradient
          colors={[applyOpacity(background, 0), applyOpacity(background, 0.3), background]}
          locations={[0, 0.5, 1]}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
