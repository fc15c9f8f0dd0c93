import type { MatchEvent } from '@/api/generated';
import type { PitchPoint } from '@/stats';
import { buildAnalysis, buildEvent } from '@/testing/builders';

import { findNearestMark } from './hitTest';
import { layOutMarks } from './marks';
import { createProjection } from './projection';

const projection = createProjection({ view: 'horizontal', width: 356 });
const pass = buildEvent({ id: 'pass', x: 20, y: 50, endX: 60, endY: 50 });

function findEventId(events: MatchEvent[], point: PitchPoint) {
  const marks = layOutMarks(buildAnalysis(events).events, projection);
  return findNearestMark(marks, projection.project(point), 22)?.event.id;
}

it('finds an arrow from beside the middle of its line', () => {
  expect(findEventId([pass], { x: 40, y: 54 })).toBe('pass');
});

it('finds nothing on the extension of an arrow past its tip', () => {
  expect(findEventId([pass], { x: 80, y: 50 })).toBeUndefined();
});

it('finds the nearer of two arrows', () => {
  const nearPass = buildEvent({ id: 'near', x: 20, y: 54, endX: 60, endY: 54 });

  expect(findEventId([pass, nearPass], { x: 40, y: 53 })).toBe('near');
});

it('prefers a dot to a line that runs through it', () => {
  const tackle = buildEvent({ id: 'tackle', type: 'tackle', minute: 1, x: 40, y: 51 });

  expect(findEventId([tackle, pass], { x: 40, y: 50 })).toBe('tackle');
});

it('finds a pass that ends where it starts', () => {
  expect(findEventId([{ ...pass, endX: 20 }], { x: 22, y: 50 })).toBe('pass');
});
