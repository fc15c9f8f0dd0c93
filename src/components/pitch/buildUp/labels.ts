import { findShortName, type PlayersById } from '@/utils/players';

import { getDistance, moveToward } from '../paths';
import { estimateLabelWidth, LABEL_HEIGHT } from '../PitchLabel';
import type { PitchProjection, Rectangle } from '../projection';
import { getOverlapArea, getSquareAround } from '../rectangles';
import type { BuildUpLayout, Segment, StepDisc } from './layout';

export const BADGE_WIDTH = 15;
export const BADGE_GAP = 4;
const DISC_MARGIN = 4;
const EDGE_MARGIN = 6;
const LINE_SAMPLE_RADIUS = 1.5;
/** A label that covers more than this area, at `markScale` 1, drops its name and keeps its step number. */
const MAX_COVERED_AREA = 70;

/** A step number and a surname beside a disc. */
export interface StepLabel {
  frame: Rectangle;
  /** Null when the player is unknown or named at another disc, or there is no room. */
  name: string | null;
  /** True left of the disc, where the number follows the name. */
  isReversed: boolean;
}

function sampleSegment({ start, end }: Segment, radius: number): Rectangle[] {
  const sampleCount = Math.ceil(getDistance(start, end) / (2 * radius));
  return Array.from({ length: sampleCount }, (_, index) =>
    getSquareAround(moveToward(start, end, 2 * radius * index), radius),
  );
}

/** Lists the positions around `disc`, in order of preference. */
function listCandidates(disc: StepDisc, name: string | null, markScale: number): StepLabel[] {
  const width = (BADGE_WIDTH + (name ? BADGE_GAP + estimateLabelWidth(name) : 0)) * markScale;
  const height = LABEL_HEIGHT * markScale;
  const offset = disc.radius + DISC_MARGIN * markScale;
  const badgeOffset = (BADGE_WIDTH * markScale) / 2;
  const [middle, above, below] = [disc.y - height / 2, disc.y - offset - height, disc.y + offset];
  const createLabel = (x: number, y: number, isReversed = false) => ({
    frame: { x, y, width, height },
    name,
    isReversed,
  });
  return [
    createLabel(disc.x + offset, middle),
    createLabel(disc.x - offset - width, middle, true),
    ...[below, above].flatMap((y) => [
      createLabel(disc.x - width / 2, y),
      createLabel(disc.x - badgeOffset, y),
      createLabel(disc.x + badgeOffset - width, y, true),
    ]),
  ];
}

/** Returns a label for each disc, where it covers least. The scorer chooses first, and each player is named once. */
export function layOutStepLabels(
  { discs, paths }: BuildUpLayout,
  playersById: PlayersById,
  { width, height, markScale }: PitchProjection,
): Map<StepDisc, StepLabel> {
  const lineSamples = paths
    .flatMap(({ flight, carry }) => [flight ?? [], carry ?? []].flat())
    .flatMap((segment) => sampleSegment(segment, LINE_SAMPLE_RADIUS * markScale));
  const solids = discs.map((disc) => getSquareAround(disc, disc.radius + markScale));
  const sumOverlaps = (frame: Rectangle, obstacles: Rectangle[]): number =>
    obstacles.reduce((sum, obstacle) => sum + getOverlapArea(frame, obstacle), 0);
  const margin = EDGE_MARGIN * markScale;
  const bounds = { x: margin, y: 0, width: width - 2 * margin, height };
  const getCost = ({ frame }: StepLabel): number => {
    const outsideArea = frame.width * frame.height - getOverlapArea(frame, bounds);
    return Math.round(
      (sumOverlaps(frame, lineSamples) + 5 * (sumOverlaps(frame, solids) + outsideArea)) / markScale ** 2,
    );
  };
  const findBest = (disc: StepDisc, name: string | null): { label: StepLabel; cost: number } =>
    listCandidates(disc, name, markScale)
      .map((label) => ({ label, cost: getCost(label) }))
      .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));

  const labelsByDisc = new Map<StepDisc, StepLabel>();
  for (const disc of [...discs].reverse()) {
    const name = findShortName(playersById, disc.event.playerId);
    const isNamed = [...labelsByDisc.values()].some((label) => label.name === name);
    const named = findBest(disc, isNamed ? null : name);
    const { label } = named.cost <= MAX_COVERED_AREA ? named : findBest(disc, null);
    labelsByDisc.set(disc, label);
    solids.push(label.frame);
  }
  return labelsByDisc;
}
