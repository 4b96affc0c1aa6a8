import { cross, maxIndex } from 'd3-array';
import { matchesCardTarget } from '../../src/experiments/labs/deck';
import { roundValue } from './arithmetic';
import {
  CARD,
  chooseItems,
  countHeads,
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
  listIntegers,
  repeatTrial,
} from './sampleSpace';

/** The value of the correct choice, by lesson id and step id. */
export const LESSON_CHECK_ANSWERS: Record<string, number | undefined> = {
  'how-likely/toast': 24 / (24 + 16),
  'how-likely/most-likely': Math.max(2 / 5, 0.09, 0.35, 3 / 10),

  'outcomes-and-events/ball-bag': getProbability(
    drawItems('RRRRBBBG', 1),
    ([ball]) => ball === 'B',
  ),
  'outcomes-and-events/spinner-forecast':
    200 * getProbability(createUniformSpace(listIntegers(8)), sector => sector > 5),

  'counting-outcomes/two-coins': getProbability(flipCoins(2), flips => countHeads(flips) === 1),
  'counting-outcomes/bike-lock': repeatTrial(createUniformSpace(listIntegers(5)), 3).length,
  'counting-outcomes/handshakes': chooseItems(6, 2).length,

  'and-or/red-or-king': getProbability(
    CARD,
    card => matchesCardTarget(card, 'red') || card.rank === 'king',
  ),
  'and-or/commute': getProbability(
    createWeightedSpace(['walk', 'cycle', 'other'], [45, 20, 35]),
    mode => mode !== 'other',
  ),

  'independent-events/traffic-lights': getProbability(
    createTreeSpace(0.6, 0.3),
    ({ a, b }) => a && b,
  ),
  'independent-events/three-guesses': getProbability(flipCoins(3, 1 / 4), flips => flips === 'HHH'),

  'at-least-one/two-shots': getProbability(flipCoins(2, 0.3), flips => flips.includes('H')),
  'at-least-one/rare-sticker': listIntegers(10).find(
    packetCount => getProbability(flipCoins(packetCount, 0.1), flips => flips.includes('H')) > 0.5,
  ),

  'dependent-events/chocolates': getProbability(drawItems(listIntegers(10), 2), draw =>
    draw.every(item => item <= 4),
  ),
  'dependent-events/one-of-each': getProbability(
    drawItems('GGGGGYYY', 2),
    ([first, second]) => first !== second,
  ),
  'dependent-events/oversleeping': getProbability(createTreeSpace(0.2, 0.7, 0.1), ({ b }) => b),

  'conditional-probability/late-cyclists': 6 / (6 + 10),
  'conditional-probability/cats-and-dogs': 10 / 40,
  'conditional-probability/factory-scanner': roundValue(
    getProbability(
      createTreeSpace(0.02, 0.9, 0.1),
      ({ a }) => a,
      ({ b }) => b,
    ),
    2,
  ),

  'distributions/missing-bar': 1 - (0.2 + 0.45),
  'distributions/four-kittens': getProbability(flipCoins(4), flips => countHeads(flips) === 2),
  'distributions/first-six': getProbability(repeatTrial(DIE, 3), faces => faces.indexOf(6) === 2),

  'expected-value/level-crossing': getMean(createWeightedSpace([10, 25], [0.8, 0.2])),
  'expected-value/two-legs': getStandardDeviation(
    createUniformSpace(cross([-3, 3], [-4, 4], (bus, train) => bus + train)),
  ),
  'expected-value/seedlings': getMean(createBinomialSpace(12, 7, 10)),

  'large-numbers/best-estimate': [0.36, 0.41, 0.38, 0.5][maxIndex([500, 100, 50, 10])],
  'large-numbers/after-the-lead': getMean(createBinomialSpace(60, 1, 2), count => 30 + count),
  'large-numbers/halve-the-error': listIntegers(5000).find(
    sampleSize => Math.sqrt(400 / sampleSize) <= 1 / 2,
  ),

  'random-variation/exact-sequences': getProbability(flipCoins(6), flips => flips === 'HTTHTH'),
};
