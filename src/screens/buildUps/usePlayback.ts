import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getActiveStepIndex } from '@/components/pitch';
import { useLatestCallback } from '@/hooks/useLatestCallback';

export const STEP_DURATION_MS = 1200;
/** The ball travels for this share of a step and then rests, so that the caption can be read. */
const TRAVEL_SHARE = 0.7;

interface PlaybackOptions {
  stepCount: number;
  isPlaying: boolean;
  onEnd: () => void;
}

export interface Playback {
  /** From 0 to `stepCount`. With reduced motion it is always a whole number. */
  playedSteps: number;
  stepIndex: number;
  /** Shows the end of a step. */
  showStep: (stepIndex: number) => void;
}

/** Plays steps in turn. It starts at the end, and playing from the end starts again. */
export function usePlayback({ stepCount, isPlaying, onEnd }: PlaybackOptions): Playback {
  const isMotionReduced = useReducedMotion();
  const [storedPosition, setPosition] = useState(Infinity);
  const position = Math.min(storedPosition, stepCount);
  const getStartPosition = useLatestCallback(() => (position < stepCount ? position : 0));
  const handleEnd = useLatestCallback(onEnd);

  useEffect(() => {
    if (!isPlaying) return;
    const startTime = Date.now() - getStartPosition() * STEP_DURATION_MS;
    let frameId = requestAnimationFrame(function advance() {
      const nextPosition = (Date.now() - startTime) / STEP_DURATION_MS;
      setPosition(nextPosition);
      if (nextPosition < stepCount) frameId = requestAnimationFrame(advance);
      else handleEnd();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, stepCount, getStartPosition, handleEnd]);

  const stepIndex = getActiveStepIndex(position);
  const travel = isMotionReduced ? 1 : Math.min((position - stepIndex) / TRAVEL_SHARE, 1);
  return { playedSteps: stepIndex + travel, stepIndex, showStep: (index) => setPosition(index + 1) };
}
