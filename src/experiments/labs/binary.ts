import Fraction from 'fraction.js';
import * as v from 'valibot';

import { formatPercentage } from '../../format/formatNumber';
import { calculateComplement, convertToNumber } from '../../probability/ratio';
import type { Experiment } from '../experiment';
import { formatResult } from '../working';
import { probabilityTextSchema } from '../probabilityText';

export const binaryParamsSchema = v.object({ probability: probabilityTextSchema });

export type BinaryParams = v.InferOutput<typeof binaryParamsSchema>;

export const DEFAULT_BINARY_PARAMS: BinaryParams = { probability: '1/2' };

const SUCCESS_INDEX = 0;
const FAILURE_INDEX = 1;

export function createBinaryExperiment(params: BinaryParams): Experiment {
  const probability = new Fraction(params.probability);
  const threshold = convertToNumber(probability);
  return {
    eventLabel: 'Success',
    setupDescription: `Chance of success: ${formatPercentage(probability)}`,
    estimatePrompt: 'How often will a trial be a success?',
    outcomes: [
      { label: 'Success', probability, isSuccess: true },
      { label: 'Failure', probability: calculateComplement(probability), isSuccess: false },
    ],
    drawCount: 1,
    sampleOutcomeIndex: generateRandomNumber =>
      generateRandomNumber() < threshold ? SUCCESS_INDEX : FAILURE_INDEX,
    describeTrial: ([randomNumber]) => {
      const isSuccess = randomNumber < threshold;
      return { labType: 'binary', isSuccess, description: isSuccess ? 'a success' : 'a failure' };
    },
    describeWorking: () => [
      {
        explanation: 'Every trial has the same chance of success: the p that you set.',
        formula: formatResult(['p'], probability),
      },
    ],
  };
}
