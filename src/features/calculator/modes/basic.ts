import { formatInteger } from '../../../format/formatNumber';
import { parseCount } from '../../../format/parseNumber';
import { createRatio } from '../../../probability/ratio';
import { createProbabilityAnswer, type Calculation, type ProbabilityAnswer } from './calculation';
import { formatProbabilityStep, listWorkingLines } from './working';

const MAX_OUTCOME_COUNT = 1_000_000_000_000;

export interface BasicInput {
  favourable: string;
  total: string;
}

export interface BasicResult {
  answer: ProbabilityAnswer;
  favourableCount: number;
  totalCount: number;
}

export function solveBasic(input: BasicInput): Calculation<keyof BasicInput, BasicResult> {
  const favourable = parseCount(input.favourable, 0, MAX_OUTCOME_COUNT);
  const total = parseCount(input.total, 1, MAX_OUTCOME_COUNT);
  if (!favourable.isValid || !total.isValid) {
    return { messages: { favourable: favourable.message, total: total.message }, result: null };
  }
  if (favourable.value > total.value) {
    const message = `Cannot be more than the total, ${formatInteger(total.value)}`;
    return { messages: { favourable: message }, result: null };
  }

  const probability = createRatio(favourable.value, total.value);
  const answer = createProbabilityAnswer(
    `${formatInteger(favourable.value)} favourable out of ${formatInteger(total.value)}`,
    probability,
    listWorkingLines(
      'P(A) = favourable ÷ total',
      `= ${favourable.value}/${total.value}`,
      formatProbabilityStep(probability, 'fraction'),
    ),
  );
  return {
    messages: {},
    result: { answer, favourableCount: favourable.value, totalCount: total.value },
  };
}
