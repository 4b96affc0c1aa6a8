import { range, sum } from 'd3-array';
import { CARD_SUITS, DECK } from '../../src/experiments/labs/deck';
import { getEventPockets } from '../../src/experiments/labs/roulette';
import { approximateLongestRun } from '../../src/probability/longestRun';
import { roundValue } from './arithmetic';
import {
  CARD,
  chooseItems,
  countHeads,
  countOutcomes,
  createBinomialSpace,
  createTreeSpace,
  createUniformSpace,
  createWeightedSpace,
  DIE,
  drawItems,
  flipCoins,
  getMean,
  getProbability,
  getStandardDeviation,
  isHeart,
  listIntegers,
  repeatTrial,
  TWO_DICE,
} from './sampleSpace';

const SPIN = createUniformSpace(
  range(37).map(pocket => getEventPockets({ event: 'red' }).includes(pocket)),
);
const RED_PROBABILITY = getProbability(SPIN, isRed => isRed);
const BIASED_SPIN = createWeightedSpace(['red', 'blue', 'green'], [45, 25, 100 - 45 - 25]);
// Each outcome lists the sets that contain the person.
const SET_MEMBERSHIP = createWeightedSpace(['A', 'AB', 'B', ''], [5, 3, 8, 4]);
const SIX_ROLLS = repeatTrial(DIE, 6);
const FOUR_SUITS = repeatTrial(createUniformSpace(CARD_SUITS), 4);
const TWO_BALLS = drawItems('RRRBB', 2);
const TWO_SOCKS = drawItems('BBBBWW', 2);
const TWO_CARDS = drawItems(DECK, 2);
const EMAIL = createTreeSpace(1 / 5, 0.95, 0.05);
const PENALTIES = flipCoins(5, 0.8);
const GOALS = createWeightedSpace([0, 1, 2, 3, 4], [4, 7, 5, 3, 1]);
const JOURNEY = createWeightedSpace([10, 20, 30], [0.18, 0.64, 0.18]);
const HEADS_IN_100 = createBinomialSpace(100, 1, 2);
const HEADS_IN_990 = createBinomialSpace(990, 1, 2);
const STANDARD_ERROR_100 = getStandardDeviation(HEADS_IN_100) / 100;
const STANDARD_ERROR_10000 = getStandardDeviation(createBinomialSpace(10_000, 1, 2)) / 10_000;
const BILINGUAL_COUNT = range(15).findIndex(
  overlap => sum([18 - overlap, overlap, 14 - overlap, 4]) === 30,
);

