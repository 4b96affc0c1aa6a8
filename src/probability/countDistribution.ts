import { countCombinations } from './combinatorics';
import type { Ratio } from './ratio';

/** The probability of exactly k successes is numerators[k] / denominator, unreduced. */
export interface CountDistribution {
  numerators: readonly bigint[];
  denominator: bigint;
}

/** Successes in `trialCount` independent trials, such as draws with replacement. */
export function calculateBinomialDistribution(
  trialCount: number,
  probability: Ratio,
): CountDistribution {
  const { n: successWeight, d: totalWeight } = probability;
  return {
    numerators: Array.from(
      { length: trialCount + 1 },
      (_, successCount) =>
        countCombinations(trialCount, successCount) *
        successWeight ** BigInt(successCount) *
        (totalWeight - successWeight) ** BigInt(trialCount - successCount),
    ),
    denominator: totalWeight ** BigInt(trialCount),
  };
}

interface DrawsWithoutReplacement {
  itemCount: number;
  targetCount: number;
  drawCount: number;
}

/** Targets among `drawCount` draws from `itemCount` items, of which `targetCount` are targets. */
export function calculateHypergeometricDistribution({
  itemCount,
  targetCount,
  drawCount,
}: DrawsWithoutReplacement): CountDistribution {
  if (drawCount > itemCount) {
    throw new RangeError(`drawCount (${drawCount}) exceeds itemCount (${itemCount})`);
  }
  return {
    numerators: Array.from({ length: drawCount + 1 }, (_, successCount) =>
      successCount > targetCount
        ? 0n
        : countCombinations(targetCount, successCount) *
          countCombinations(itemCount - targetCount, drawCount - successCount),
    ),
    denominator: countCombinations(itemCount, drawCount),
  };
}
