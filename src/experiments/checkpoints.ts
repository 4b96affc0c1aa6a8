import { bisectLeft } from 'd3-array';

// Part of the storage format: a stored run holds only the success count at each of these trial
// counts. The steps are round numbers, about evenly spaced on a logarithmic axis.
const DECADE_STEPS = [
  10, 11, 12, 13, 14, 16, 18, 20, 22, 25, 28, 30, 33, 36, 40, 45, 50, 55, 60, 65, 70, 75, 80, 90,
];

export const CHECKPOINT_TRIAL_COUNTS: readonly number[] = [
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9],
  ...[1, 10, 100, 1000].flatMap(scale => DECADE_STEPS.map(step => step * scale)),
];

export interface Checkpoint {
  trialCount: number;
  successCount: number;
}

/** A run has one checkpoint at each scheduled trial count below sampleSize, and one at sampleSize. */
export function countCheckpoints(sampleSize: number): number {
  return bisectLeft(CHECKPOINT_TRIAL_COUNTS, sampleSize) + 1;
}

/** Pairs each stored success count with its trial count. */
export function getCheckpoints(run: {
  sampleSize: number;
  checkpoints: readonly number[];
}): Checkpoint[] {
  const lastIndex = run.checkpoints.length - 1;
  return run.checkpoints.map((successCount, index) => ({
    trialCount: index === lastIndex ? run.sampleSize : CHECKPOINT_TRIAL_COUNTS[index],
    successCount,
  }));
}
