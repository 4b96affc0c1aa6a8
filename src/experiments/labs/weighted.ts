import { bisectRight, cumsum, range, sum } from 'd3-array';
import Fraction from 'fraction.js';
import * as v from 'valibot';

import { createRatio, sumFractions } from '../../probability/ratio';
import type { Experiment, Sampler, WorkingStep } from '../experiment';
import { createIntegerSchema } from '../validation';
import { formatResult } from '../working';

export const MIN_WEIGHTED_OUTCOME_COUNT = 2;
export const MAX_WEIGHTED_OUTCOME_COUNT = 10;
export const MAX_OUTCOME_LABEL_LENGTH = 20;

const MAX_WEIGHT = 1_000_000;
/** A weight has at most 6 decimals, so a scaled weight is an integer. */
const WEIGHT_SCALE = 1_000_000;
/** A power of two, so that scaling a position by it is exact. */
const BUCKET_COUNT = 64;
const WEIGHT_TEXT_PATTERN = /^\d{1,7}(\.\d{1,6})?$/;

const weightedOutcomeSchema = v.object({
  label: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter a name'),
    v.maxLength(MAX_OUTCOME_LABEL_LENGTH, `Use up to ${MAX_OUTCOME_LABEL_LENGTH} characters`),
  ),
  /** An exact decimal as `Fraction.toString()` writes it: "3" or "0.25". */
  weight: v.pipe(v.string(), v.check(isWeightText, 'Enter a weight above 0, up to 1,000,000')),
});

type WeightedOutcome = v.InferOutput<typeof weightedOutcomeSchema>;

export const weightedParamsSchema = v.pipe(
  v.object({
    outcomes: v.pipe(
      v.array(weightedOutcomeSchema),
      v.minLength(MIN_WEIGHTED_OUTCOME_COUNT, 'Add at least two outcomes'),
      v.maxLength(MAX_WEIGHTED_OUTCOME_COUNT, 'Use up to ten outcomes'),
      v.rawCheck(checkDistinctLabels),
    ),
    targetIndex: createIntegerSchema(0, Infinity, 'Pick one of the outcomes'),
  }),
  v.forward(
    v.check(
      ({ outcomes, targetIndex }) => targetIndex < outcomes.length,
      'Pick one of the outcomes',
    ),
    ['targetIndex'],
  ),
);

export type WeightedParams = v.InferOutput<typeof weightedParamsSchema>;

export const DEFAULT_WEIGHTED_PARAMS: WeightedParams = {
  outcomes: [
    { label: 'Sunny', weight: '5' },
    { label: 'Cloudy', weight: '4' },
    { label: 'Rainy', weight: '3' },
  ],
  targetIndex: 0,
};

function isWeightText(text: string): boolean {
  return WEIGHT_TEXT_PATTERN.test(text) && Number(text) > 0 && Number(text) <= MAX_WEIGHT;
}

// Not v.checkItems, which would normalise every label once for each of the others.
function checkDistinctLabels({ dataset, addIssue }: v.RawCheckContext<WeightedOutcome[]>): void {
  const outcomes = dataset.typed ? dataset.value : [];
  const labels = outcomes.map(({ label }) => normalizeLabel(label));
  labels.forEach((label, index) => {
    if (label !== '' && labels.indexOf(label) < index) {
      addIssue({
        message: 'Another outcome has this name',
        path: [
          { type: 'array', origin: 'value', input: outcomes, key: index, value: outcomes[index] },
        ],
      });
    }
  });
}

// Upper case, because it also folds "ß" with "ss" and both forms of sigma.
function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toUpperCase().replace(/\s/g, '');
}

export function createWeightedExperiment(params: WeightedParams): Experiment {
  const { outcomes, targetIndex } = params;
  const scaledWeights = outcomes.map(({ weight }) =>
    new Fraction(weight).mul(WEIGHT_SCALE).valueOf(),
  );
  const scaledTotal = sum(scaledWeights);
  // In turns. The integer sums are exact, so the last sector ends at exactly 1.
  const sectorEnds = Array.from(cumsum(scaledWeights), scaledEnd => scaledEnd / scaledTotal);
  const sampleOutcomeIndex = createSectorSampler(sectorEnds);

  return {
    eventLabel: outcomes[targetIndex].label,
    setupDescription: `${outcomes.length} outcomes weighted ${outcomes.map(({ weight }) => weight).join(' : ')}`,
    estimatePrompt: `How often will the spinner stop on ${outcomes[targetIndex].label}?`,
    outcomes: outcomes.map(({ label }, index) => ({
      label,
      probability: createRatio(scaledWeights[index], scaledTotal),
      isSuccess: index === targetIndex,
    })),
    drawCount: 1,
    sampleOutcomeIndex,
    describeTrial: ([position]) => ({
      labType: 'weighted',
      position,
      description: outcomes[sampleOutcomeIndex(() => position)].label,
    }),
    describeWorking: () => describeWorking(params),
  };
}

/** The search starts at the first sector of the position's bucket, so it seldom takes a step. */
function createSectorSampler(sectorEnds: readonly number[]): Sampler {
  const { floor } = Math;
  const firstSectorIndexes = range(BUCKET_COUNT).map(bucketIndex =>
    bisectRight(sectorEnds, bucketIndex / BUCKET_COUNT),
  );
  return generateRandomNumber => {
    const position = generateRandomNumber();
    let sectorIndex = firstSectorIndexes[floor(position * BUCKET_COUNT)];
    while (position >= sectorEnds[sectorIndex]) {
      sectorIndex++;
    }
    return sectorIndex;
  };
}

function describeWorking({ outcomes, targetIndex }: WeightedParams): WorkingStep[] {
  const weights = outcomes.map(({ weight }) => new Fraction(weight));
  const total = sumFractions(weights);
  const targetWeight = weights[targetIndex];
  const divisionSign = targetWeight.d === 1n && total.d === 1n ? '/' : ' ÷ ';
  return [
    { explanation: 'Add up the weights.', formula: `${weights.join(' + ')} = ${total.toString()}` },
    {
      explanation: `Divide the weight of ${outcomes[targetIndex].label} by that total.`,
      formula: formatResult([[targetWeight, total].join(divisionSign)], targetWeight.div(total)),
    },
  ];
}
