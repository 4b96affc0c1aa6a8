import { calculateComplement, type Ratio } from '../../probability/ratio';
import { sumProbabilities, type WorkingStep } from '../experiment';
import { formatResult, formatUnreducedFraction } from '../working';

/** The terms of a longer sum are named, without their values. */
export const MAX_LISTED_TERM_COUNT = 3;
/** A longer sum is abbreviated with an ellipsis. */
const MAX_NAMED_TERM_COUNT = 6;

/** One of several mutually exclusive cases whose probabilities share a denominator. */
export interface Term {
  name: string;
  probability: Ratio;
}

export function describeSum(terms: readonly Term[]): WorkingStep {
  const expressions = listOperands(terms).map(operands => operands.join(' + '));
  return {
    explanation: 'These cases cannot happen together, so add their chances.',
    formula: formatResult(expressions, sumProbabilities(terms)),
  };
}

export function describeComplement(failureTerms: readonly Term[]): WorkingStep {
  const expressions = listOperands(failureTerms).map(operands => ['1', ...operands].join(' − '));
  return {
    explanation: 'The event is everything else, so subtract from 1.',
    formula: formatResult(expressions, calculateComplement(sumProbabilities(failureTerms))),
  };
}

/** The terms by name and then, where they are few and short enough, by value. */
function listOperands(terms: readonly Term[]): string[][] {
  const names = terms.map(({ name }) => name);
  if (terms.length > MAX_NAMED_TERM_COUNT) {
    return [[names[0], names[1], '…', names[names.length - 1]]];
  }
  const values = terms.map(({ probability }) => formatUnreducedFraction(probability));
  return terms.length <= MAX_LISTED_TERM_COUNT && values.every(value => value !== null)
    ? [names, values]
    : [names];
}
