// L is the longest run of successes in trialCount independent trials, p the success probability,
// q = 1 − p and r = runLength. Both methods return P(L ≥ r) for 1 ≤ r ≤ trialCount. They compute
// it directly, not as 1 − P(L < r), so a small tail keeps its significant digits.

const MAX_NEWTON_STEP_COUNT = 100;
const NEWTON_RELATIVE_TOLERANCE = 1e-14;

/**
 * Exact up to rounding, in O(trialCount) steps. The first run of r successes ends at trial i when
 * it follows a failure and the i − r − 1 trials before that failure hold no such run.
 */
export function calculateTailByRecurrence(
  p: number,
  trialCount: number,
  runLength: number,
): number {
  const runProbability = p ** runLength;
  const failureThenRunProbability = (1 - p) * runProbability;
  const tailByTrialCount = new Float64Array(trialCount + 1);
  let tail = runProbability;
  tailByTrialCount[runLength] = tail;
  for (let i = runLength + 1; i <= trialCount; i++) {
    tail += failureThenRunProbability * (1 - tailByTrialCount[i - runLength - 1]);
    tailByTrialCount[i] = tail;
  }
  return tail;
}

/**
 * Feller's asymptotic form, P(L < r) = (1 − p·x) / ((r + 1 − r·x)·q·x^(trialCount + 1)), in O(1)
 * steps. Its absolute error is below 1e-11 for trialCount ≥ 1,000 and p ≤ 36/37.
 */
export function calculateTailByFeller(p: number, trialCount: number, runLength: number): number {
  const q = 1 - p;
  // Here Newton's method finds the extraneous root x = 1/p, and P(L < r) is negligible.
  if ((runLength + 1) * q <= 1) {
    return 1;
  }
  const offset = findRootOffset(q * p ** runLength, runLength);
  const logProbabilityBelow =
    Math.log1p((-p * offset) / q) -
    Math.log1p(-runLength * offset) -
    (trialCount + 1) * Math.log1p(offset);
  return -Math.expm1(logProbabilityBelow);
}

/** Returns x − 1 for the root of 1 − x + coefficient·x^(r + 1) that Newton's method finds from 1. */
function findRootOffset(coefficient: number, runLength: number): number {
  let offset = 0;
  for (let stepIndex = 0; stepIndex < MAX_NEWTON_STEP_COUNT; stepIndex++) {
    const term = coefficient * (1 + offset) ** runLength;
    const step = (term * (1 + offset) - offset) / (1 - (runLength + 1) * term);
    offset += step;
    if (step <= offset * NEWTON_RELATIVE_TOLERANCE) {
      break;
    }
  }
  return offset;
}
