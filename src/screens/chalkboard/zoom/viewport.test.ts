import { clampViewport, MAX_ZOOM, panViewport, revealPoint, toDrawingPoint, zoomViewport } from './viewport';

const FRAME = { width: 400, height: 800 };
const BOUNDS = { frame: FRAME, drawing: { width: 400, height: 600 } };

it('keeps the point under the fingers in place during a pinch', () => {
  const viewport = { x: 30, y: 60, zoom: 2 };
  const focalPoint = { x: 100, y: 300 };

  const zoomedViewport = zoomViewport(viewport, 2, focalPoint);

  expect(toDrawingPoint(zoomedViewport, focalPoint)).toEqual(toDrawingPoint(viewport, focalPoint));
});

it.each([
  [100, MAX_ZOOM],
  [0.01, 1],
])('limits a pinch by a factor of %d to a zoom of %d', (factor, expected) => {
  expect(zoomViewport({ x: 0, y: 0, zoom: 2 }, factor, { x: 0, y: 0 }).zoom).toBe(expected);
});

it('moves the drawing as far as the finger', () => {
  expect(panViewport({ x: 50, y: 50, zoom: 4 }, { x: 40, y: -80 })).toEqual({ x: 40, y: 70, zoom: 4 });
});

it('centres a drawing that is shorter than the frame', () => {
  expect(clampViewport({ x: 0, y: 0, zoom: 1 }, BOUNDS)).toEqual({ x: 0, y: -100, zoom: 1 });
});

it('stops a pan at the edges of the drawing', () => {
  expect(clampViewport({ x: -50, y: 900, zoom: 2 }, BOUNDS)).toEqual({ x: 0, y: 200, zoom: 2 });
});

describe('revealPoint', () => {
  const viewport = { x: 0, y: 0, zoom: 4 };

  it('does not move for a visible point', () => {
    expect(revealPoint(viewport, { x: 90, y: 190 }, FRAME)).toBe(viewport);
  });

  it('centres a point that is out of view', () => {
    expect(revealPoint(viewport, { x: 300, y: 400 }, FRAME)).toEqual({ x: 250, y: 300, zoom: 4 });
  });
});
