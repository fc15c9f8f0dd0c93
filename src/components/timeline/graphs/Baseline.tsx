import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

import type { TimeScale } from '../timeScale';

/** A dashed guide across every period. */
export function Baseline({
  timeScale,
  y,
  scale,
}: {
  timeScale: TimeScale;
  y: number;
  scale: number;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <Path
      d={timeScale.segments.map(({ left, right }) => `M${left} ${y}H${right}`).join('')}
      stroke={colours.neutral}
      strokeWidth={scale}
      strokeDasharray={[2 * scale, 3 * scale]}
    />
  );
}
