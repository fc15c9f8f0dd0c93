import type { Size } from '@/hooks/useLayoutSize';

export type MediaKind = 'image' | 'animation';
export type Aspect = 'square' | 'wide';

/** The user's choices that change the exported file. */
export interface CardOptions {
  kind: MediaKind;
  aspect: Aspect;
  hasCredit: boolean;
}

/** In pixels. */
export const OUTPUT_SIZES: Record<Aspect, Size> = {
  square: { width: 1080, height: 1080 },
  wide: { width: 1920, height: 1080 },
};

export const FRAME_RATE = 24;
export const BIT_RATE = 8_000_000;

const MOTION_SECONDS = 6;
const HOLD_SECONDS = 2;
export const ANIMATION_SECONDS = MOTION_SECONDS + HOLD_SECONDS;
export const FRAME_COUNT = ANIMATION_SECONDS * FRAME_RATE;
/** The first frame that shows the finished board. It is the still image, and every later frame repeats it. */
export const FINAL_FRAME_INDEX = MOTION_SECONDS * FRAME_RATE;

/** How far the animation has run at `frameIndex`, from 0 to 1. */
export function getFrameProgress(frameIndex: number): number {
  return Math.min(frameIndex / FINAL_FRAME_INDEX, 1);
}
