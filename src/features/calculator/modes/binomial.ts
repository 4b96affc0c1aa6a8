import type Fraction from 'fraction.js';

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
import {
  detectNotation,
  formatBracketedOperand,
  formatProbabilityStep,
  type Notation,
} from './working';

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
  range: CountRange;
  /** The probability of each success count, for drawing only. */
  distribution: number[];
}

interface BinomialEvent extends CountRange {
  label: string;
  symbol: string;
}

interface BinomialProblem {
  trialCount: number;
  probability: Fraction;
  event: BinomialEvent;
  notation: Notation;
}

function createEvent(
  comparison: BinomialComparison,
  count: number,
  upperCount: number,
  trialCount: number,
): BinomialEvent {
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

function formatSum({ minCount, maxCount }: CountRange): string {
  const terms = Array.from(
    { length: maxCount - minCount + 1 },
    (_, index) => `P(${minCount + index})`,
  );
  return (terms.length > 3 ? [terms[0], '…', terms[terms.length - 1]] : terms).join(' + ');
}

function listFormulaLines({ trialCount, probability, event, notation }: BinomialProblem): string[] {
  const successText = formatBracketedOperand(probability, notation);
  const failureText = formatBracketedOperand(probability.neg().add(1), notation);
  const formatTerm = (successCount: number | string, failureCount: number | string): string =>
    `C(${trialCount},${successCount}) × ${successText}^${successCount} × ${failureText}^${failureCount}`;

  const formula = 'P(k) = C(n,k) × p^k × (1−p)^(n−k)';
  return event.minCount === event.maxCount
    ? [formula, `P(${event.symbol}) = ${formatTerm(event.minCount, trialCount - event.minCount)}`]
    : [
        formula,
        `= ${formatTerm('k', `(${trialCount}−k)`)}`,
        `P(${event.symbol}) = ${formatSum(event)}`,
      ];
}

function calculateBinomialResult(problem: BinomialProblem): BinomialResult {
  const { trialCount, probability, event, notation } = problem;
  const eventProbability = calculateBinomialProbability(trialCount, probability, event);
  const mean = probability.mul(trialCount);
  const variance = mean.mul(probability.neg().add(1));
  return {
    answer: createProbabilityAnswer(
      `${event.label} in ${formatTryCount(trialCount)}`,
      eventProbability,
      [...listFormulaLines(problem), formatProbabilityStep(eventProbability, notation)],
    ),
    meanText: formatNumber(mean),
    standardDeviationText: formatNumber(calculateSquareRoot(variance)),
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
    input.comparison,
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
