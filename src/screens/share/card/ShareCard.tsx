import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui';
import { darkTheme, pitchColours } from '@/config/theme';
import { ThemeContext } from '@/context/ThemeContext';
import type { Size } from '@/hooks/useLayoutSize';
import { applyOpacity, getBackdropColour } from '@/utils/teamColours';

import type { Scene } from '../scenes/types';
import { CardHeader } from './CardHeader';
import { CARD_HEIGHT, CARD_PADDING, CardUnitContext } from './cardUnit';
import { SquarePairLayout, SquareSingleLayout, WidePairLayout, WideSingleLayout } from './layouts';

const HEADER_LOGO_WIDTH = 130;

interface ShareCardProps {
  scene: Scene;
  /** From 0 to 1. The card has no state or timer of its own. */
  progress: number;
  size: Size;
  hasCredit: boolean;
}

/** The picture that is previewed and exported. It is dark in both themes. */
export function ShareCard({
  scene: { heading, panels },
  progress,
  size,
  hasCredit,
}: ShareCardProps): ReactElement {
  const unit = size.height / CARD_HEIGHT;
  const isWide = size.width > size.height;
  const contentWidth = size.width / unit - 2 * CARD_PADDING;
  const renderLogo = (logoSize: number): ReactElement | false => hasCredit && <Logo size={logoSize * unit} />;

  function renderPanels(): ReactElement {
    if (panels.length === 1) {
      if (isWide) return <WideSingleLayout panels={panels} progress={progress} />;
      return <SquareSingleLayout panels={panels} progress={progress} logo={renderLogo(18)} />;
    }
    if (isWide) return <WidePairLayout panels={panels} progress={progress} />;
    return <SquarePairLayout panels={panels} progress={progress} logo={renderLogo(14)} />;
  }

  return (
    <ThemeContext value={darkTheme}>
      <CardUnitContext value={unit}>
        <View style={styles.card}>
          <Backdrop colours={heading.colours} />
          <View style={{ flex: 1, margin: CARD_PADDING * unit, marginTop: 12 * unit, gap: 8 * unit }}>
            <CardHeader
              heading={heading}
              width={isWide ? contentWidth - HEADER_LOGO_WIDTH : contentWidth}
              trailing={isWide && renderLogo(24)}
            />
            <View style={styles.panels}>{renderPanels()}</View>
          </View>
        </View>
      </CardUnitContext>
    </ThemeContext>
  );
}

function Backdrop({ colours: [left, right] }: Pick<Scene['heading'], 'colours'>): ReactElement {
  return (
    <View style={styles.backdrop}>
      <LinearGradient
        colors={[getBackdropColour(left.fill, darkTheme), getBackdropColour(right.fill, darkTheme)]}
        start={{ x: 0.2, y: 0.5 }}
        end={{ x: 0.8, y: 0.5 }}
        style={styles.gradient}
      />
      <LinearGradient
        colors={[applyOpacity(pitchColours.surround, 0), pitchColours.surround]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: pitchColours.surround },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '30%' },
  gradient: { height: '98%' },
  panels: { flex: 1 },
});
