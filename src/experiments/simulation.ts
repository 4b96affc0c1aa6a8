import { CHECKPOINT_TRIAL_COUNTS } from './checkpoints';
import {
  type Experiment,
  type RandomNumberGenerator,
  type Sampler,
  type Trial,
} from './experiment';
import type { ExperimentRun } from './experimentRun';

export type Tally = Pick<ExperimentRun, 'sampleSize' | 'successes' | 'counts' | 'checkpoints'>;

export interface CountedTrial {
  trial: Trial;
  outcomeIndex: number;
  isSuccess: boolean;
}

export interface Simulation {
  advance(trialCount: number): void;
  /** Advances by at least one trial, and returns the last. */
  advanceAndDescribe(trialCount: number): CountedTrial;
  /** A copy of the totals so far, with the checkpoints of a run that ends here. */
  getTally(): Tally;
}

export function createSimulation(
  experiment: Experiment,
  generateRandomNumber: RandomNumberGenerator,
): Simulation {
  const { outcomes, sampleOutcomeIndex } = experiment;
  const successIndexes = outcomes.flatMap(({ isSuccess }, index) => (isSuccess ? [index] : []));
  const counts = new Int32Array(outcomes.length);
  /** The success count at each checkpoint below sampleSize. */
  const passedCheckpoints: number[] = [];
  let sampleSize = 0;

  function countSuccesses(): number {
    return successIndexes.reduce((total, index) => total + counts[index], 0);
  }

  function advanceWith(sampler: Sampler, trialCount: number): void {
    const finalSampleSize = sampleSize + trialCount;
    while (sampleSize < finalSampleSize) {
      if (sampleSize === CHECKPOINT_TRIAL_COUNTS[passedCheckpoints.length]) {
        passedCheckpoints.push(countSuccesses());
      }
      const nextCheckpoint = CHECKPOINT_TRIAL_COUNTS[passedCheckpoints.length] ?? Infinity;
      const batchSize = Math.min(nextCheckpoint, finalSampleSize) - sampleSize;
      tallyTrials(counts, batchSize, sampler, generateRandomNumber);
      sampleSize += batchSize;
    }
  }

  return {
    advance: trialCount => advanceWith(sampleOutcomeIndex, trialCount),
    advanceAndDescribe: trialCount => {
      advanceWith(sampleOutcomeIndex, trialCount - 1);
      // The same random numbers are counted and described, so the trial shown is the trial counted.
      const randomNumbers = Array.from({ length: experiment.drawCount }, () =>
        generateRandomNumber(),
      );
      let drawIndex = 0;
      const outcomeIndex = sampleOutcomeIndex(() => randomNumbers[drawIndex++]);
      advanceWith(() => outcomeIndex, 1);
      const { isSuccess } = outcomes[outcomeIndex];
      return { trial: experiment.describeTrial(randomNumbers), outcomeIndex, isSuccess };
    },
    getTally: () => {
      const successes = countSuccesses();
      return {
        sampleSize,
        successes,
        counts: Array.from(counts),
        checkpoints: [...passedCheckpoints, successes],
      };
    },
  };
}

// The hot loop reads only parameters: Hermes keeps them in registers, unlike closure variables.
function tallyTrials(
  counts: Int32Array,
  trialCount: number,
  sampleOutcomeIndex: Sampler,
  generateRandomNumber: RandomNumberGenerator,
): void {
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex++) {
    counts[sampleOutcomeIndex(generateRandomNumber)] += 1;
  }
}
