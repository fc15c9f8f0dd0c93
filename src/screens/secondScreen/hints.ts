import { isTablet } from '@/utils/isTablet';

export type Hint = 'rotationLocked' | 'phone' | 'rotate';

/** The advice for a window that is not a tablet in landscape. */
export function getHint(
  windowSize: { width: number; height: number },
  isLockRefused: boolean,
): Hint | undefined {
  const isPortrait = windowSize.height > windowSize.width;
  if (isPortrait && isLockRefused) return 'rotationLocked';
  if (!isTablet(windowSize)) return 'phone';
  return isPortrait ? 'rotate' : undefined;
}
