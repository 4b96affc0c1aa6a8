import { cross, greatest, least, maxIndex, range, sum } from 'd3-array';
import { normalizeValue, roundValue } from './arithmetic';
import {
  chooseItems,
  countHeads,
  countOutcomes,
  createBinarySpace,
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
  TWO_DICE,
} from './sampleSpace';

/** The value of the correct choice, by challenge id and question id. */
export const CHALLENGE_ANSWERS: Record<string, number | undefined> = {
  'how-likely/off-the-scale': [0, 0.004, 0.999, 7 / 6].find(value => value < 0 || value > 1),
  'how-likely/late-trains': 12 / 80,
  'how-likely/spinner-record': 18 / sum([27, 18, 15]),
  'how-likely/best-forecaster': least([25, 35, 41, 50], dayCount => Math.abs(dayCount / 50 - 0.8)),
  'how-likely/pooled-results': getMean(createWeightedSpace([0.8, 0.55], [20, 80])),

  'outcomes-and-events/banana': getProbability(
    drawItems('BANANA', 1),
    ([letter]) => letter === 'A',
  ),
  'outcomes-and-events/prime-number': getProbability(
    createUniformSpace(listIntegers(20)),
    value => listIntegers(value).filter(divisor => value % divisor === 0).length === 2,
  ),
  'outcomes-and-events/sector-angle': getMean(createBinomialSpace(240, 45, 360)),
  'outcomes-and-events/bag-size': listIntegers(100).find(
    whiteCount => 12 / (12 + whiteCount) === 0.3,
  ),
  'outcomes-and-events/add-greens': listIntegers(100).find(
    addedCount => (3 + addedCount) / (12 + addedCount) === 2 / 3,
  ),

  'counting-outcomes/set-menu': cross(cross(range(3), range(5)), range(2)).length,
  'counting-outcomes/differ-by-one': getProbability(
    TWO_DICE,
    ([first, second]) => Math.abs(first - second) === 1,
  ),
  'counting-outcomes/medals': drawItems(listIntegers(7), 3).length,
  'counting-outcomes/odd-numbers': countOutcomes(
    drawItems('12345', 3),
    digits => Number(digits.join('')) % 2 === 1,
  ),
  'counting-outcomes/twins': getProbability(
    chooseItems(10, 4),
    group => group.includes(1) && group.includes(2),
  ),

  'and-or/sweets': getProbability(
    createWeightedSpace(['lemon', 'lime', 'orange'], [5, 4, 11]),
    flavor => flavor !== 'orange',
  ),
  'and-or/sports-club': (14 + 9) / sum([14, 5, 9, 12]),
  'and-or/multiples': getProbability(
    createUniformSpace(listIntegers(30)),
    value => value % 3 === 0 || value % 5 === 0,
  ),
  // A covers the outcomes 1 to 55 and B covers 46 to 75, so that they share 10.
  'and-or/neither': getProbability(createUniformSpace(listIntegers(100)), value => value > 75),
  'and-or/smallest-overlap': range(101).findIndex(overlap => 70 + 55 - overlap <= 100) / 100,

  'independent-events/coin-and-die': getProbability(
    createUniformSpace(cross(['H', 'T'], listIntegers(6))),
    ([side, face]) => side === 'T' && face > 4,
  ),
  'independent-events/missing-factor': 0.24 / 0.4,
  'independent-events/exactly-one': getProbability(
    createTreeSpace(0.7, 0.6),
    ({ a, b }) => a !== b,
  ),
  'independent-events/biased-coin': getProbability(
    flipCoins(2, Math.sqrt(0.16)),
    flips => flips === 'TT',
  ),

  'at-least-one/parcel': getProbability(createBinarySpace(0.07), isLate => !isLate),
  'at-least-one/four-flips': getProbability(flipCoins(4), flips => flips.includes('T')),
  'at-least-one/smoke-alarms': getProbability(createTreeSpace(0.9, 0.8), ({ a, b }) => a || b),
  'at-least-one/cracked-eggs': roundValue(
    getProbability(flipCoins(12, 0.05), flips => flips.includes('H')),
    2,
  ),
  'at-least-one/same-weekday': getProbability(
    repeatTrial(createUniformSpace(listIntegers(7)), 3),
    days => new Set(days).size < 3,
  ),

  'dependent-events/pens': getProbability(
    drawItems('BBBBBBBRRR', 2),
    pens => pens[1] === 'R',
    pens => pens[0] === 'R',
  ),
  'dependent-events/music-exam': getProbability(
    createTreeSpace(0.8, 0.9, 0.5),
    ({ a, b }) => a !== b,
  ),
  'dependent-events/batteries': getProbability(drawItems('FFGGGG', 2), batteries =>
    batteries.includes('F'),
  ),
  'dependent-events/unseen-first': getProbability(
    drawItems('RRRRBBBBB', 2),
    balls => balls[1] === 'R',
  ),
  'dependent-events/unknown-total': range(5, 30).find(beadCount => {
    const draws = drawItems(listIntegers(beadCount), 2);
    return countOutcomes(draws, beads => beads.every(bead => bead <= 5)) / draws.length === 2 / 21;
  }),

  'conditional-probability/hidden-die': getProbability(
    DIE,
    face => face % 2 === 1,
    face => face > 3,
  ),
  'conditional-probability/cinema': 27 / (27 + 18),
  'conditional-probability/art-and-music': 10 / (50 - (12 + 8)),
  'conditional-probability/sum-of-eight': getProbability(
    TWO_DICE,
    faces => faces.includes(6),
    faces => sum(faces) === 8,
  ),
  'conditional-probability/two-ovens': getProbability(
    createTreeSpace(0.2, 0.15, 0.05),
    ({ a }) => a,
    ({ b }) => b,
  ),

  'distributions/find-k': range(101).findIndex(k => 10 + k + 2 * k + 30 === 100) / 100,
  'distributions/first-fish': getProbability(flipCoins(4, 0.2), flips => flips.indexOf('H') === 3),
  'distributions/tulips': roundValue(
    getProbability(flipCoins(6, 0.3), flips => countHeads(flips) === 2),
    3,
  ),
  'distributions/true-or-false': getProbability(flipCoins(6), flips => countHeads(flips) >= 5),

  'expected-value/four-sectors': getMean(createUniformSpace([1, 1, 2, 8])),
  'expected-value/nest': getMean(createWeightedSpace([0, 1, 2, 3], [0.1, 0.2, 0.4, 0.3])),
  'expected-value/negative-marking': getMean(createUniformSpace([3, -1, -1, -1, -1])),
  // Page counts of 6 and 14 have a standard deviation of 4.
  'expected-value/printing': getStandardDeviation(
    createUniformSpace([6, 14].map(pageCount => 10 + 3 * pageCount)),
  ),
  'expected-value/no-shows': getStandardDeviation(createBinomialSpace(400, 1, 10)),

  'large-numbers/biased-spinner': 2000 * [0.45, 0.37, 0.32][maxIndex([20, 100, 500])],
  'large-numbers/underdog': greatest([3, 11, 51], pointCount =>
    getProbability(createBinomialSpace(pointCount, 2, 5), count => count > pointCount / 2),
  ),
  'large-numbers/slow-start': getMean(createBinomialSpace(270, 1, 6), count => count / 300),
  'large-numbers/sample-needed': [25, 100, 2500, 10_000].find(
    flipCount =>
      normalizeValue(getStandardDeviation(createBinomialSpace(flipCount, 1, 2)) / flipCount) ===
      0.01,
  ),

  'random-variation/three-sixes': getProbability(
    repeatTrial(DIE, 4),
    faces => faces[3] === 6,
    faces => faces.join('').startsWith('666'),
  ),
  'random-variation/whole-class': Math.round(
    30 * getProbability(createBinomialSpace(50, 1, 2), count => count === 25),
  ),
  'random-variation/all-same': getProbability(flipCoins(5), flips => new Set(flips).size === 1),
  'random-variation/unusual-count': range(181).find(count => {
    const space = createBinomialSpace(180, 1, 6);
    return count - getMean(space) > 2 * getStandardDeviation(space);
  }),
  'random-variation/streak-in-five': getProbability(flipCoins(5), flips => flips.includes('HHH')),
};
