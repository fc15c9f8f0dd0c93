import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pitchColours } from '@/config/theme';
import { i18n } from '@/i18n';
import { getCellBounds, GRID_COLUMN_COUNT } from '@/stats';
import { applyOpacity } from '@/utils/teamColours';

import { Figure, Touchable } from '../../ui';
import { Pitch } from '../Pitch';
import { projectBounds, type PitchProjection } from '../projection';

const MIN_CELL_OPACITY = 0.08;
/** White figures keep a contrast of 4.5 up to this opacity. */
const MAX_CELL_OPACITY = 0.5;
const COLUMN_NAMES = ['ownGoal', 'defence', 'ownMidfield', 'midfield', 'attack', 'goal'] as const;
const ROW_NAMES = ['leftWing', 'left', 'right', 'rightWing'] as const;

function describeCell(cellIndex: number, count: number): string {
  const column = COLUMN_NAMES[cellIndex % GRID_COLUMN_COUNT] ?? 'goal';
  const row = ROW_NAMES[Math.floor(cellIndex / GRID_COLUMN_COUNT)] ?? 'rightWing';
  return i18n.t('players.heatGrid.cell', {
    count,
    row: i18n.t(`players.heatGrid.row.${row}`),
    column: i18n.t(`players.heatGrid.column.${column}`),
  });
}

interface HeatGridBoardProps {
  heatGrid: readonly number[];
  projection: PitchProjection;
  onPressCell?: (cellIndex: number) => void;
}

/** The 6 by 4 grid of on-ball events. Cells without any stay empty. */
export function HeatGridBoard({ heatGrid, projection, onPressCell }: HeatGridBoardProps): ReactElement {
  const { t } = useTranslation();
  const { markScale } = projection;
  const maxCount = Math.max(...heatGrid);
  const summary =
    maxCount === 0
      ? t('players.heatGrid.empty')
      : t('players.heatGrid.summary', { cell: describeCell(heatGrid.indexOf(maxCount), maxCount) });

  const renderCell = (count: number, cellIndex: number): ReactElement | null => {
    if (count === 0) return null;
    const { x, y, width, height } = projectBounds(projection, getCellBounds(cellIndex));
    const opacity = MIN_CELL_OPACITY + ((MAX_CELL_OPACITY - MIN_CELL_OPACITY) * count) / maxCount;
    const frame = { left: x, top: y, width, height, padding: markScale };
    const fill = {
      borderRadius: 4 * markScale,
      backgroundColor: applyOpacity(pitchColours.success, opacity),
    };
    const content = (
      <View style={[styles.fill, fill]}>
        <Figure size={16 * markScale} isBold colour={pitchColours.chalk} allowFontScaling={false}>
          {count}
        </Figure>
      </View>
    );
    return onPressCell ? (
      <Touchable
        key={cellIndex}
        label={describeCell(cellIndex, count)}
        onPress={() => onPressCell(cellIndex)}
        style={[styles.cell, frame]}
      >
        {content}
      </Touchable>
    ) : (
      <View key={cellIndex} aria-hidden style={[styles.cell, frame]}>
        {content}
      </View>
    );
  };

  return (
    <View>
      <Pitch projection={projection} summary={summary} />
      {heatGrid.map(renderCell)}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
