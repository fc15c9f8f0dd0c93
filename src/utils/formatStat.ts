import { i18n } from '@/i18n';

function formatPercentage(percentage: number): string {
  return `${percentage}%`;
}

/** Formats an influence score with one decimal and a typographic minus: "41.0", "−1.0". */
export function formatInfluence(score: number): string {
  return score.toFixed(1).replace('-', '−');
}

export function formatExpectedGoals(expectedGoals: number): string {
  return expectedGoals.toFixed(2);
}

const FORMATTERS: Record<string, (value: number) => string> = {
  possession: formatPercentage,
  passAccuracy: formatPercentage,
  crossAccuracy: formatPercentage,
  takeOnSuccessRate: formatPercentage,
  tackleSuccessRate: formatPercentage,
  expectedGoals: formatExpectedGoals,
  influenceScore: formatInfluence,
};

/** Formats a value of the statistic `name`, and null as a dash. A name without a formatter is a count. */
export function formatStat(name: string, value: number | null): string {
  return value === null ? '–' : (FORMATTERS[name] ?? String)(value);
}

export function formatMetres(metres: number): string {
  return i18n.t('pitch.metres', { metres: Math.round(metres) });
}
