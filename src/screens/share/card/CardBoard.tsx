import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPitchAspectRatio, useProjection, type ChalkboardView } from '@/components/pitch';
import { pitchColours, radii } from '@/config/theme';

import type { PanelFrame } from '../scenes/types';
import { CardText } from './CardText';
import { useCardUnit } from './cardUnit';

const BOARD_ASPECT_RATIO = getPitchAspectRatio('horizontal');
/** The depth at which the attacking end fills a board. */
const FILLING_DEPTH_METRES = 43.9;

interface CardBoardProps {
  view: ChalkboardView;
  frame: PanelFrame;
  /** In card units. The height is always that of a whole pitch. */
  width: number;
}

export function CardBoard({ view, frame, width }: CardBoardProps): ReactElement {
  const unit = useCardUnit();
  const size = { width: width * unit, height: (width * unit) / BOARD_ASPECT_RATIO };
  const depthMetres = Math.max(view.depthMetres ?? 0, FILLING_DEPTH_METRES);
  const projection = useProjection({
    view: view.view,
    depthMetres,
    width: Math.min(size.width, size.height * getPitchAspectRatio(view.view, depthMetres)),
  });
  return (
    <View style={[styles.board, size, { borderRadius: radii.sm * unit }]}>
      {frame.renderBoard(projection)}
      {frame.clock !== null && (
        <View
          style={[
            styles.clock,
            {
              minWidth: 44 * unit,
              paddingHorizontal: 6 * unit,
              paddingBottom: unit,
              borderTopRightRadius: radii.sm * unit,
            },
          ]}
        >
          <CardText font="figureBold" size={16} colour={pitchColours.grass}>
            {frame.clock}
          </CardText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignItems: 'center', overflow: 'hidden', backgroundColor: pitchColours.grass },
  clock: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    alignItems: 'center',
    backgroundColor: pitchColours.chalk,
  },
});
