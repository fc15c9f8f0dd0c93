import { selectionAsync } from 'expo-haptics';
import { useMemo, useRef } from 'react';
import { Gesture, State, type ComposedGesture } from 'react-native-gesture-handler';

import { FULL_MATCH_PERIOD, type Period } from '@/context/period';
import { useFrameThrottledCallback } from '@/hooks/useFrameThrottledCallback';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { areRangesEqual, clampRange, findRangePreset, type MinuteRange } from '@/stats';

import { getDraggedRange, getRangeBetween } from './rangeDrag';
import type { TimeScale } from './timeScale';

/** A drag starts after this much horizontal travel, unless the finger has first moved far enough to scroll. */
const DRAG_SLOP = 4;
const SCROLL_SLOP = 12;

interface RangeGestureOptions {
  /** The prefix of the gestures' test ids. */
  name: string;
  scale: TimeScale;
  /** The distance from the left of the gesture's view to the start of the axis. */
  inset: number;
  period: Period;
  onChange: (period: Period) => void;
}

interface RangeGesture {
  gesture: ComposedGesture;
  /** Selects a range as the gesture does, for accessibility actions. */
  selectRange: (range: MinuteRange) => void;
}

/** Dragging with one finger, and pinching, which selects the minutes between two fingers. */
export function useRangeGesture({ name, scale, inset, period, onChange }: RangeGestureOptions): RangeGesture {
  const dragOriginRef = useRef({ x: 0, range: period.range });

  const selectRange = useLatestCallback((range: MinuteRange) => {
    if (areRangesEqual(range, clampRange(period.range, scale.lastMinute))) return;
    void selectionAsync();
    // The full match stays open-ended, so that it takes in extra time when that starts.
    const isFullMatch = findRangePreset(range, scale.lastMinute) === 'fullMatch';
    onChange(isFullMatch ? FULL_MATCH_PERIOD : { range, isComparingHalves: false });
  });
  // Touch events can outnumber frames, and each new range is a synchronous render.
  const { schedule: scheduleRange, flush: flushRange } = useFrameThrottledCallback(selectRange);
  const beginDrag = useLatestCallback((x: number) => {
    dragOriginRef.current = { x, range: period.range };
  });
  const updateDrag = useLatestCallback((x: number) => {
    const origin = dragOriginRef.current;
    scheduleRange(getDraggedRange(scale, origin.range, origin.x, x));
  });
  const updatePinch = useLatestCallback((firstX: number, secondX: number) =>
    scheduleRange(getRangeBetween(scale, firstX, secondX)),
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId(`${name}-pan`)
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onBegin(({ x }) => beginDrag(x - inset))
      .onUpdate(({ x, numberOfPointers }) => {
        if (numberOfPointers === 1) updateDrag(x - inset);
      })
      .onFinalize(flushRange);
    const pinch = Gesture.Pinch()
      .withTestId(`${name}-pinch`)
      .runOnJS(true)
      .onTouchesMove(({ state, allTouches: [first, second] }) => {
        if (state === State.ACTIVE && first && second) updatePinch(first.x - inset, second.x - inset);
      })
      .onFinalize(flushRange);
    return Gesture.Simultaneous(pan, pinch);
  }, [name, inset, beginDrag, updateDrag, updatePinch, flushRange]);

  return { gesture, selectRange };
}
