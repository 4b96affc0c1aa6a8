import { countCombinations } from './combinatorics';
import { calculateComplement, convertToNumber, type Ratio } from './ratio';
import type { CountRange } from './usualRange';

/** (1 − p)^n */
export function calculateNoSuccessProbability(trialCount: number, probability: Ratio): Ratio {
  const { n, d } = calculateComplement(probability);
  return { n: n ** BigInt(trialCount), d: d ** BigInt(trialCount) };
}

/** 1 − (1 − p)^n */
export function calculateAtLeastOneProbability(trialCount: number, probability: Ratio): Ratio {
  return calculateComplement(calculateNoSuccessProbability(trialCount, probability));
}

/** 1 − (1 − p)^n as a float, for drawing. */
export function approximateAtLeastOneProbability(trialCount: number, probability: Ratio): number {
  return 1 - (1 - convertToNumber(probability)) ** trialCount;
}

/** The fewest trials, up to maxTrialCount, in which at least one success is likelier than not. */
export function findTrialCountAboveHalf(probability: Ratio, maxTrialCount: number): number | null {
  // The float solution of (1 − p)^n = 1/2 leaves two candidates; exact arithmetic chooses.
  const nearestCount = Math.round(Math.LN2 / Math.abs(Math.log1p(-convertToNumber(probability))));
  const candidates = [nearestCount, nearestCount + 1].filter(count => count <= maxTrialCount);
  const trialCount = candidates.find(count => {
    const { n, d } = calculateAtLeastOneProbability(count, probability);
    return 2n * n > d;
  });
  return trialCount ?? null;
}

/**
 * The sum of C(n, k) × p^k × (1 − p)^(n − k) over the range, as integers over one denominator.
 * Requires 0 <= minCount <= maxCount <= trialCount.
 * Horner's form avoids multiplying two 20,000-bit powers for every term.
 */
export function calculateBinomialProbability(
  trialCount: number,
  probability: Ratio,
  { minCount, maxCount }: CountRange,
): Ratio {
  const successWeight = probability.n;
  const failureWeight = probability.d - probability.n;
  let coefficient = countCombinations(trialCount, minCount);
  let successPower = 1n;
  let sum = 0n;
  for (let successCount = minCount; successCount <= maxCount; successCount++) {
    sum = sum * failureWeight + coefficient * successPower;
    successPower *= successWeight;
    coefficient = (coefficient * BigInt(trialCount - successCount)) / BigInt(successCount + 1);
  }
  return {
    n: sum * successWeight ** BigInt(minCount) * failureWeight ** BigInt(trialCount - maxCount),
    d: probability.d ** BigInt(trialCount),
  };
}

/** The probability of each success count as a float, for drawing; logarithms avoid underflow. */
export function approximateBinomialDistribution(trialCount: number, probability: Ratio): number[] {
  const logSuccess = Math.log(convertToNumber(probability));
  const logFailure = Math.log(convertToNumber(calculateComplement(probability)));
  const probabilities: number[] = [];
  let logCoefficient = 0;
  for (let successCount = 0; successCount <= trialCount; successCount++) {
    const failureCount = trialCount - successCount;
    // 0 × log(0) is NaN, but stands for log(0^0) = 0.
    const successTerm = successCount === 0 ? 0 : successCount * logSuccess;
    const failureTerm = failureCount === 0 ? 0 : failureCount * logFailure;
    probabilities.push(Math.exp(logCoefficient + successTerm + failureTerm));
    logCoefficient += Math.log(failureCount / (successCount + 1));
  }
  return probabilities;
}
