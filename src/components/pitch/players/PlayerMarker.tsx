import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, pitchColours, radii } from '@/config/theme';
import type { TeamColours } from '@/utils/teamColours';

import { PlayerDisc } from '../../match/PlayerDisc';
import { Touchable } from '../../ui';
import { getLabelFrameWidth, PitchLabel } from '../PitchLabel';
import type { PlayerNode } from './playerNodes';

const RING_WIDTH = 2;

interface PlayerMarkerProps {
  node: PlayerNode;
  colours: TeamColours;
  markScale: number;
  hasRing?: boolean;
  onPress?: (playerId: string) => void;
}

/** A disc with the shirt number and the surname under it, positioned over a `Pitch`. */
export function PlayerMarker({
  node,
  colours,
  markScale,
  hasRing,
  onPress,
}: PlayerMarkerProps): ReactElement {
  const { player, name, radius } = node;
  const ringWidth = RING_WIDTH * markScale;
  const disc = (
    <View style={[styles.edge, { borderWidth: ringWidth, margin: -ringWidth }, hasRing && styles.ring]}>
      <PlayerDisc shirtNumber={player.shirtNumber} colours={colours} size={2 * radius} />
    </View>
  );
  const discFrame = { left: node.x - radius, top: node.y - radius };
  const labelFrame = {
    left: node.x - (getLabelFrameWidth(name) * markScale) / 2,
    top: node.y + radius + markScale,
  };
  return (
    <>
      <View aria-hidden style={[styles.label, labelFrame]}>
        <PitchLabel text={name} markScale={markScale} align="center" />
      </View>
      {onPress ? (
        <Touchable
          label={player.name}
          onPress={() => onPress(player.id)}
          hitSlop={Math.max(MIN_TOUCH_SIZE / 2 - radius, 0)}
          style={[styles.disc, discFrame]}
        >
          {disc}
        </Touchable>
      ) : (
        <View style={[styles.disc, discFrame]}>{disc}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute' },
  label: { position: 'absolute', pointerEvents: 'none' },
  edge: { borderRadius: radii.full, borderColor: pitchColours.grass, backgroundColor: pitchColours.grass },
  ring: { borderColor: pitchColours.chalk, backgroundColor: pitchColours.chalk },
});
