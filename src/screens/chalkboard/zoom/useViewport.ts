import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Point } from '@/components/pitch';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import {
  clampViewport,
  INITIAL_VIEWPORT,
  panViewport,
  zoomViewport,
  type Viewport,
  type ViewportBounds,
} from './viewport';

type ViewportUpdate = (viewport: Viewport) => Viewport;

/** Returns a viewport that stays inside `bounds`, and the function that updates it. */
export function useViewport(bounds: ViewportBounds): [Viewport, (update: ViewportUpdate) => void] {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const updateViewport = useLatestCallback((update: ViewportUpdate) =>
    setViewport((current) => update(clampViewport(current, bounds))),
  );
  return [clampViewport(viewport, bounds), updateViewport];
}

/** Pinch and pan change the viewport. `onTap` receives a point of the frame. */
export function useViewportGesture(
  updateViewport: (update: ViewportUpdate) => void,
  onTap: (framePoint: Point) => void,
): ComposedGesture {
  const handleTap = useLatestCallback(onTap);
  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('zoom-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        updateViewport((viewport) => zoomViewport(viewport, scaleChange, { x: focalX, y: focalY })),
      );
    const pan = Gesture.Pan()
      .withTestId('zoom-pan')
      .averageTouches(true)
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        updateViewport((viewport) => panViewport(viewport, { x: changeX, y: changeY })),
      );
    const tap = Gesture.Tap().withTestId('zoom-tap').runOnJS(true).onStart(handleTap);
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [updateViewport, handleTap]);
}
