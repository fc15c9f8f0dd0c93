import { METRES_PER_X_UNIT, METRES_PER_Y_UNIT, type PitchPoint } from './geometry';

export const GRID_COLUMN_COUNT = 6;
const GRID_ROW_COUNT = 4;
export const GRID_CELL_COUNT = GRID_COLUMN_COUNT * GRID_ROW_COUNT;

/** The final third is x > 66. */
export const FINAL_THIRD_X = 66;
const MIDDLE_THIRD_X = 33;

export const PITCH_THIRDS = ['defensive', 'middle', 'final'] as const;
export type PitchThird = (typeof PITCH_THIRDS)[number];

/** `box` is the opponent's penalty area. `cells` holds indices into the grid, row by row. */
export type ZoneArea =
  { kind: 'third'; third: PitchThird } | { kind: 'box' } | { kind: 'cells'; cells: number[] };

export interface PitchBounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

const BOX_BOUNDS: PitchBounds = {
  minX: 100 - 16.5 / METRES_PER_X_UNIT,
  maxX: 100,
  minY: 50 - 20.16 / METRES_PER_Y_UNIT,
  maxY: 50 + 20.16 / METRES_PER_Y_UNIT,
};

const THIRD_BOUNDS: Record<PitchThird, PitchBounds> = {
  defensive: { minX: 0, maxX: MIDDLE_THIRD_X, minY: 0, maxY: 100 },
  middle: { minX: MIDDLE_THIRD_X, maxX: FINAL_THIRD_X, minY: 0, maxY: 100 },
  final: { minX: FINAL_THIRD_X, maxX: 100, minY: 0, maxY: 100 },
};

/** Returns the index of the grid cell that holds `point`. A coordinate of 100 is in the last cell. */
export function getCellIndex({ x, y }: PitchPoint): number {
  const column = Math.min(Math.floor((x * GRID_COLUMN_COUNT) / 100), GRID_COLUMN_COUNT - 1);
  const row = Math.min(Math.floor((y * GRID_ROW_COUNT) / 100), GRID_ROW_COUNT - 1);
  return row * GRID_COLUMN_COUNT + column;
}

export function getCellBounds(cellIndex: number): PitchBounds {
  const column = cellIndex % GRID_COLUMN_COUNT;
  const row = Math.floor(cellIndex / GRID_COLUMN_COUNT);
  return {
    minX: (column * 100) / GRID_COLUMN_COUNT,
    maxX: ((column + 1) * 100) / GRID_COLUMN_COUNT,
    minY: (row * 100) / GRID_ROW_COUNT,
    maxY: ((row + 1) * 100) / GRID_ROW_COUNT,
  };
}

export function getThird({ x }: PitchPoint): PitchThird {
  if (x > FINAL_THIRD_X) return 'final';
  return x > MIDDLE_THIRD_X ? 'middle' : 'defensive';
}

export function isInZoneArea(point: PitchPoint, area: ZoneArea): boolean {
  switch (area.kind) {
    case 'third':
      return getThird(point) === area.third;
    case 'box':
      return point.x >= BOX_BOUNDS.minX && point.y >= BOX_BOUNDS.minY && point.y <= BOX_BOUNDS.maxY;
    case 'cells':
      return area.cells.includes(getCellIndex(point));
  }
}

/** Returns the rectangles that `area` covers. */
export function getZoneBounds(area: ZoneArea): PitchBounds[] {
  switch (area.kind) {
    case 'third':
      return [THIRD_BOUNDS[area.third]];
    case 'box':
      return [BOX_BOUNDS];
    case 'cells':
      return area.cells.map(getCellBounds);
  }
}
