import { calculateTailByFeller, calculateTailByRecurrence } from './longestRunTail';

// L is the longest run of successes in trialCount independent trials. Every function here requires
// 0 < probability ≤ 36/37, the range in which Feller's form is accurate.

const MAX_RECURRENCE_TRIAL_COUNT = 1_000;
const NEGLIGIBLE_TAIL = 1e-12;
const CENTRAL_RANGE_TAIL = 0.05;

export interface LongestRunDistribution {
  /** P(L = r) at index r. Lengths beyond the last index have a total probability below 1e-12. */
  probabilities: readonly number[];
  mean: number;
  /** The smallest length with a cumulative probability of at least 5%. */
  lowerBound: number;
  /** The smallest length with a cumulative probability of at least 95%. */
  upperBound: number;
  /** P(lowerBound ≤ L ≤ upperBound). */
  coverage: number;
}

/** Returns P(L ≥ runLength). */
export function calculateLongestRunTail(
  probability: number,
  trialCount: number,
  runLength: number,
): number {
  if (runLength === 0) {
    return 1;
  }
  if (runLength > trialCount) {
    return 0;
  }
  return trialCount <= MAX_RECURRENCE_TRIAL_COUNT
    ? calculateTailByRecurrence(probability, trialCount, runLength)
    : calculateTailByFeller(probability, trialCount, runLength);
}

export function calculateLongestRunDistribution(
  probability: number,
  trialCount: number,
): LongestRunDistribution {
  // tails[r] is P(L ≥ r).
  const tails = [1];
  while (tails[tails.length - 1] >= NEGLIGIBLE_TAIL) {
    tails.push(calculateLongestRunTail(probability, trialCount, tails.length));
  }
  // strictTails[r] is P(L > r).
  const strictTails = tails.slice(1);
  const lowerBound = strictTails.findIndex(tail => tail <= 1 - CENTRAL_RANGE_TAIL);
  const upperBound = strictTails.findIndex(tail => tail <= CENTRAL_RANGE_TAIL);
  return {
    // Rounding can leave the difference of two tails near 1 just below 0.
    probabilities: strictTails.map((tail, runLength) => Math.max(0, tails[runLength] - tail)),
    mean: strictTails.reduce((sum, tail) => sum + tail, 0),
    lowerBound,
    upperBound,
    coverage: tails[lowerBound] - strictTails[upperBound],
  };
}

/** Returns log base 1/p of n·(1 − p), or null where that is below 1 and does not apply. */
export function approximateLongestRun(probability: number, trialCount: number): number | null {
  const approximation = Math.log(trialCount * (1 - probability)) / Math.log(1 / probability);
  return approximation < 1 ? null : approximation;
}
