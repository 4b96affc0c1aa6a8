import type Fraction from 'fraction.js';
import * as v from 'valibot';
import { createExperiment } from '../../../experiments/createExperiment';
import { type Experiment, calculateTheoreticalProbability } from '../../../experiments/experiment';
import { type LabSetup, labSetupSchema } from '../../../experiments/labSetup';

/** Messages by dot path within `params`, such as "balls.0.count". */
type FieldErrors = Partial<Record<string, string>>;

export interface SetupValidation {
  /** null while any field has an error. */
  lab: { setup: LabSetup; experiment: Experiment; theoretical: Fraction } | null;
  errors: FieldErrors;
}

/**
 * A field whose text does not parse must hold a value that labSetupSchema rejects, such as NaN.
 * Its entry in `parseErrors` then replaces the schema's message.
 */
export function validateSetup(candidate: LabSetup, parseErrors: FieldErrors = {}): SetupValidation {
  const result = v.safeParse(labSetupSchema, candidate);
  if (result.success) {
    const experiment = createExperiment(result.output);
    const theoretical = calculateTheoreticalProbability(experiment);
    return { lab: { setup: result.output, experiment, theoretical }, errors: {} };
  }
  const errors: FieldErrors = {};
  for (const issue of result.issues) {
    const path = (v.getDotPath(issue) ?? '').replace(/^params\./, '');
    errors[path] ??= parseErrors[path] ?? issue.message;
  }
  return { lab: null, errors };
}
