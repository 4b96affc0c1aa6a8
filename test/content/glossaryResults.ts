import { mode, range } from 'd3-array';
import { DECK, matchesCardTarget } from '../../src/experiments/labs/deck';
import { roundValue } from './arithmetic';
import {
  CARD,
  chooseItems,
  countHeads,
  countOutcomes,
  createBinomialSpace,
  createTreeSpace,
  createUniformSpace,
  DIE,
  drawItems,
  flipCoins,
  getMean,
  getProbability,
  getStandardDeviation,
  isHeart,
  TWO_DICE,
} from './sampleSpace';

/** The value on which each term's example ends, by term id. */
export const GLOSSARY_RESULTS: Record<string, number> = {
  'addition-rule': getProbability(CARD, card => card.suit === 'spade' || card.rank === 'ace'),
  'base-rate': getProbability(
    createTreeSpace(0.1, 0.9, 0.2),
    ({ a }) => a,
    ({ b }) => b,
  ),
  'binomial-distribution': getProbability(flipCoins(5), flips => countHeads(flips) === 2),
  combination: chooseItems(5, 2).length,
  complement: getProbability(CARD, card => !isHeart(card)),
  'compound-event': getProbability(createTreeSpace(1 / 2, 1 / 6), ({ a, b }) => a && b),
  'conditional-probability': getProbability(
    DIE,
    face => face === 6,
    face => face % 2 === 0,
  ),
  'dependent-events': getProbability(
    drawItems(DECK, 2),
    cards => cards[1].rank === 'ace',
    cards => cards[0].rank === 'ace',
  ),
  'equally-likely-outcomes': getProbability(CARD, card => card.rank === 'queen'),
  event: getProbability(DIE, face => face % 2 === 1),
  'expected-frequency': getMean(createBinomialSpace(300, 1, 6)),
  'expected-value': getMean(DIE),
  'independent-events': getProbability(
    flipCoins(2),
    flips => flips[1] === 'H',
    flips => flips[0] === 'H',
  ),
  intersection: getProbability(DIE, face => face % 2 === 0 && face > 3),
  'law-of-large-numbers': roundValue(
    getProbability(createBinomialSpace(100, 1, 2), count => count >= 40 && count <= 60),
    2,
  ),
  'multiplication-rule': getProbability(TWO_DICE, faces => faces.every(face => face === 6)),
  'mutually-exclusive-events': getProbability(
    CARD,
    card => card.rank === 'king' || card.rank === 'queen',
  ),
  probability: getProbability(flipCoins(1), flips => flips === 'H'),
  'probability-distribution': getProbability(flipCoins(2), flips => countHeads(flips) === 2),
  'random-variable': mode(flipCoins(2), ({ outcome }) => countHeads(outcome)),
  'random-variation': roundValue(
    getProbability(createBinomialSpace(100, 1, 2), count => count === 50),
    2,
  ),
  'relative-frequency': 31 / 50,
  replacement: getProbability(drawItems('RRRBB', 2), balls => !balls.includes('B')),
  'sample-size': 30 * 20,
  'sample-space': flipCoins(2).length,
  simulation: getProbability(createUniformSpace(range(10)), digit => digit <= 6),
  'standard-deviation': getStandardDeviation(createUniformSpace([17, 23])),
  streak: Math.max(...'HTTTTHHT'.split('H').map(run => run.length)),
  'theoretical-probability': getProbability(DIE, face => face === 4),
  'tree-diagram': getProbability(flipCoins(2), flips => countHeads(flips) === 1),
  'two-way-table': 3 / (3 + 17),
  union: getProbability(DIE, face => face % 2 === 0 || face > 4),
  'venn-diagram': countOutcomes(
    CARD,
    card => matchesCardTarget(card, 'red') && card.rank === 'king',
  ),
};
