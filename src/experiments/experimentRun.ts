import * as v from 'valibot';

import { MAX_SAMPLE_SIZE, MIN_SAMPLE_SIZE } from '../format/parseNumber';
import { countCheckpoints } from './checkpoints';
import { countOutcomes } from './countOutcomes';
import { labSetupSchema, type LabSetup } from './labSetup';
import { probabilityTextSchema } from './probabilityText';
import { containsLongestRun } from './streakPages';
import { streakSchema } from './streakSchema';
import { createIntegerArraySchema, createIntegerSchema, proportionSchema } from './validation';

export const sampleSizeSchema = createIntegerSchema(MIN_SAMPLE_SIZE, MAX_SAMPLE_SIZE);

const countSchema = createIntegerSchema(0, MAX_SAMPLE_SIZE);
const countsSchema = createIntegerArraySchema(0, MAX_SAMPLE_SIZE);

const configFieldsSchema = v.object({
  labType: v.string(),
  eventLabel: v.string(),
  theoreticalP: proportionSchema,
});

type LabConfig = LabSetup & v.InferOutput<typeof configFieldsSchema>;

// Selects the lab's option itself: v.variant and v.intersect took 40% of validating a run on Hermes.
function isLabConfig(config: unknown): boolean {
  return (
    v.is(configFieldsSchema, config) &&
    labSetupSchema.options.some(
      option => option.entries.labType.literal === config.labType && v.is(option, config),
    )
  );
}

/**
 * The stored form of a finished run. Its floats position chart points. Displayed digits come from
 * the exact fields: config.params, estimateFraction, successes and sampleSize.
 */
export const experimentRunSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.uuid()),
    config: v.custom<LabConfig>(isLabConfig, 'config is not a valid LabConfig'),
    estimate: v.nullable(proportionSchema),
    estimateFraction: v.nullable(probabilityTextSchema),
    sampleSize: sampleSizeSchema,
    successes: countSchema,
    observedP: proportionSchema,
    /** |estimate − theoreticalP| */
    absError: v.nullable(proportionSchema),
    /** Trial counts by outcomeIndex. */
    counts: countsSchema,
    /** Success counts. getCheckpoints pairs them with their trial counts. */
    checkpoints: countsSchema,
    longestRun: v.optional(countSchema),
    streak: v.optional(streakSchema),
    createdAt: v.pipe(
      v.string(),
      v.isoTimestamp(),
      v.check(text => !Number.isNaN(Date.parse(text)), 'Date cannot parse createdAt'),
    ),
  }),
  v.check(
    ({ counts, sampleSize }) => counts.reduce((total, count) => total + count, 0) === sampleSize,
    'counts must sum to sampleSize',
  ),
  v.check(
    ({ counts, config }) => counts.length === countOutcomes(config),
    'counts must have one element for each outcome',
  ),
  v.check(
    ({ checkpoints, sampleSize, successes }) =>
      checkpoints.length === countCheckpoints(sampleSize) &&
      checkpoints[checkpoints.length - 1] === successes &&
      successes <= sampleSize,
    'checkpoints must match sampleSize and end at successes',
  ),
  v.check(
    ({ streak, longestRun }) =>
      streak === undefined || (longestRun !== undefined && containsLongestRun(streak, longestRun)),
    'streak.spins must contain longestRun',
  ),
);

export type ExperimentRun = v.InferOutput<typeof experimentRunSchema>;
