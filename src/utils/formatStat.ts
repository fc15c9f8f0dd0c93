import { formatInfluence } from './formatInfluence';

type Formatter = (value: number) => string;

const formatPercentage: Formatter = (value) => `${value}%`;

const FORMATTERS: Record<string, Formatter> = {
  possession: formatPercentage,
  passAccuracy: formatPercentage,
  crossAccuracy: formatPercentage,
  takeOnSuccessRate: formatPercentage,
  tackleSuccessRate: formatPercentage,
  expectedGoals: (value) => value.toFixed(2),
  influenceScore: formatInfluence,
};

/** Returns the formatter of the statistic `name`. Any name without one of its own is a count. */
export function getStatFormatter(name: string): Formatter {
  return FORMATTERS[name] ?? String;
}