/** The result of each line that has `math`, by lesson id and step id. */
export const EXAMPLE_RESULTS: Record<string, number[]> = {
  'how-likely/judge-forecaster': [50 - 14, 1 - 14 / 50],
  'how-likely/simulate': [range(10), [3, 8, 0, 9, 5, 5, 7, 1, 9, 4]].map(digits =>
    getProbability(createUniformSpace(digits), digit => digit <= 6),
  ),
  'outcomes-and-events/sixes-and-threes': [
    getProbability(DIE, face => face === 6),
    getMean(createBinomialSpace(600, 1, 6)),
    600 * getProbability(DIE, face => face === 3),
  ],
  'outcomes-and-events/biased-spinner': [
    getProbability(BIASED_SPIN, color => color !== 'green'),
    getProbability(BIASED_SPIN, color => color === 'green'),
    50 * getProbability(BIASED_SPIN, color => color === 'green'),
  ],
  'counting-outcomes/sum-of-nine': [
    TWO_DICE.length,
    getProbability(TWO_DICE, faces => sum(faces) === 9),
    getProbability(TWO_DICE, faces => sum(faces) === 7),
  ],
  'counting-outcomes/quiz-team': [
    drawItems(listIntegers(8), 3).length,
    drawItems(listIntegers(3), 3).length,
    chooseItems(8, 3).length,
    roundValue(
      getProbability(chooseItems(8, 3), team => team.join('') === '123'),
      3,
    ),
  ],
  'and-or/languages': [30 - 4, 18 + 14, BILINGUAL_COUNT, BILINGUAL_COUNT / 30],
  'independent-events/two-spins': [
    RED_PROBABILITY,
    getProbability(
      repeatTrial(SPIN, 2),
      spins => spins[1],
      spins => spins[0],
    ),
    roundValue(
      getProbability(repeatTrial(SPIN, 2), spins => spins[0] && spins[1]),
      4,
    ),
  ],
  'independent-events/test-independence': [
    getProbability(createTreeSpace(0.3, 0.2), ({ a, b }) => a && b),
    0.15 / getProbability(createTreeSpace(0.3, 0.2), ({ a, b }) => a && b),
  ],
  'at-least-one/set-notation': [
    getProbability(SET_MEMBERSHIP, sets => !sets.includes('A')),
    getProbability(SET_MEMBERSHIP, sets => sets === 'A'),
    getProbability(SET_MEMBERSHIP, sets => sets === ''),
  ],
  'at-least-one/six-in-six': [
    getProbability(DIE, face => face !== 6),
    roundValue(
      getProbability(SIX_ROLLS, faces => !faces.includes(6)),
      3,
    ),
    roundValue(
      getProbability(SIX_ROLLS, faces => faces.includes(6)),
      3,
    ),
  ],
  'at-least-one/four-draws': [
    getProbability(CARD, card => !isHeart(card)),
    getProbability(FOUR_SUITS, suits => !suits.includes('heart')),
    roundValue(
      getProbability(FOUR_SUITS, suits => suits.includes('heart')),
      4,
    ),
  ],
  'dependent-events/both-red': [
    getProbability(TWO_BALLS, balls => balls[0] === 'R'),
    getProbability(
      TWO_BALLS,
      balls => balls[1] === 'R',
      balls => balls[0] === 'R',
    ),
    getProbability(TWO_BALLS, balls => !balls.includes('B')),
    getProbability(repeatTrial(createUniformSpace([...'RRRBB']), 2), balls => !balls.includes('B')),
  ],
  'dependent-events/socks': [
    getProbability(TWO_SOCKS, socks => socks.join('') === 'BB'),
    getProbability(TWO_SOCKS, socks => socks.join('') === 'WW'),
    getProbability(TWO_SOCKS, ([first, second]) => first === second),
  ],
  'conditional-probability/two-hearts': [
    getProbability(TWO_CARDS, cards => cards.every(isHeart)),
    getProbability(TWO_CARDS, cards => cards.some(isHeart)),
    getProbability(
      TWO_CARDS,
      cards => cards.every(isHeart),
      cards => cards.some(isHeart),
    ),
  ],
  'conditional-probability/spam-filter': [
    1000 * getProbability(EMAIL, ({ a, b }) => a && b),
    1000 * getProbability(EMAIL, ({ a, b }) => !a && b),
    roundValue(
      getProbability(
        EMAIL,
        ({ a }) => a,
        ({ b }) => b,
      ),
      2,
    ),
  ],
  'distributions/ten-or-more': [
    countOutcomes(TWO_DICE, faces => sum(faces) >= 10),
    getProbability(TWO_DICE, faces => sum(faces) >= 10),
  ],
  'distributions/penalties': [
    getProbability(PENALTIES, flips => flips === 'HHHTT'),
    countOutcomes(PENALTIES, flips => countHeads(flips) === 3),
    getProbability(PENALTIES, flips => countHeads(flips) === 3),
  ],
  'expected-value/rovers': [
    getMean(GOALS.slice(0, 2)),
    getMean(GOALS.slice(2, 4)),
    getMean(GOALS.slice(4)),
    getMean(GOALS),
  ],
  'expected-value/wild-bus': [
    (30 - getMean(JOURNEY)) ** 2,
    getStandardDeviation(JOURNEY) ** 2,
    getStandardDeviation(JOURNEY),
  ],
  'large-numbers/dilution': [
    getMean(HEADS_IN_990),
    getMean(HEADS_IN_990, count => count + 10),
    getMean(HEADS_IN_990, count => (count + 10) / 1000),
  ],
  'large-numbers/typical-error': [
    STANDARD_ERROR_100,
    STANDARD_ERROR_10000,
    STANDARD_ERROR_100 / STANDARD_ERROR_10000,
  ],
  'random-variation/thousand-spins': [
    Math.round(1000 * getProbability(SPIN, isRed => !isRed)),
    roundValue(Number(approximateLongestRun(RED_PROBABILITY, 1000)), 1),
  ],
  'random-variation/suspicious-coin': [
    getStandardDeviation(HEADS_IN_100),
    ...[57, 70].map(count => (count - getMean(HEADS_IN_100)) / getStandardDeviation(HEADS_IN_100)),
  ],
};
