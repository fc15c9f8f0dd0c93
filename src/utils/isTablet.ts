const TABLET_MIN_SIDE = 600;

export function isTablet({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}
