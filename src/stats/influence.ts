import type { Counts } from './figures';

const INFLUENCE_TERMS = [
  { key: 'goals', weight: 8, getCount: (counts: Counts) => counts.goalCount },
  { key: 'shotsOnTarget', weight: 4, getCount: (counts: Counts) => counts.shotOnTargetCount },
  { key: 'chancesCreated', weight: 3, getCount: (counts: Counts) => counts.chanceCreatedCount },
  { key: 'takeOnsWon', weight: 2, getCount: (counts: Counts) => counts.completedTakeOnCount },
  {
    key: 'ballsWon',
    weight: 1.5,
    getCount: (counts: Counts) => counts.successfulTackleCount + counts.successfulInterceptionCount,
  },
  { key: 'finalThirdPasses', weight: 1, getCount: (counts: Counts) => counts.finalThirdPassCount },
  { key: 'fouls', weight: -1, getCount: (counts: Counts) => counts.foulCount },
] as const;

export interface InfluenceTerm {
  key: (typeof INFLUENCE_TERMS)[number]['key'];
  count: number;
  weight: number;
  points: number;
}

export function getInfluenceScore(counts: Counts): number {
  return INFLUENCE_TERMS.reduce((score, term) => score + term.weight * term.getCount(counts), 0);
}

/** Returns the terms with a count above 0. Their points sum to the influence score. */
export function getInfluenceBreakdown(counts: Counts): InfluenceTerm[] {
  return INFLUENCE_TERMS.map(({ key, weight, getCount }) => {
    const count = getCount(counts);
    return { key, count, weight, points: count * weight };
  }).filter((term) => term.count > 0);
}
