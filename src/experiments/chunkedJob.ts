import type { Experiment } from './experiment';

const MAX_DRAWS_PER_CHUNK = 5_000;

/** A simulation that the run machine advances chunk by chunk. */
export interface ChunkedJob<Result> {
  totalTrialCount: number;
  /** The greatest trialCount that one call of `advance` receives. */
  chunkSize: number;
  advance(trialCount: number): void;
  /** Called once, after totalTrialCount trials. */
  getResult(): Result;
}

export function getChunkSize({ drawCount }: Experiment): number {
  return Math.floor(MAX_DRAWS_PER_CHUNK / drawCount);
}
