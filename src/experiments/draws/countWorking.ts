import { calculateFactorial } from '../../probability/combinatorics';
import type { CountDistribution } from '../../probability/countDistribution';
import { createRatio } from '../../probability/ratio';
import { matchesComparison } from '../comparison';
import type { WorkingStep } from '../experiment';
import { formatCount, inflectNoun, type Noun } from '../wording';
import { explainNotation, formatEquation, formatResult } from '../working';
import type { CountEvent } from './countEventWording';
import {
  formatCountExpression,
  formatGeneralCountExpression,
  MAX_EXPANDED_DRAW_COUNT,
} from './countFormula';
import type { TargetDraws } from './draws';
import { describeComplement, describeSum, MAX_LISTED_TERM_COUNT, type Term } from './termWorking';

interface CountProblem {
  draws: TargetDraws;
  distribution: CountDistribution;
  event: CountEvent;
  itemNoun: Noun;
  targetNoun: Noun;
}

interface CountTerm extends Term {
  count: number;
}

export function describeCountWorking(problem: CountProblem): WorkingStep[] {
  const [{ explanation, formula }, ...laterSteps] = describeCalculation(problem);
  return explainNotation([
    { explanation: `${describeItems(problem)} ${explanation}`, formula },
    ...laterSteps,
  ]);
}

function describeCalculation(problem: CountProblem): WorkingStep[] {
  const { draws, event } = problem;
  const terms = listPossibleTerms(problem);
  const successTerms = terms.filter(({ count }) =>
    matchesComparison(count, event.comparison, event.count),
  );
  const failureTerms = terms.filter(term => !successTerms.includes(term));
  if (successTerms.length === 0) {
    const explanation = `${describeLimits(problem, terms)}, so the event is impossible.`;
    return [{ explanation, formula: 'P = 0' }];
  }
  if (failureTerms.length === 0) {
    const explanation = `${describeLimits(problem, terms)}, so the event is certain.`;
    return [{ explanation, formula: 'P = 1' }];
  }
  if (successTerms.length === 1) {
    const [{ count, probability }] = successTerms;
    const formula = formatResult([formatCountExpression(draws, count)], probability);
    return [{ explanation: explainTerm(problem, count), formula }];
  }
  return failureTerms.length < successTerms.length
    ? [...describeTerms(problem, failureTerms), describeComplement(failureTerms)]
    : [...describeTerms(problem, successTerms), describeSum(successTerms)];
}

function listPossibleTerms({ draws, distribution }: CountProblem): CountTerm[] {
  const { numerators, denominator } = distribution;
  // A product of draws counts ordered sequences (6/20), and the distribution unordered ones (3/10).
  const isRescaled = !draws.withReplacement && draws.drawCount <= MAX_EXPANDED_DRAW_COUNT;
  const scale = isRescaled ? calculateFactorial(draws.drawCount) : 1n;
  return numerators
    .map((numerator, count) => ({
      count,
      name: `P(${count})`,
      probability: createRatio(numerator * scale, denominator * scale),
    }))
    .filter(({ probability }) => probability.n > 0n);
}

function describeTerms(problem: CountProblem, terms: readonly CountTerm[]): WorkingStep[] {
  const { draws, targetNoun } = problem;
  if (terms.length > MAX_LISTED_TERM_COUNT) {
    const formula = `P(k) = ${formatGeneralCountExpression(draws)}`;
    return [{ explanation: `Start with the chance of exactly k ${targetNoun.plural}.`, formula }];
  }
  return terms.map(({ count, name, probability }) => ({
    explanation: explainTerm(problem, count),
    formula: formatEquation([name, formatCountExpression(draws, count)], probability),
  }));
}

function formatItems({ draws, itemNoun, targetNoun }: CountProblem): string {
  const targets = formatTargets(draws.targetCount, targetNoun);
  if (draws.targetCount === draws.itemCount) {
    return targets;
  }
  const conjunction = draws.targetCount === 0 ? 'and there are' : 'including';
  return `${formatCount(draws.itemCount, itemNoun)}, ${conjunction} ${targets}`;
}

function describeItems(problem: CountProblem): string {
  const { draws, itemNoun } = problem;
  const contents = `You draw from ${formatItems(problem)}`;
  if (draws.drawCount === 1) {
    return `${contents}.`;
  }
  const replacement = draws.withReplacement ? 'goes back' : 'stays out';
  return `${contents}. Each ${itemNoun.singular} drawn ${replacement}.`;
}

function describeLimits({ targetNoun }: CountProblem, terms: readonly CountTerm[]): string {
  const maxTargets = formatTargets(terms[terms.length - 1].count, targetNoun);
  if (terms.length === 1) {
    return `Every trial gives ${maxTargets}`;
  }
  const conjunction = terms.length === 2 ? 'or' : 'to';
  return `Every trial gives ${terms[0].count} ${conjunction} ${maxTargets}`;
}

function explainTerm({ draws, targetNoun }: CountProblem, count: number): string {
  const { drawCount, withReplacement } = draws;
  const targets = formatTargets(count, targetNoun);
  if (drawCount === 1) {
    return 'Divide the number that fit the event by the total.';
  }
  if (drawCount > MAX_EXPANDED_DRAW_COUNT && !withReplacement) {
    return `Count the selections with ${targets}, and divide by all the selections.`;
  }
  return count === 0 || count === drawCount
    ? `For ${targets}, multiply the chances draw by draw.`
    : `For exactly ${targets}, multiply the number of possible orders by the chance of one order.`;
}

/** "no hearts", "1 heart" or "3 red balls" */
function formatTargets(count: number, noun: Noun): string {
  return `${count === 0 ? 'no' : count} ${inflectNoun(noun, count)}`;
}
