import type { MatchEvent } from '@/api/generated';
import { buildAnalysis, buildEvent, buildEvents } from '@/testing/builders';

import { buildMarkLayers, getDensity } from './markLayers';
import { getShotRadius, layOutMarks } from './marks';
import { buildArrowPaths, getDistance } from './paths';
import { createProjection } from './projection';

const projection = createProjection({ view: 'attackingEnd', width: 356 });
const PASS = { endX: 70, endY: 30 };
const SHOT = { type: 'shot', outcome: 'fail', x: 90, y: 50 } as const;

function layOut(events: MatchEvent[]) {
  return layOutMarks(buildAnalysis(events).events, projection);
}

function buildLayers(events: MatchEvent[]) {
  return buildMarkLayers(layOut(events), 1);
}

describe('layOutMarks', () => {
  it('draws an arrow for a pass, and a point for a tackle or a pass without an end', () => {
    const marks = layOut([buildEvent(PASS), buildEvent({ type: 'tackle' }), buildEvent()]);

    expect(marks.map(({ kind }) => kind)).toEqual(['arrow', 'point', 'point']);
  });

  it('reuses the mark of an event for the same projection', () => {
    const { events } = buildAnalysis(buildEvents(2, PASS));

    expect(layOutMarks(events.slice(1), projection)[0]).toBe(layOutMarks(events, projection)[1]);
  });

  it('moves shots from the same spot apart', () => {
    const [first, second] = layOut(buildEvents(2, SHOT));

    expect(getDistance(first!.start, second!.start)).toBeGreaterThan(first!.radius);
  });

  it('keeps each shot of a crowd within 1.5 m of where it was taken', () => {
    const shifts = layOut(buildEvents(12, SHOT)).map(({ start }) =>
      getDistance(start, projection.project(SHOT)),
    );

    expect(Math.max(...shifts) / projection.pixelsPerMetre).toBeCloseTo(1.5);
  });
});

it('gives a shot a radius of 2 + 15√xG', () => {
  expect(getShotRadius(0.25, projection)).toBeCloseTo(9.5);
});

it('builds a valid arrow of zero length', () => {
  const { line, head } = buildArrowPaths({ x: 5, y: 5 }, { x: 5, y: 5 }, 6, 2);

  expect(line + head).not.toContain('NaN');
});

it('lowers the opacity as the count rises', () => {
  const opacities = [10, 100, 900].map((count) => getDensity(count).opacity);

  expect(opacities).toEqual([0.95, 0.6, 0.22]);
});

describe('buildMarkLayers', () => {
  it('keeps failed arrows apart from successful ones', () => {
    const layers = buildLayers([buildEvent({ ...PASS, outcome: 'fail' })]);

    expect(layers.failArrows.flat()).toHaveLength(1);
    expect(layers.successArrows.flat()).toEqual([]);
  });

  it('rings a goal and no other shot', () => {
    const layers = buildLayers([
      buildEvent({ ...SHOT, type: 'goal' }),
      buildEvent({ ...SHOT, outcome: 'success' }),
    ]);

    expect(layers.goalRings.match(/M/g)).toHaveLength(1);
  });

  it('changes one layer when one more minute is drawn', () => {
    const passes = [5, 20, 35, 44].map((minute) => buildEvent({ ...PASS, minute }));

    const before = buildLayers(passes.slice(0, 3)).successArrows;
    const after = buildLayers(passes).successArrows;

    expect(after.filter((marks, index) => marks.length !== before[index]!.length)).toHaveLength(1);
  });
});
