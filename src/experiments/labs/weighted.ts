import * as v from 'valibot';

import { createIntegerSchema } from '../validation';

export const MIN_WEIGHTED_OUTCOME_COUNT = 2;
export const MAX_WEIGHTED_OUTCOME_COUNT = 10;
export const MAX_OUTCOME_LABEL_LENGTH = 20;

const MAX_WEIGHT = 1_000_000;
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

export const weightedParamsSchema = v.pipe(
  v.object({
    outcomes: v.pipe(
      v.array(weightedOutcomeSchema),
      v.minLength(MIN_WEIGHTED_OUTCOME_COUNT, 'Add at least two outcomes'),
      v.maxLength(MAX_WEIGHTED_OUTCOME_COUNT, 'Use up to ten outcomes'),
      v.checkItems(
        ({ label }, index, outcomes) =>
          outcomes.findIndex(other => normalizeLabel(other.label) === normalizeLabel(label)) ===
          index,
        'Another outcome has this name',
      ),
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

// Upper case, because it also folds "ß" with "ss" and both forms of sigma.
function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toUpperCase().replace(/\s/g, '');
}
