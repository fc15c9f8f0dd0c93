import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;

/** Whether a small phone or large text leaves a row room only for its essential content. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
