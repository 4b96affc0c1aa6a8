import { cumsum, range, sum, tickStep } from 'd3-array';

const TARGET_BIN_COUNT = 13;
/** The probability that may be left out at each end of the distribution. */
const OMITTED_TAIL = 0.003;

export interface RunLengthBin {
  minLength: number;
  maxLength: number;
  probability: number;
  hasObservedRun: boolean;
}

/** Groups `probabilities`, indexed by run length, into equal bins that include `observedRun`. */
export function binRunLengths(
  probabilities: readonly number[],
  observedRun: number,
): RunLengthBin[] {
  const cumulativeProbabilities = cumsum(probabilities);
  const lowLength = Math.min(
    observedRun,
    cumulativeProbabilities.findIndex(value => value >= OMITTED_TAIL),
  );
  const highLength = Math.max(
    observedRun,
    cumulativeProbabilities.findIndex(value => value >= 1 - OMITTED_TAIL),
  );
  const binWidth = Math.max(1, tickStep(lowLength, highLength, TARGET_BIN_COUNT));
  const greatestLength = Math.max(observedRun, probabilities.length - 1);

  return range(lowLength - (lowLength % binWidth), highLength + 1, binWidth).map(minLength => {
    const maxLength = Math.min(minLength + binWidth - 1, greatestLength);
    return {
      minLength,
      maxLength,
      probability: sum(probabilities.slice(minLength, maxLength + 1)),
      hasObservedRun: observedRun >= minLength && observedRun <= maxLength,
    };
  });
}
