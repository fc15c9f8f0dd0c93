import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkGlyph } from '@/components/pitch';
import { darkTheme, pitchColours } from '@/config/theme';

import type { CardFigure } from '../scenes/types';
import { CardText } from './CardText';
import { useCardUnit } from './cardUnit';
import { fitTextSize } from './fitTextSize';

const MAX_LARGE_FIGURE_COUNT = 4;
const GRID_COLUMN_COUNT = 3;
/** The width that a row's labels share beside the logo of a square card. */
const ROW_LABELS_WIDTH = 210;
const MAX_ROW_HEIGHT = 68;
/** The text size at which a glyph has its natural size. */
const GLYPH_TEXT_SIZE = 15;

function FigureLabel({ figure, size }: { figure: CardFigure; size: number }): ReactElement {
  const unit = useCardUnit();
  return (
    <View style={[styles.row, styles.shrink, { gap: (size / 3) * unit }]}>
      {figure.glyph && <MarkGlyph {...figure.glyph} scale={(size / GLYPH_TEXT_SIZE) * unit} />}
      <CardText size={size} colour={pitchColours.label} style={styles.shrink}>
        {figure.label}
      </CardText>
    </View>
  );
}

function FigureValue({ figure, size }: { figure: CardFigure; size: number }): ReactElement {
  return (
    <CardText font="figureBold" size={size} colour={figure.colour} style={styles.value}>
      {figure.value}
    </CardText>
  );
}

/** Figures side by side under a board: large when there are few, and otherwise in a grid. */
export function FigureRow({ figures }: { figures: CardFigure[] }): ReactElement {
  const unit = useCardUnit();
  if (figures.length > MAX_LARGE_FIGURE_COUNT) {
    return (
      <View style={[styles.row, styles.grid]}>
        {figures.map((figure, index) => (
          <View key={index} style={[styles.row, styles.cell, { gap: 3 * unit }]}>
            <View style={[styles.end, { minWidth: 16 * unit }]}>
              <FigureValue figure={figure} size={12} />
            </View>
            <FigureLabel figure={figure} size={7} />
          </View>
        ))}
      </View>
    );
  }
  const labels = figures.map(({ label }) => label).join('');
  const labelSize = fitTextSize(labels, { font: 'regular', maxSize: 9, width: ROW_LABELS_WIDTH });
  // Columns share the spare width, so that a growing number seldom moves its neighbours.
  return (
    <View style={[styles.row, styles.grow, { gap: 8 * unit, paddingRight: 4 * unit }]}>
      {figures.map((figure, index) => (
        <View key={index} style={[styles.column, { minWidth: 30 * unit, maxWidth: 96 * unit }]}>
          <FigureValue figure={figure} size={27} />
          <FigureLabel figure={figure} size={labelSize} />
        </View>
      ))}
    </View>
  );
}

/** Figures in rows beside a board, sized to share `height` card units. */
export function FigureColumn({ figures, height }: { figures: CardFigure[]; height: number }): ReactElement {
  const unit = useCardUnit();
  const rowHeight = Math.min(height / figures.length, MAX_ROW_HEIGHT);
  const labelSize = Math.min(7 + rowHeight * 0.1, 12.5);
  const valueSize = Math.min(rowHeight * 0.74, 38);
  return (
    <View style={{ height: height * unit, justifyContent: 'center' }}>
      {figures.map((figure, index) => (
        <View
          key={index}
          style={[
            styles.row,
            styles.line,
            { height: rowHeight * unit, borderTopWidth: index > 0 ? unit / 1.5 : 0 },
          ]}
        >
          <FigureLabel figure={figure} size={labelSize} />
          <FigureValue figure={figure} size={valueSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  grow: { flex: 1 },
  column: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  grid: { flex: 1, flexWrap: 'wrap', alignContent: 'center' },
  cell: { width: `${Math.floor(100 / GRID_COLUMN_COUNT)}%` },
  line: { justifyContent: 'space-between', borderColor: darkTheme.colours.border },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
