import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createProjection, getPitchAspectRatio, type PitchProjection } from '@/components/pitch';
import { pitchColours, radii } from '@/config/theme';

import type { Panel, PanelFrame } from '../scenes/types';
import { CardText } from './CardText';
import { useCardUnit } from './cardUnit';

const BOARD_ASPECT_RATIO = getPitchAspectRatio('horizontal');
/** The depth at which the attacking end fills a board. */
const FILLING_DEPTH_METRES = 43.9;
/** In card units. A narrower board enlarges its marks and has no room for the direction of attack. */
const SMALL_BOARD_WIDTH = 250;
const SMALL_BOARD_MARK_ZOOM = 1.25;
/** The grass below the touchline, as a share of the board's width. */
const MARGIN_RATIO = 0.03;

/** The largest projection of the panel's view that fits a board `width` points wide. */
function fitProjection(
  { view: { view, depthMetres = 0 }, markZoom = 1 }: Panel,
  width: number,
  isSmall: boolean,
): PitchProjection {
  const depth = Math.max(depthMetres, FILLING_DEPTH_METRES);
  const fittingWidth = Math.min(width, (width / BOARD_ASPECT_RATIO) * getPitchAspectRatio(view, depth));
  const projection = createProjection({ view, depthMetres: depth, width: fittingWidth });
  return {
    ...projection,
    markScale: projection.markScale * markZoom * (isSmall ? SMALL_BOARD_MARK_ZOOM : 1),
  };
}

interface CardBoardProps {
  panel: Panel;
  frame: PanelFrame;
  /** In card units. The height is always that of a whole pitch. */
  width: number;
}

export function CardBoard({ panel, frame, width }: CardBoardProps): ReactElement {
  const { t } = useTranslation();
  const unit = useCardUnit();
  const isSmall = width < SMALL_BOARD_WIDTH;
  const size = { width: width * unit, height: (width * unit) / BOARD_ASPECT_RATIO };
  const margin = size.width * MARGIN_RATIO;
  const projection = useMemo(() => fitProjection(panel, size.width, isSmall), [panel, size.width, isSmall]);
  return (
    <View style={[styles.slot, size]}>
      <View style={[styles.board, { borderRadius: radii.sm * unit }]}>
        {frame.renderBoard(projection)}
        {projection.view === 'horizontal' && !isSmall && (
          <View style={[styles.attack, { right: margin, height: margin }]}>
            <CardText font="semibold" size={6.5} colour={pitchColours.label}>
              {t('share.attack')}
            </CardText>
          </View>
        )}
        {frame.clock !== null && <Clock text={frame.clock} size={isSmall ? 12 : 15} />}
      </View>
    </View>
  );
}

function Clock({ text, size }: { text: string; size: number }): ReactElement {
  const unit = useCardUnit();
  const shape = {
    minWidth: 2.6 * size * unit,
    paddingHorizontal: 7 * unit,
    paddingBottom: unit,
    borderTopRightRadius: radii.sm * unit,
  };
  return (
    <View style={[styles.clock, shape]}>
      <CardText font="figureBold" size={size} colour={pitchColours.grass}>
        {text}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center' },
  board: { overflow: 'hidden' },
  attack: { position: 'absolute', bottom: 0, justifyContent: 'center' },
  clock: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    alignItems: 'center',
    backgroundColor: pitchColours.chalk,
  },
});
