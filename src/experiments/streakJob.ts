import * as v from 'valibot';

import { getChunkSize, type ChunkedJob } from './chunkedJob';
import { createExperimentRun, type RunServices } from './createExperimentRun';
import type { RandomNumberGenerator } from './experiment';
import { sampleSizeSchema } from './experimentRun';
import {
  createRouletteExperiment,
  rouletteParamsSchema,
  type RouletteParams,
} from './labs/roulette';
import { createSimulation } from './simulation';
import { getPageRange, slicePages } from './streakPages';
import type { StreakRun } from './streakRun';
import type { SpinSequence } from './streakSchema';
import { createStreakTracker } from './streakTracker';

export interface StreakRequest {
  params: RouletteParams;
  sampleSize: number;
}

export interface StreakResult {
  run: StreakRun;
  /** The whole sequence. The run stores only the pages that hold its longest run. */
  allSpins: SpinSequence;
}

/** Throws a ValiError if `request` would give a run that cannot be stored. */
export function createStreakJob(
  request: StreakRequest,
  services: RunServices,
): ChunkedJob<StreakResult> {
  const setup = {
    labType: 'roulette',
    params: v.parse(rouletteParamsSchema, request.params),
  } as const;
  const experiment = createRouletteExperiment(setup.params);
  const tracker = createStreakTracker(experiment.outcomes.map(outcome => outcome.isSuccess));
  let chunkPockets: number[] = [];

  function sampleAndRecordPocket(generateRandomNumber: RandomNumberGenerator): number {
    const pocket = experiment.sampleOutcomeIndex(generateRandomNumber);
    chunkPockets.push(pocket);
    return pocket;
  }

  const simulation = createSimulation(
    { ...experiment, sampleOutcomeIndex: sampleAndRecordPocket },
    services.generateRandomNumber,
  );

  function advance(trialCount: number): void {
    chunkPockets = [];
    simulation.advance(trialCount);
    tracker.recordSpins(chunkPockets);
  }

  function getResult(): StreakResult {
    const run = createExperimentRun(
      { setup, estimate: null, tally: simulation.getTally() },
      services,
    );
    const {
      longestRun,
      longestRunStartIndex,
      spins: allSpins,
      nextSpinCounts,
    } = tracker.getTally();
    const spins = slicePages(allSpins, getPageRange(longestRunStartIndex, longestRun));
    return {
      run: {
        ...run,
        config: { ...run.config, ...setup },
        longestRun,
        streak: { longestRunStartIndex, spins, nextSpinCounts },
      },
      allSpins,
    };
  }

  return {
    totalTrialCount: v.parse(sampleSizeSchema, request.sampleSize),
    // Recording a spin and tracking its run costs more than sampling it.
    chunkSize: getChunkSize(experiment) / 2,
    advance,
    getResult,
  };
}
