import Fraction from 'fraction.js';

import { createExperiment } from './createExperiment';
import { calculateTheoreticalProbability, type Experiment } from './experiment';
import type { ExperimentRun } from './experimentRun';

export interface RunAnalysis {
  experiment: Experiment;
  estimate: Fraction | null;
  theoretical: Fraction;
  observed: Fraction;
  /** |estimate − theoretical| */
  estimateError: Fraction | null;
  /** |observed − theoretical| */
  observedError: Fraction;
}

/** Recomputes a stored run's values exactly. It reads none of the run's floats. */
export function analyzeRun(run: ExperimentRun): RunAnalysis {
  const experiment = createExperiment(run.config);
  const theoretical = calculateTheoreticalProbability(experiment);
  const estimate = run.estimateFraction === null ? null : new Fraction(run.estimateFraction);
  const observed = new Fraction(run.successes, run.sampleSize);
  return {
    experiment,
    estimate,
    theoretical,
    observed,
    estimateError: estimate && estimate.sub(theoretical).abs(),
    observedError: observed.sub(theoretical).abs(),
  };
}
