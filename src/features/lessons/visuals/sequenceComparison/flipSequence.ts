import { range } from 'd3-array';
import type { RandomNumberGenerator } from '../../../../experiments/experiment';
import { calculateLongestRunTail } from '../../../../probability/longestRun';
import { type Ratio, createRatio } from '../../../../probability/ratio';

export const FLIP_COUNT = 30;

export type CoinSide = 'heads' | 'tails';

interface SequenceAnalysis {
  /** The first of the longest runs of either side. */
  longestRun: { startIndex: number; length: number };
  switchCount: number;
}

export function generateSequence(generateRandomNumber: RandomNumberGenerator): CoinSide[] {
  return range(FLIP_COUNT).map(() => (generateRandomNumber() < 0.5 ? 'heads' : 'tails'));
}

/** `flips` must not be empty. */
export function analyzeSequence(flips: readonly CoinSide[]): SequenceAnalysis {
  const startIndexes = range(flips.length).filter(index => flips[index] !== flips[index - 1]);
  const runs = startIndexes.map((startIndex, runIndex) => ({
    startIndex,
    length: (startIndexes[runIndex + 1] ?? flips.length) - startIndex,
  }));
  return {
    longestRun: runs.reduce((longest, run) => (run.length > longest.length ? run : longest)),
    switchCount: runs.length - 1,
  };
}

/**
 * The probability that FLIP_COUNT fair flips hold a run of either side longer than `runLength`.
 * Such a run is `runLength` consecutive flips that each repeat the previous one.
 */
export function calculateLongerRunProbability(runLength: number): Ratio {
  const patternCount = 2 ** (FLIP_COUNT - 1);
  const tail = calculateLongestRunTail(0.5, FLIP_COUNT - 1, runLength);
  return createRatio(Math.round(tail * patternCount), patternCount);
}
