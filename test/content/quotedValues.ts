import { pairs, range, sum } from 'd3-array';
import { countPermutations } from '../../src/probability/combinatorics';
import { approximateLongestRun, calculateLongestRunTail } from '../../src/probability/longestRun';
import { roundValue } from './arithmetic';
import {
  chooseItems,
  countHeads,
  countOutcomes,
  createBinomialSpace,
  createTreeSpace,
  flipCoins,
  getProbability,
  getStandardDeviation,
  TWO_DICE,
} from './sampleSpace';

const HEADS_IN_100 = createBinomialSpace(100, 1, 2);
const MATCH_COUNTS = [4, 7, 5, 3, 1];
const SUM_COUNTS = range(2, 13).map(total =>
  countOutcomes(TWO_DICE, faces => sum(faces) === total),
);

function roundToPercent(probability: number) {
  return roundValue(probability, 2);
}

function getSharedBirthdayProbability(personCount: number) {
  return 1 - Number(countPermutations(365, personCount)) / 365 ** personCount;
}

/** A run of either side in 30 flips is a run, one shorter, of repeats in the 29 transitions. */
function getEitherSideRunProbability(runLength: number) {
  return calculateLongestRunTail(1 / 2, 29, runLength - 1);
}

/** The bar heights of each `bars` figure, by step key. */
export const BAR_VALUES: Record<string, number[]> = {
  'at-least-one/birthdays': [5, 10, 23, 30, 50]
    .map(getSharedBirthdayProbability)
    .map(roundToPercent),
  'conditional-probability/base-rate': [0.01, 0.1, 0.25, 0.5]
    .map(baseRate =>
      getProbability(
        createTreeSpace(baseRate, 0.9, 0.2),
        ({ a }) => a,
        ({ b }) => b,
      ),
    )
    .map(roundToPercent),
  'distributions/random-variable': SUM_COUNTS,
  'distributions/ten-or-more': SUM_COUNTS,
  'distributions/binomial': range(9).map(count =>
    countOutcomes(flipCoins(8), flips => countHeads(flips) === count),
  ),
  'distributions/geometric': range(5).map(index =>
    getProbability(flipCoins(5), flips => flips.indexOf('H') === index),
  ),
  'expected-value/half-a-goal': MATCH_COUNTS,
  'expected-value/long-run-average': MATCH_COUNTS.map(count => count / sum(MATCH_COUNTS)),
  'large-numbers/law': [10, 20, 50, 100]
    .map(birthCount =>
      getProbability(createBinomialSpace(birthCount, 1, 2), count => count / birthCount > 0.6),
    )
    .map(roundToPercent),
  'large-numbers/square-root': [25, 100, 400, 2500].map(
    flipCount => getStandardDeviation(createBinomialSpace(flipCount, 1, 2)) / flipCount,
  ),
  'random-variation/longest-streak': [32, 64, 128, 256, 512].map(flipCount =>
    Number(approximateLongestRun(1 / 2, flipCount)),
  ),
  'random-variation/streaks': range(4, 9).map(getEitherSideRunProbability).map(roundToPercent),
  'random-variation/variation': pairs([0, 40, 47, 54, 61, 101])
    .map(([start, end]) => getProbability(HEADS_IN_100, count => count >= start && count < end))
    .map(roundToPercent),
};

/** Values that a step or glossary term states without working, by its key. */
export const QUOTED_VALUES: Record<string, number[]> = {
  'at-least-one/birthdays': [
    chooseItems(23, 2).length,
    roundToPercent(1 - getSharedBirthdayProbability(23)),
  ],
  'expected-value/long-run-average': [sum(MATCH_COUNTS, (count, goalCount) => count * goalCount)],
  'large-numbers/counts-drift': [100, 1000, 10_000].flatMap(flipCount => {
    const deviation = getStandardDeviation(createBinomialSpace(flipCount, 1, 2));
    return [Math.round(deviation), roundValue(deviation / flipCount, 3)];
  }),
  'random-variation/variation': [
    roundToPercent(getProbability(HEADS_IN_100, count => count === 50)),
  ],
  'random-variation/taste-test': [
    roundToPercent(getProbability(createBinomialSpace(20, 1, 2), count => count >= 12)),
  ],
  'at-least-one/cracked-eggs': [0, 1]
    .map(crackedCount =>
      getProbability(createBinomialSpace(12, 1, 20), count => count === crackedCount),
    )
    .map(roundToPercent),
  'large-numbers/underdog': [3, 11, 51]
    .map(pointCount =>
      getProbability(createBinomialSpace(pointCount, 2, 5), count => count > pointCount / 2),
    )
    .map(roundToPercent),
  'random-variation/whole-class': [
    roundToPercent(getProbability(createBinomialSpace(50, 1, 2), count => count === 25)),
  ],
  'glossary/law-of-large-numbers': [
    roundToPercent(getProbability(flipCoins(10), flips => Math.abs(countHeads(flips) - 5) <= 1)),
  ],
  'glossary/replacement': [getProbability(flipCoins(2, 3 / 5), flips => flips === 'HH')],
};
