/** Formats an influence score with one decimal and a typographic minus: "41.0", "−1.0". */
export function formatInfluence(score: number): string {
  return score.toFixed(1).replace('-', '−');
}
