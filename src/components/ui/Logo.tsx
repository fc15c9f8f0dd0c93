import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { darkTheme, pitchColours } from '@/config/theme';

import { Figure } from './Text';

const PASS_CURVE = 'M184 700C330 500 560 410 856 438';

/** The app icon: a pass across the centre circle. */
export function LogoMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={230} fill={pitchColours.grass} />
      <G fill="none" stroke={darkTheme.colours.text} strokeWidth={36}>
        <Path d="M512 0V1024" />
        <Circle cx={512} cy={512} r={212} />
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={PASS_CURVE} stroke={pitchColours.grass} strokeWidth={120} />
        <Path d={`${PASS_CURVE}M790 352L868 438L778 510`} stroke={pitchColours.success} strokeWidth={62} />
      </G>
      <Circle cx={184} cy={700} r={70} fill={pitchColours.success} />
    </Svg>
  );
}

/** The icon beside the name. `size` is the icon's side. */
export function Logo({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const lettering = { size: size * 0.82, isBold: true, allowFontScaling: false };
  return (
    <View accessible role="img" aria-label={t('common.appName')} style={[styles.row, { gap: size / 4 }]}>
      <LogoMark size={size} />
      <Figure {...lettering} style={{ letterSpacing: size / 50 }}>
        CHALK
        <Figure {...lettering} tone="primary">
          LINE
        </Figure>
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
