import {
  approximateLongestRun,
  calculateLongestRunDistribution,
  calculateLongestRunTail,
  type LongestRunDistribution,
} from '../probability/longestRun';
import { getEventPockets, type RouletteParams } from './labs/roulette';
import { POCKET_COUNT } from './labs/rouletteWheel';

/** An observed longest run beside its theory. L is the longest run of any such sequence. */
export interface StreakAnalysis {
  longestRun: number;
  distribution: LongestRunDistribution;
  /** Null where the logarithmic approximation does not apply. */
  approximation: number | null;
  /** P(L ≥ longestRun) */
  atLeastProbability: number;
  /** P(L ≤ longestRun) */
  atMostProbability: number;
}

interface ObservedStreak {
  config: { params: RouletteParams };
  sampleSize: number;
  longestRun: number;
}

export function analyzeStreak({ config, sampleSize, longestRun }: ObservedStreak): StreakAnalysis {
  const probability = getEventPockets(config.params).length / POCKET_COUNT;
  return {
    longestRun,
    distribution: calculateLongestRunDistribution(probability, sampleSize),
    approximation: approximateLongestRun(probability, sampleSize),
    atLeastProbability: calculateLongestRunTail(probability, sampleSize, longestRun),
    atMostProbability: 1 - calculateLongestRunTail(probability, sampleSize, longestRun + 1),
  };
}
