import {
  formatDecimal,
  formatFraction,
  formatInteger,
  formatPercentage,
} from '../../../format/formatNumber';
import { convertToNumber, type Ratio } from '../../../probability/ratio';

export const MAX_TRIAL_COUNT = 1000;

/** `result` is null exactly when `messages` has a message, so a stale result cannot be shown. */
export interface Calculation<Field extends string, Result> {
  messages: Partial<Record<Field, string>>;
  result: Result | null;
}

export interface ProbabilityAnswer {
  title: string;
  fractionText: string | null;
  decimalText: string;
  percentText: string;
  /** The formula, then each step with the learner's numbers. */
  workingLines: string[];
  /** For drawing only. */
  value: number;
}

export function createProbabilityAnswer(
  title: string,
  probability: Ratio,
  workingLines: string[],
): ProbabilityAnswer {
  return {
    title,
    fractionText: formatFraction(probability),
    decimalText: formatDecimal(probability),
    percentText: formatPercentage(probability),
    workingLines,
    value: convertToNumber(probability),
  };
}

export function formatTryCount(trialCount: number): string {
  return trialCount === 1 ? '1 try' : `${formatInteger(trialCount)} tries`;
}
