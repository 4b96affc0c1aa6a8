import { createExperiment } from '../../src/experiments/createExperiment';
import { calculateTheoreticalProbability } from '../../src/experiments/experiment';
import { getEventPockets } from '../../src/experiments/labs/roulette';
import { formatDecimal } from '../../src/format/formatNumber';
import { convertToNumber } from '../../src/probability/ratio';
import {
  createBallBagSetup,
  createCardCountSetup,
  createCardPatternSetup,
  createTwoDiceSetup,
} from '../labSetups';

function evaluateSetup(setup) {
  const probability = calculateTheoreticalProbability(createExperiment(setup));
  return {
    fraction: probability.toFraction(),
    decimal: convertToNumber(probability),
    decimalText: formatDecimal(probability),
  };
}

function convertToCountOptions({ drawCount, withReplacement, minCount, maxCount }) {
  const draws = { drawCount, withReplacement };
  if (minCount === maxCount) {
    return { ...draws, comparison: 'exactly', count: minCount };
  }
  if (minCount === 0) {
    return { ...draws, comparison: 'atMost', count: maxCount };
  }
  return { ...draws, comparison: 'atLeast', count: minCount };
}

export const LAB_EVALUATORS = {
  cards: input =>
    evaluateSetup(
      input.category
        ? createCardPatternSetup(input.category)
        : createCardCountSetup({ ...convertToCountOptions(input), target: input.target }),
    ),
  ballBag: input =>
    evaluateSetup(
      createBallBagSetup(input.colourCounts, {
        ...convertToCountOptions(input),
        color: input.target,
      }),
    ),
  die: params => evaluateSetup({ labType: 'die', params }),
  twoDice: ({ comparison = 'exactly', sum }) => evaluateSetup(createTwoDiceSetup(comparison, sum)),
  weighted: params => evaluateSetup({ labType: 'weighted', params }),
  roulette: params => ({
    ...evaluateSetup({ labType: 'roulette', params }),
    pockets: getEventPockets(params),
  }),
};
