import type Fraction from 'fraction.js';

import { parseProbability } from '../../../format/parseNumber';
import { calculateComplement } from '../../../probability/ratio';
import { createProbabilityAnswer, type Calculation, type ProbabilityAnswer } from './calculation';
import { detectNotation, formatOperand, formatProbabilityStep } from './working';

export interface ComplementInput {
  probability: string;
}

export interface ComplementResult {
  answer: ProbabilityAnswer;
  probability: Fraction;
}

export function solveComplement(
  input: ComplementInput,
): Calculation<keyof ComplementInput, ComplementResult> {
  const probability = parseProbability(input.probability);
  if (!probability.isValid) {
    return { messages: { probability: probability.message }, result: null };
  }

  const notation = detectNotation(input.probability);
  const complement = calculateComplement(probability.value);
  const answer = createProbabilityAnswer('A does not happen', complement, [
    'P(not A) = 1 − P(A)',
    `= 1 − ${formatOperand(probability.value, notation)}`,
    formatProbabilityStep(complement, notation),
  ]);
  return { messages: {}, result: { answer, probability: probability.value } };
}
