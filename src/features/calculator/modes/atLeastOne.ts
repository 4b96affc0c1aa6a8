import type Fraction from 'fraction.js';

import { parseCount, parseProbability } from '../../../format/parseNumber';
import {
  approximateAtLeastOneProbability,
  calculateNoSuccessProbability,
  findTrialCountAboveHalf,
} from '../../../probability/binomial';
import { calculateComplement } from '../../../probability/ratio';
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
  formatExactValue,
  formatOperand,
  formatProbabilityStep,
  listWorkingLines,
  type Notation,
} from './working';

const CURVE_POINT_COUNT = 14;
/** The learner's own trial count is among the first 10 points, so that the curve goes on past it. */
const MAX_OWN_POINT_POSITION = 10;

export interface AtLeastOneInput {
  probability: string;
  trialCount: string;
}

interface CurvePoint {
  trialCount: number;
  probability: number;
}

export interface AtLeastOneResult {
  answer: ProbabilityAnswer;
  probability: Fraction;
  trialCount: number;
  /** The fewest trials that give more than 50%; null if MAX_TRIAL_COUNT trials do not. */
  trialCountAboveHalf: number | null;
  curve: CurvePoint[];
}

function createAnswer(
  trialCount: number,
  probability: Fraction,
  notation: Notation,
): ProbabilityAnswer {
  const noSuccess = calculateNoSuccessProbability(trialCount, probability);
  const noSuccessText = formatExactValue(noSuccess, notation);
  const atLeastOne = calculateComplement(noSuccess);
  return createProbabilityAnswer(
    `At least one success in ${formatTryCount(trialCount)}`,
    atLeastOne,
    listWorkingLines(
      'P = 1 − (1 − p)^n',
      `= 1 − (1 − ${formatOperand(probability, notation)})^${trialCount}`,
      `= 1 − ${formatBracketedOperand(probability.neg().add(1), notation)}^${trialCount}`,
      noSuccessText === null ? null : `= 1 − ${noSuccessText}`,
      formatProbabilityStep(atLeastOne, notation),
    ),
  );
}

function listCurvePoints(ownTrialCount: number, probability: Fraction): CurvePoint[] {
  const step = Math.ceil(ownTrialCount / MAX_OWN_POINT_POSITION);
  const firstTrialCount = ownTrialCount % step || step;
  return Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
    const trialCount = firstTrialCount + index * step;
    return { trialCount, probability: approximateAtLeastOneProbability(trialCount, probability) };
  });
}

export function solveAtLeastOne(
  input: AtLeastOneInput,
): Calculation<keyof AtLeastOneInput, AtLeastOneResult> {
  const probability = parseProbability(input.probability);
  const trialCount = parseCount(input.trialCount, 1, MAX_TRIAL_COUNT);
  if (!probability.isValid || !trialCount.isValid) {
    return {
      messages: { probability: probability.message, trialCount: trialCount.message },
      result: null,
    };
  }

  return {
    messages: {},
    result: {
      answer: createAnswer(trialCount.value, probability.value, detectNotation(input.probability)),
      probability: probability.value,
      trialCount: trialCount.value,
      trialCountAboveHalf: findTrialCountAboveHalf(probability.value, MAX_TRIAL_COUNT),
      curve: listCurvePoints(trialCount.value, probability.value),
    },
  };
}
