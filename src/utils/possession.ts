import type { PossessionSample } from '@/api/generated';
import { getHomePossession, type MinuteRange } from '@/stats';

/** Returns both teams' possession as whole percentages that add up to 100, or null without samples. */
export function getPossessionPercentages(
  samples: readonly PossessionSample[],
  range: MinuteRange,
): { home: number; away: number } | null {
  const homeShare = getHomePossession(samples, range);
  if (homeShare === null) return null;
  const home = Math.round(homeShare * 100);
  return { home, away: 100 - home };
}
