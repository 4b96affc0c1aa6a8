import type Fraction from 'fraction.js';
import * as v from 'valibot';

import { getChunkSize, type ChunkedJob } from './chunkedJob';
import { createExperiment } from './createExperiment';
import { createExperimentRun, type RunServices } from './createExperimentRun';
import { sampleSizeSchema, type ExperimentRun } from './experimentRun';
import { labSetupSchema, type LabSetup } from './labSetup';
import { probabilityTextSchema } from './probabilityText';
import { createSimulation } from './simulation';

export interface LabRequest {
  setup: LabSetup;
  estimate: Fraction | null;
  sampleSize: number;
}

/** Throws a ValiError if `request` would give a run that cannot be stored. */
export function createLabJob(
  request: LabRequest,
  services: RunServices,
): ChunkedJob<ExperimentRun> {
  const { estimate } = request;
  v.assert(v.optional(probabilityTextSchema), estimate?.toFraction());
  const setup = v.parse(labSetupSchema, request.setup);
  const experiment = createExperiment(setup);
  const simulation = createSimulation(experiment, services.generateRandomNumber);
  return {
    totalTrialCount: v.parse(sampleSizeSchema, request.sampleSize),
    chunkSize: getChunkSize(experiment),
    advance: simulation.advance,
    getResult: () =>
      createExperimentRun({ setup, estimate, tally: simulation.getTally() }, services),
  };
}
