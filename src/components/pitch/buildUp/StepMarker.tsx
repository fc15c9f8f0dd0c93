import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { pitchColours } from '@/config/theme';
import { applyOpacity, type TeamColours } from '@/utils/teamColours';

import { PlayerDisc } from '../../match/PlayerDisc';
import { Figure } from '../../ui';
import { getLabelFrameWidth, PitchLabel } from '../PitchLabel';
import { BADGE_GAP, BADGE_WIDTH, type StepLabel } from './labels';
import type { StepDisc } from './layout';

interface StepMarkerProps {
  disc: StepDisc;
  label: StepLabel | undefined;
  shirtNumber: number | undefined;
  colours: TeamColours;
  markScale: number;
  stepNumber: number;
  isActive: boolean;
}

/** The view is wider than the label's estimated frame, on the side away from the step number. */
function getLabelStyle({ frame, name, isReversed }: StepLabel, markScale: number): ViewStyle {
  const width = (BADGE_WIDTH + BADGE_GAP + getLabelFrameWidth(name ?? '')) * markScale;
  const left = isReversed ? frame.x + frame.width - width : frame.x;
  return { left, top: frame.y, width, height: frame.height, gap: BADGE_GAP * markScale };
}

/** A player's disc with its step number and surname, positioned over a `Pitch`. */
export const StepMarker = memo(function StepMarker({
  disc,
  label,
  shirtNumber,
  colours,
  markScale,
  stepNumber,
  isActive,
}: StepMarkerProps): ReactElement {
  const badgeSize = { width: BADGE_WIDTH * markScale, borderRadius: 4 * markScale };
  return (
    <>
      <View style={[styles.overlay, { left: disc.x - disc.radius, top: disc.y - disc.radius }]}>
        <PlayerDisc shirtNumber={shirtNumber} colours={colours} size={2 * disc.radius} />
      </View>
      {label && (
        <View
          aria-hidden
          style={[
            styles.overlay,
            label.isReversed ? styles.reversedRow : styles.row,
            getLabelStyle(label, markScale),
          ]}
        >
          <View style={[styles.badge, badgeSize, isActive && styles.activeBadge]}>
            <Figure
              size={11 * markScale}
              isBold
              colour={isActive ? pitchColours.grass : pitchColours.chalk}
              allowFontScaling={false}
            >
              {stepNumber}
            </Figure>
          </View>
          {label.name && (
            <PitchLabel text={label.name} markScale={markScale} align={label.isReversed ? 'right' : 'left'} />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(pitchColours.chalk, 0.18),
  },
  activeBadge: { backgroundColor: pitchColours.chalk },
});
