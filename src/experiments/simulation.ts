import { CHECKPOINT_TRIAL_COUNTS } from './checkpoints';
import {
  replayRandomNumbers,
  type Experiment,
  type RandomNumberGenerator,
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
  const counts = outcomes.map(() => 0);
  /** The success count at each checkpoint below sampleSize. */
  const passedCheckpoints: number[] = [];
  let sampleSize = 0;

  function countSuccesses(): number {
    return successIndexes.reduce((total, index) => total + counts[index], 0);
  }

  function advanceWith(generator: RandomNumberGenerator, trialCount: number): void {
    const finalSampleSize = sampleSize + trialCount;
    while (sampleSize < finalSampleSize) {
      if (sampleSize === CHECKPOINT_TRIAL_COUNTS[passedCheckpoints.length]) {
        passedCheckpoints.push(countSuccesses());
      }
      const nextCheckpoint = CHECKPOINT_TRIAL_COUNTS[passedCheckpoints.length] ?? Infinity;
      const batchSize = Math.min(nextCheckpoint, finalSampleSize) - sampleSize;
      tallyTrials(counts, batchSize, sampleOutcomeIndex, generator);
      sampleSize += batchSize;
    }
  }

  return {
    advance: trialCount => advanceWith(generateRandomNumber, trialCount),
    advanceAndDescribe: trialCount => {
      advanceWith(generateRandomNumber, trialCount - 1);
      // The same random numbers are counted and described, so the trial shown is the trial counted.
      const randomNumbers = Array.from({ length: experiment.drawCount }, () =>
        generateRandomNumber(),
      );
      advanceWith(replayRandomNumbers(randomNumbers), 1);
      const outcomeIndex = sampleOutcomeIndex(replayRandomNumbers(randomNumbers));
      const { isSuccess } = outcomes[outcomeIndex];
      return { trial: experiment.describeTrial(randomNumbers), outcomeIndex, isSuccess };
    },
    getTally: () => {
      const successes = countSuccesses();
      return {
        sampleSize,
        successes,
        counts: [...counts],
        checkpoints: [...passedCheckpoints, successes],
      };
    },
  };
}

// The hot loop reads only parameters: Hermes keeps them in registers, unlike closure variables.
function tallyTrials(
  counts: number[],
  trialCount: number,
  sampleOutcomeIndex: Experiment['sampleOutcomeIndex'],
  generateRandomNumber: RandomNumberGenerator,
): void {
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex++) {
    counts[sampleOutcomeIndex(generateRandomNumber)] += 1;
  }
}
