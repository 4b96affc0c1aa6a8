/** The most probability that the usual range leaves out on each side. */
export const USUAL_RANGE_TAIL = 0.025;

// A weight is a count's probability relative to the mode's, so that no term underflows at large n.
const NEGLIGIBLE_WEIGHT = 1e-12;

export interface CountRange {
  minCount: number;
  maxCount: number;
}

interface Binomial {
  trialCount: number;
  probability: number;
  mode: number;
}

/**
 * The 2.5% and 97.5% quantiles of the binomial success count, which enclose at least 95% of samples.
 * It sums the distribution itself, because the normal approximation is wrong for small n·p.
 */
export function calculateUsualRange(trialCount: number, probability: number): CountRange {
  const mode = Math.min(trialCount, Math.floor((trialCount + 1) * probability));
  const successes = { trialCount, probability, mode };
  // Fewer successes than the mode are more failures than trialCount − mode.
  const failures = { trialCount, probability: 1 - probability, mode: trialCount - mode };
  const upperWeight = sumAboveMode(successes, Infinity).weightSum;
  const lowerWeight = sumAboveMode(failures, Infinity).weightSum;
  const tailWeight = USUAL_RANGE_TAIL * (lowerWeight + 1 + upperWeight);
  return {
    minCount: trialCount - sumAboveMode(failures, lowerWeight - tailWeight).lastCount,
    maxCount: sumAboveMode(successes, upperWeight - tailWeight).lastCount,
  };
}

/** Adds the weights of mode + 1, mode + 2, … until they reach `weightLimit` or are negligible. */
function sumAboveMode(
  { trialCount, probability, mode }: Binomial,
  weightLimit: number,
): { weightSum: number; lastCount: number } {
  const probabilityRatio = probability / (1 - probability);
  let count = mode;
  let weight = 1;
  let weightSum = 0;
  while (count < trialCount && weightSum < weightLimit && weight > NEGLIGIBLE_WEIGHT) {
    weight *= (probabilityRatio * (trialCount - count)) / (count + 1);
    weightSum += weight;
    count++;
  }
  return { weightSum, lastCount: count };
}
