import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { isTablet } from '@/utils/isTablet';

import type { Orientation } from '../orientation';

export const deviceOrientation: Orientation = {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  applyDefault: () =>
    lockAsync(isTablet(Dimensions.get('screen')) ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
};
