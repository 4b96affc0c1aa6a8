import { range } from 'd3-array';
import * as v from 'valibot';

import { createRatio } from '../../probability/ratio';
import { COMPARISON_LABELS, COMPARISONS, matchesComparison } from '../comparison';
import type { Experiment, WorkingStep } from '../experiment';
import { createIntegerSchema } from '../validation';
import { formatResult } from '../working';
import { DIE_FACES, getDieFace } from './die';

export const MIN_DICE_SUM = 2;
export const MAX_DICE_SUM = 12;

export const twoDiceParamsSchema = v.object({
  comparison: v.picklist(COMPARISONS),
  sum: createIntegerSchema(MIN_DICE_SUM, MAX_DICE_SUM, 'Two dice add up to between 2 and 12'),
});

export type TwoDiceParams = v.InferOutput<typeof twoDiceParamsSchema>;

export const DEFAULT_TWO_DICE_PARAMS: TwoDiceParams = { comparison: 'exactly', sum: 7 };

const SUMS = range(MIN_DICE_SUM, MAX_DICE_SUM + 1);
const PAIR_SUMS = DIE_FACES.flatMap(first => DIE_FACES.map(second => first + second));

export function createTwoDiceExperiment({ comparison, sum: target }: TwoDiceParams): Experiment {
  const { floor } = Math;
  const faceCount = DIE_FACES.length;
  const successSums = SUMS.filter(sum => matchesComparison(sum, comparison, target));
  const targetText =
    comparison === 'exactly'
      ? `${target}`
      : `${COMPARISON_LABELS[comparison].toLowerCase()} ${target}`;
  return {
    eventLabel: `A sum of ${targetText}`,
    setupDescription: 'Two fair six-sided dice',
    estimatePrompt: `How often will the sum be ${targetText}?`,
    outcomes: SUMS.map(sum => ({
      label: String(sum),
      probability: createRatio(countPairs([sum]), PAIR_SUMS.length),
      isSuccess: successSums.includes(sum),
    })),
    drawCount: 2,
    // The two zero-based face indexes add up to the sum's outcomeIndex.
    sampleOutcomeIndex: generateRandomNumber =>
      floor(generateRandomNumber() * faceCount) + floor(generateRandomNumber() * faceCount),
    describeTrial: randomNumbers => {
      const [first, second] = randomNumbers.map(getDieFace);
      return {
        labType: 'twoDice',
        faces: [first, second],
        description: `a sum of ${first + second}`,
      };
    },
    describeWorking: () => describeWorking(successSums),
  };
}

function countPairs(sums: readonly number[]): number {
  return PAIR_SUMS.filter(sum => sums.includes(sum)).length;
}

function describeWorking(successSums: readonly number[]): WorkingStep[] {
  const pairCount = countPairs(successSums);
  const result = formatResult([], createRatio(pairCount, PAIR_SUMS.length));
  const sampleSpaceStep = {
    explanation:
      'Each face of the first die can go with each face of the second. All of these pairs are equally likely.',
    formula: `${DIE_FACES.length} × ${DIE_FACES.length} = ${PAIR_SUMS.length}`,
  };
  const [firstSum] = successSums;
  if (successSums.length === 1) {
    const pairs = DIE_FACES.filter(first =>
      DIE_FACES.some(second => first + second === firstSum),
    ).map(first => `${first}+${firstSum - first}`);
    return [
      sampleSpaceStep,
      {
        explanation: `Count the pairs that make ${firstSum}: ${pairs.join(', ')}.`,
        formula: result,
      },
    ];
  }
  return [
    sampleSpaceStep,
    {
      explanation: `Count the pairs that make each sum from ${firstSum} to ${Math.max(...successSums)}.`,
      formula: `${successSums.map(sum => countPairs([sum])).join(' + ')} = ${pairCount}`,
    },
    { explanation: 'Divide by the number of pairs.', formula: result },
  ];
}
