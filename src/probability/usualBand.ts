import { calculateUsualRange } from './usualRange';

/** The usual range at each of `trialCounts`, as proportions over x = log10(trialCount). */
export function calculateUsualBand(
  trialCounts: readonly number[],
  probability: number,
): { x: number; minY: number; maxY: number }[] {
  return trialCounts.map(trialCount => {
    const { minCount, maxCount } = calculateUsualRange(trialCount, probability);
    return { x: Math.log10(trialCount), minY: minCount / trialCount, maxY: maxCount / trialCount };
  });
}
