import { MAX_SAMPLE_SIZE } from '../format/parseNumber';
import { getChunkSize } from './chunkedJob';
import type { Experiment, RandomNumberGenerator } from './experiment';
import { scheduleJob } from './scheduleJob';
import { type CountedTrial, type Tally, createSimulation } from './simulation';

export interface StepperState {
  tally: Tally;
  latestTrial: CountedTrial | null;
  /** The number of times that a latest trial has been reported. */
  stepCount: number;
}

interface StepperObserver {
  onStep(state: StepperState): void;
  onError(error: unknown): void;
}

interface TrialStepper {
  initialState: StepperState;
  /** Adds to any trials that are still pending, up to MAX_SAMPLE_SIZE in total. */
  addTrials(trialCount: number): void;
  cancelPendingTrials(): void;
}

/** A simulation that grows on request, in chunks, and reports the last trial of each step. */
export function createTrialStepper(
  experiment: Experiment,
  generateRandomNumber: RandomNumberGenerator,
  { onStep, onError }: StepperObserver,
): TrialStepper {
  const simulation = createSimulation(experiment, generateRandomNumber);
  let requestedSampleSize = 0;
  let stepCount = 0;
  let cancelJob: (() => void) | undefined;

  function addTrials(trialCount: number): void {
    if (requestedSampleSize === MAX_SAMPLE_SIZE) {
      return;
    }
    requestedSampleSize = Math.min(requestedSampleSize + trialCount, MAX_SAMPLE_SIZE);
    const pendingTrialCount = requestedSampleSize - simulation.getTally().sampleSize;
    cancelJob?.();
    cancelJob = scheduleJob(
      {
        totalTrialCount: pendingTrialCount - 1,
        chunkSize: getChunkSize(experiment),
        advance: simulation.advance,
        getResult: () => simulation.advanceAndDescribe(1),
      },
      {
        onProgress: () => {},
        onComplete: latestTrial => {
          stepCount += 1;
          onStep({ tally: simulation.getTally(), latestTrial, stepCount });
        },
        onError,
      },
    );
  }

  function cancelPendingTrials(): void {
    cancelJob?.();
    requestedSampleSize = simulation.getTally().sampleSize;
  }

  const initialState = { tally: simulation.getTally(), latestTrial: null, stepCount };
  return { initialState, addTrials, cancelPendingTrials };
}
