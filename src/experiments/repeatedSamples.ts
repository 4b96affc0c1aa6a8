import { ascending, sum } from 'd3-array';

import { USUAL_RANGE_TAIL, type CountRange } from '../probability/usualRange';
import { getChunkSize, type ChunkedJob } from './chunkedJob';
import { createExperiment } from './createExperiment';
import type { RandomNumberGenerator } from './experiment';
import type { LabSetup } from './labSetup';

export const REPEAT_COUNT = 200;

const SAMPLE_SIZES = [10, 100, 1_000];

export interface RepeatedSample {
  sampleSize: number;
  /** The success count of each repeat, in ascending order. */
  successCounts: number[];
  /** The range that remains without the lowest and the highest 2.5% of the repeats. */
  middleRange: CountRange;
}

export function createRepeatedSamplesJob(
  setup: LabSetup,
  generateRandomNumber: RandomNumberGenerator,
): ChunkedJob<RepeatedSample[]> {
  const experiment = createExperiment(setup);
  const { outcomes, sampleOutcomeIndex } = experiment;
  const repeats = SAMPLE_SIZES.flatMap(sampleSize =>
    Array.from({ length: REPEAT_COUNT }, () => ({ sampleSize, trialCount: 0, successCount: 0 })),
  );
  let repeatIndex = 0;
  return {
    totalTrialCount: REPEAT_COUNT * sum(SAMPLE_SIZES),
    chunkSize: getChunkSize(experiment),
    advance: trialCount => {
      for (let trialIndex = 0; trialIndex < trialCount; trialIndex++) {
        const repeat = repeats[repeatIndex];
        if (outcomes[sampleOutcomeIndex(generateRandomNumber)].isSuccess) {
          repeat.successCount++;
        }
        repeat.trialCount++;
        if (repeat.trialCount === repeat.sampleSize) {
          repeatIndex++;
        }
      }
    },
    getResult: () =>
      SAMPLE_SIZES.map(sampleSize => {
        const successCounts = repeats
          .filter(repeat => repeat.sampleSize === sampleSize)
          .map(repeat => repeat.successCount)
          .sort(ascending);
        return { sampleSize, successCounts, middleRange: getMiddleRange(successCounts) };
      }),
  };
}

function getMiddleRange(sortedCounts: readonly number[]): CountRange {
  const tailLength = Math.round(sortedCounts.length * USUAL_RANGE_TAIL);
  return {
    minCount: sortedCounts[tailLength],
    maxCount: sortedCounts[sortedCounts.length - 1 - tailLength],
  };
}
