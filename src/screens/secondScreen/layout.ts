import { useWindowDimensions } from 'react-native';

import type { Match } from '@/api/generated';

/** The window sizes, in points, at which the scale is 1. */
const LANDSCAPE_REFERENCE = { width: 1180, height: 820 };
const PORTRAIT_REFERENCE = { width: 820, height: 1300 };
const MAX_SHORT_NAME_LENGTH = 11;

interface Layout {
  /** Multiplies every size, so that a panel fills the window without scrolling. */
  scale: number;
  isPortrait: boolean;
}

/** Whether either name needs the smaller type size. Both teams' names share one size. */
export function hasLongTeamName({ homeTeam, awayTeam }: Match): boolean {
  return Math.max(homeTeam.shortName.length, awayTeam.shortName.length) > MAX_SHORT_NAME_LENGTH;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isPortrait = height > width;
  const reference = isPortrait ? PORTRAIT_REFERENCE : LANDSCAPE_REFERENCE;
  return { scale: Math.min(width / reference.width, height / reference.height), isPortrait };
}
