import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;

/** Locks a phone to portrait, and lets a tablet rotate. */
export function applyDefaultOrientation(): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  return lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
}
