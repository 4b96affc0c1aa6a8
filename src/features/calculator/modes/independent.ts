import type Fraction from 'fraction.js';

import { parseProbability } from '../../../format/parseNumber';
import { createProbabilityAnswer, type Calculation, type ProbabilityAnswer } from './calculation';
import { detectNotation, formatOperand, formatProbabilityStep, type Notation } from './working';

export interface IndependentInput {
  probabilityA: string;
  probabilityB: string;
}

export interface IndependentResult {
  answer: ProbabilityAnswer;
  probabilityA: Fraction;
  probabilityB: Fraction;
  notation: Notation;
}

export function solveIndependent(
  input: IndependentInput,
): Calculation<keyof IndependentInput, IndependentResult> {
  const a = parseProbability(input.probabilityA);
  const b = parseProbability(input.probabilityB);
  if (!a.isValid || !b.isValid) {
    return { messages: { probabilityA: a.message, probabilityB: b.message }, result: null };
  }

  const notation = detectNotation(input.probabilityA, input.probabilityB);
  const product = a.value.mul(b.value);
  const answer = createProbabilityAnswer('Both A and B happen', product, [
    'P(A∩B) = P(A) × P(B)',
    `= ${formatOperand(a.value, notation)} × ${formatOperand(b.value, notation)}`,
    formatProbabilityStep(product, notation),
  ]);
  return {
    messages: {},
    result: { answer, probabilityA: a.value, probabilityB: b.value, notation },
  };
}
