import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EventMarks,
  Pitch,
  PitchFrame,
  projectBounds,
  ZoneHighlight,
  type PitchProjection,
} from '@/components/pitch';
import { Touchable } from '@/components/ui';
import { pitchColours, radii } from '@/config/theme';
import {
  getCellBounds,
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  type AnalyzedEvent,
  type ZoneArea,
} from '@/stats';

const CELL_INDICES = Array.from({ length: GRID_CELL_COUNT }, (_, cellIndex) => cellIndex);

interface ZoneGridProps {
  area: ZoneArea | undefined;
  /** The events that pass the filter, as a preview. */
  events: readonly AnalyzedEvent[];
  onToggleCell: (cellIndex: number) => void;
}

export function ZoneGrid({ area, events, onToggleCell }: ZoneGridProps): ReactElement {
  const { t } = useTranslation();
  const lanes = t('chalkboard.filters.lanes', { returnObjects: true });

  const renderCell = (projection: PitchProjection, cellIndex: number): ReactElement => {
    const { x, y, width, height } = projectBounds(projection, getCellBounds(cellIndex));
    return (
      <Touchable
        key={cellIndex}
        role="checkbox"
        label={t('chalkboard.filters.cell', {
          lane: lanes[Math.floor(cellIndex / GRID_COLUMN_COUNT)],
          column: (cellIndex % GRID_COLUMN_COUNT) + 1,
          columnCount: GRID_COLUMN_COUNT,
        })}
        aria-checked={area?.kind === 'cells' && area.cells.includes(cellIndex)}
        onPress={() => onToggleCell(cellIndex)}
        style={[styles.cell, { left: x, top: y, width, height }]}
      />
    );
  };

  return (
    <PitchFrame view="horizontal" style={styles.frame}>
      {(projection) => (
        <>
          <Pitch projection={projection}>
            {area && <ZoneHighlight area={area} projection={projection} />}
            <EventMarks events={events} projection={projection} />
          </Pitch>
          {CELL_INDICES.map((cellIndex) => renderCell(projection, cellIndex))}
        </>
      )}
    </PitchFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: 'hidden' },
  cell: { position: 'absolute', borderWidth: StyleSheet.hairlineWidth, borderColor: pitchColours.grid },
});
