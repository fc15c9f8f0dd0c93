import type { PossessionSample } from '@/api/generated';

/** The standard deviation of the Gaussian window, in minutes. */
const SMOOTHING_MINUTES = 2;

/** Replaces each share with a weighted mean of the samples around it. `samples` belong to one period. */
export function smoothPossession(samples: readonly PossessionSample[]): PossessionSample[] {
  return samples.map((sample) => {
    let weightSum = 0;
    let shareSum = 0;
    for (const { minute, homeShare } of samples) {
      const weight = Math.exp(-(((minute - sample.minute) / SMOOTHING_MINUTES) ** 2) / 2);
      weightSum += weight;
      shareSum += weight * homeShare;
    }
    return { ...sample, homeShare: shareSum / weightSum };
  });
}
