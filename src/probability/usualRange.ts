/** The most probability that the usual range leaves out on each side. */
export const USUAL_RANGE_TAIL = 0.025;

/** Relative to the probability of the mode. */
const NEGLIGIBLE_WEIGHT = 1e-10;

export interface CountRange {
  minCount: number;
  maxCount: number;
}

/**
 * The 2.5% and 97.5% quantiles of the binomial success count, which enclose at least 95% of samples.
 * It sums the distribution itself, because the normal approximation is wrong for small n·p.
 */
export function calculateUsualRange(trialCount: number, probability: number): CountRange {
  const mode = Math.min(trialCount, Math.floor((trialCount + 1) * probability));
  const upperWeights = listWeightsAbove(mode, trialCount, probability);
  // Fewer successes than the mode are more failures than trialCount − mode.
  const lowerWeights = listWeightsAbove(trialCount - mode, trialCount, 1 - probability);
  const totalWeight = 1 + sumWeights(lowerWeights) + sumWeights(upperWeights);
  const tailWeight = USUAL_RANGE_TAIL * totalWeight;
  return {
    minCount: mode - countWeightsBeforeTail(lowerWeights, tailWeight),
    maxCount: mode + countWeightsBeforeTail(upperWeights, tailWeight),
  };
}

/** P(mode + 1), P(mode + 2), … relative to P(mode), so that no term underflows at large n. */
function listWeightsAbove(mode: number, trialCount: number, probability: number): number[] {
  const probabilityRatio = probability / (1 - probability);
  const weights: number[] = [];
  let weight = 1;
  for (let count = mode; count < trialCount && weight > NEGLIGIBLE_WEIGHT; count++) {
    weight *= (probabilityRatio * (trialCount - count)) / (count + 1);
    weights.push(weight);
  }
  return weights;
}

function sumWeights(weights: readonly number[]): number {
  return weights.reduce((total, weight) => total + weight, 0);
}

/** The length of `weights` without its longest suffix that sums to at most `tailWeight`. */
function countWeightsBeforeTail(weights: readonly number[], tailWeight: number): number {
  let length = weights.length;
  let suffixWeight = 0;
  while (length > 0 && suffixWeight + weights[length - 1] <= tailWeight) {
    length--;
    suffixWeight += weights[length];
  }
  return length;
}
