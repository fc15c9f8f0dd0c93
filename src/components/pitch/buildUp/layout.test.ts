import type { MatchEvent } from '@/api/generated';
import { getBuildUp } from '@/stats';
import { buildAnalysis, buildEvent, buildPlayer } from '@/testing/builders';

import { createProjection } from '../projection';
import { layOutStepLabels } from './labels';
import { getBuildUpView, layOutBuildUp } from './layout';

const projection = createProjection({ view: 'horizontal', width: 356 });
const GOAL = { type: 'goal', playerId: 'scorer', x: 90 } as const;

function buildBuildUp(...events: Partial<MatchEvent>[]) {
  const analysis = buildAnalysis(events.map(buildEvent));
  return getBuildUp(analysis, analysis.goals[0]!);
}

it("draws one disc for a player's consecutive events at one point", () => {
  const { discs, paths } = layOutBuildUp(
    buildBuildUp({ type: 'take_on', playerId: 'scorer', x: 89 }, GOAL),
    projection,
  );

  expect(discs).toMatchObject([{ firstStepIndex: 0, lastStepIndex: 1 }]);
  expect(paths).toHaveLength(2);
});

it.each([
  { endX: 89, hasCarry: false },
  { endX: 70, hasCarry: true },
])('draws a carry after a pass to x = $endX: $hasCarry', ({ endX, hasCarry }) => {
  const { paths } = layOutBuildUp(buildBuildUp({ x: 40, endX, endY: 50 }, GOAL), projection);

  expect(paths[0]?.carry !== null).toBe(hasCarry);
});

it.each([
  { x: 60, view: 'attackingEnd' },
  { x: 5, view: 'horizontal' },
])('shows a move from x = $x in the $view view', ({ x, view }) => {
  expect(getBuildUpView(buildBuildUp({ x }, GOAL)).view).toBe(view);
});

it('names a player at their last disc only', () => {
  const layout = layOutBuildUp(buildBuildUp({ playerId: 'scorer', x: 20 }, { x: 50 }, GOAL), projection);
  const playersById = new Map([['scorer', buildPlayer({ id: 'scorer', name: 'A. Ash' })]]);

  const labelsByDisc = layOutStepLabels(layout, playersById, projection);

  expect(layout.discs.map((disc) => labelsByDisc.get(disc)?.name)).toEqual([null, null, 'Ash']);
});
