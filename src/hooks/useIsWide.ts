import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 720;

/** Whether the window has room for two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
}
