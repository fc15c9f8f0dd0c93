import type { Point } from '@/components/pitch';
import type { Size } from '@/hooks/useLayoutSize';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;

/** Which part of the drawing is on screen: the point (x, y) of the drawing is at the top left of the frame. */
export interface Viewport extends Point {
  zoom: number;
}

export interface ViewportBounds {
  frame: Size;
  drawing: Size;
}

export const INITIAL_VIEWPORT: Viewport = { x: 0, y: 0, zoom: MIN_ZOOM };

/** Centres a drawing that is smaller than the visible length, and otherwise stops at its edges. */
function clampOffset(offset: number, visibleLength: number, drawingLength: number): number {
  const maxOffset = drawingLength - visibleLength;
  return maxOffset < 0 ? maxOffset / 2 : Math.min(Math.max(offset, 0), maxOffset);
}

export function clampViewport({ x, y, zoom }: Viewport, { frame, drawing }: ViewportBounds): Viewport {
  return {
    x: clampOffset(x, frame.width / zoom, drawing.width),
    y: clampOffset(y, frame.height / zoom, drawing.height),
    zoom,
  };
}

export function toDrawingPoint({ x, y, zoom }: Viewport, framePoint: Point): Point {
  return { x: x + framePoint.x / zoom, y: y + framePoint.y / zoom };
}

/** Moves the drawing with a finger that moved by `change` in the frame. */
export function panViewport({ x, y, zoom }: Viewport, change: Point): Viewport {
  return { x: x - change.x / zoom, y: y - change.y / zoom, zoom };
}

/** Multiplies the zoom by `factor`, keeping what is under `focalPoint` of the frame in place. */
export function zoomViewport(viewport: Viewport, factor: number, focalPoint: Point): Viewport {
  const zoom = Math.min(Math.max(viewport.zoom * factor, MIN_ZOOM), MAX_ZOOM);
  const anchor = toDrawingPoint(viewport, focalPoint);
  return { x: anchor.x - focalPoint.x / zoom, y: anchor.y - focalPoint.y / zoom, zoom };
}

/** Centres `drawingPoint` in the frame, unless it is already visible. */
export function revealPoint(viewport: Viewport, drawingPoint: Point, frame: Size): Viewport {
  const { x, y, zoom } = viewport;
  const [width, height] = [frame.width / zoom, frame.height / zoom];
  const isVisible =
    drawingPoint.x >= x && drawingPoint.x <= x + width && drawingPoint.y >= y && drawingPoint.y <= y + height;
  return isVisible ? viewport : { x: drawingPoint.x - width / 2, y: drawingPoint.y - height / 2, zoom };
}

/** Rounds `zoom` to a power of √2, so that a pinch rebuilds the marks only a few times. */
export function getZoomStep(zoom: number): number {
  return Math.SQRT2 ** Math.round(2 * Math.log2(zoom));
}
