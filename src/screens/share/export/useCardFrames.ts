import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { FINAL_FRAME_INDEX, FRAME_RATE } from './format';

export interface CardFrames {
  cardRef: RefObject<View | null>;
  frameIndex: number;
  /** Plays the animation once, in real time. */
  play: () => void;
  showFinalFrame: () => void;
  /** Stops playback, and resolves to the card once it shows `frameIndex`. */
  drawFrame: (frameIndex: number) => Promise<View>;
}

/** Decides which frame the card shows: the preview's while it plays, and the exporter's while it renders. */
export function useCardFrames(): CardFrames {
  const cardRef = useRef<View>(null);
  // An object, so that drawing the current frame again still commits.
  const [frame, setFrame] = useState({ index: FINAL_FRAME_INDEX });
  const playbackTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const resolveCommit = useRef<() => void>(undefined);

  const showFrame = useCallback((index: number) => {
    clearInterval(playbackTimer.current);
    setFrame({ index });
  }, []);

  const play = useCallback(() => {
    showFrame(0);
    const startTime = performance.now();
    playbackTimer.current = setInterval(() => {
      const index = Math.floor(((performance.now() - startTime) / 1000) * FRAME_RATE);
      if (index < FINAL_FRAME_INDEX) setFrame({ index });
      else showFrame(FINAL_FRAME_INDEX);
    }, 1000 / FRAME_RATE);
  }, [showFrame]);

  const drawFrame = useCallback(
    async (index: number) => {
      await new Promise<void>((resolve) => {
        resolveCommit.current = resolve;
        showFrame(index);
      });
      // Native views take a commit's changes on the next display frame.
      await new Promise(requestAnimationFrame);
      if (!cardRef.current) throw new Error(`The card unmounted at frameIndex=${index}`);
      return cardRef.current;
    },
    [showFrame],
  );

  useEffect(() => resolveCommit.current?.(), [frame]);

  useEffect(
    () => () => {
      clearInterval(playbackTimer.current);
      resolveCommit.current?.();
    },
    [],
  );

  const showFinalFrame = useCallback(() => showFrame(FINAL_FRAME_INDEX), [showFrame]);
  return { cardRef, frameIndex: frame.index, play, showFinalFrame, drawFrame };
}
