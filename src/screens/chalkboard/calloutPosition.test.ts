import { getCalloutPosition } from './calloutPosition';

const CALLOUT = { width: 120, height: 40 };
const PITCH = { width: 356, height: 238 };

it('centres the callout above a dot', () => {
  const position = getCalloutPosition({ start: { x: 180, y: 120 }, end: null, radius: 4 }, CALLOUT, PITCH);

  expect(position).toEqual({ x: 120, y: 62, isAbove: true, tailX: 60 });
});

it('goes below an arrow that points up', () => {
  const mark = { start: { x: 180, y: 120 }, end: { x: 200, y: 40 }, radius: 2 };

  expect(getCalloutPosition(mark, CALLOUT, PITCH).isAbove).toBe(false);
});

it.each([
  [0, 0],
  [356, 0],
  [0, 238],
  [356, 238],
])('stays inside the pitch for a mark at (%d, %d)', (x, y) => {
  const position = getCalloutPosition(
    { start: { x, y }, end: { x: 180, y: 120 }, radius: 2 },
    CALLOUT,
    PITCH,
  );

  expect(Math.min(position.x, position.y)).toBeGreaterThan(0);
  expect(position.x + CALLOUT.width).toBeLessThan(PITCH.width);
  expect(position.y + CALLOUT.height).toBeLessThan(PITCH.height);
});
