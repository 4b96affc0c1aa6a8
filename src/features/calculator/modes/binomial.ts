import { formatInteger, formatNumber } from '../../../format/formatNumber';
import { parseCount, parseProbability } from '../../../format/parseNumber';
import {
  approximateBinomialDistribution,
  calculateBinomialProbability,
} from '../../../probability/binomial';
import { calculateSquareRoot } from '../../../probability/squareRoot';
import type { CountRange } from '../../../probability/usualRange';
import {
  createProbabilityAnswer,
  formatTryCount,
  MAX_TRIAL_COUNT,
  type Calculation,
  type ProbabilityAnswer,
} from './calculation';
import { type BinomialProblem, writeBinomialWorking, writeMomentWorking } from './binomialWorking';
import { detectNotation } from './working';

type BinomialComparison = 'exactly' | 'atLeast' | 'atMost' | 'between';

export interface BinomialInput {
  probability: string;
  trialCount: string;
  comparison: BinomialComparison;
  successCount: string;
  /** Read only if `comparison` is 'between'. */
  upperSuccessCount: string;
}

export interface BinomialResult {
  answer: ProbabilityAnswer;
  meanText: string;
  standardDeviationText: string;
  momentWorkingLines: string[];
  range: CountRange;
  /** The probability of each success count, for drawing only. */
  distribution: number[];
}

function createEvent(
  comparison: BinomialComparison,
  count: number,
  upperCount: number,
  trialCount: number,
): BinomialProblem['event'] {
  const successText = count === 1 ? '1 success' : `${formatInteger(count)} successes`;
  switch (comparison) {
    case 'exactly':
      return {
        minCount: count,
        maxCount: count,
        label: `Exactly ${successText}`,
        symbol: `X = ${count}`,
      };
    case 'atLeast':
      return {
        minCount: count,
        maxCount: trialCount,
        label: `At least ${successText}`,
        symbol: `X ≥ ${count}`,
      };
    case 'atMost':
      return {
        minCount: 0,
        maxCount: count,
        label: `At most ${successText}`,
        symbol: `X ≤ ${count}`,
      };
    case 'between':
      return {
        minCount: count,
        maxCount: upperCount,
        label: `From ${formatInteger(count)} to ${formatInteger(upperCount)} successes`,
        symbol: `${count} ≤ X ≤ ${upperCount}`,
      };
  }
}

function calculateBinomialResult(problem: BinomialProblem): BinomialResult {
  const { trialCount, probability, event } = problem;
  const eventProbability = calculateBinomialProbability(trialCount, probability, event);
  const mean = probability.mul(trialCount);
  const variance = mean.mul(probability.neg().add(1));
  return {
    answer: createProbabilityAnswer(
      `${event.label} in ${formatTryCount(trialCount)}`,
      eventProbability,
      writeBinomialWorking(problem, eventProbability),
    ),
    meanText: formatNumber(mean),
    standardDeviationText: formatNumber(calculateSquareRoot(variance)),
    momentWorkingLines: writeMomentWorking(problem),
    range: { minCount: event.minCount, maxCount: event.maxCount },
    distribution: approximateBinomialDistribution(trialCount, probability),
  };
}

/** Validates without calculating, which can take several frames at 1,000 trials. */
export function parseBinomialProblem(
  input: BinomialInput,
): Calculation<keyof BinomialInput, BinomialProblem> {
  const probability = parseProbability(input.probability);
  const trialCount = parseCount(input.trialCount, 1, MAX_TRIAL_COUNT);
  const maxCount = trialCount.isValid ? trialCount.value : MAX_TRIAL_COUNT;
  const count = parseCount(input.successCount, 0, maxCount);
  const upperCount =
    input.comparison === 'between'
      ? parseCount(input.upperSuccessCount, count.isValid ? count.value : 0, maxCount)
      : null;
  if (
    !probability.isValid ||
    !trialCount.isValid ||
    !count.isValid ||
    upperCount?.isValid === false
  ) {
    return {
      messages: {
        probability: probability.message,
        trialCount: trialCount.message,
        successCount: count.message,
        upperSuccessCount: upperCount?.message,
      },
      result: null,
    };
  }

  const event = createEvent(
    upperCount?.value === count.value ? 'exactly' : input.comparison,
    count.value,
    upperCount?.value ?? count.value,
    trialCount.value,
  );
  const notation = detectNotation(input.probability);
  return {
    messages: {},
    result: { trialCount: trialCount.value, probability: probability.value, event, notation },
  };
}

export function solveBinomial(
  input: BinomialInput,
): Calculation<keyof BinomialInput, BinomialResult> {
  const { messages, result: problem } = parseBinomialProblem(input);
  return { messages, result: problem && calculateBinomialResult(problem) };
}
