import type { Player } from '@/api/generated';
import type { AveragePosition } from '@/stats';
import { getShortName } from '@/utils/names';

import { estimateLabelWidth, LABEL_HEIGHT } from '../PitchLabel';
import type { PitchProjection, Point } from '../projection';
import { separateRectangles } from '../rectangles';

const MIN_RADIUS = 9.5;
const NODE_GAP = 3;

/** A player's disc, with its centre in layout pixels. */
export interface PlayerNode extends Point {
  player: Player;
  name: string;
  radius: number;
  /** What the size of the disc shows. */
  value: number;
}

/** Sizes a disc at each position by `getValue`, up to `maxRadius`, and moves the discs until they and their names are apart. */
export function layOutPlayerNodes(
  positions: readonly AveragePosition[],
  getValue: (player: Player) => number,
  maxRadius: number,
  projection: PitchProjection,
): PlayerNode[] {
  const { project, markScale } = projection;
  const players = positions.map(({ player }) => player);
  const maxValue = Math.max(...players.map(getValue), 1);
  const frames = positions.map((position) => {
    const { player } = position;
    const value = getValue(player);
    const radius = (MIN_RADIUS + ((maxRadius - MIN_RADIUS) * Math.max(value, 0)) / maxValue) * markScale;
    const centre = project(position);
    const name = getShortName(player, players);
    const labelWidth = estimateLabelWidth(name) * markScale;
    const width = Math.max(2 * radius, labelWidth) + NODE_GAP * markScale;
    const height = 2 * radius + (LABEL_HEIGHT + NODE_GAP / 2) * markScale;
    return { x: centre.x - width / 2, y: centre.y - radius, width, height, player, name, radius, value };
  });
  return separateRectangles(frames, projection).map(({ x, y, width, player, name, radius, value }) => ({
    x: x + width / 2,
    y: y + radius,
    player,
    name,
    radius,
    value,
  }));
}
