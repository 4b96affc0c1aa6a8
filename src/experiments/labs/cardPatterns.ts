import { range, sum } from 'd3-array';

import type { Sampler } from '../experiment';
import { CARD_RANKS, DECK, type Card, type CardRank } from './deck';

export const PATTERN_DRAW_COUNT = 5;

/** Mutually exclusive. Stored counts are indexed in this order. */
export const CARD_PATTERNS = [
  'onePair',
  'twoPairs',
  'triple',
  'sequence',
  'sameSuit',
  'tripleAndPair',
  'quadruple',
  'sameSuitSequence',
  'none',
] as const;

export type CardPattern = (typeof CARD_PATTERNS)[number];

export const CARD_PATTERN_LABELS: Record<CardPattern, string> = {
  onePair: 'One pair',
  twoPairs: 'Two pairs',
  triple: 'Three of a kind',
  sequence: 'Five in sequence',
  sameSuit: 'One suit',
  tripleAndPair: 'Three and a pair',
  quadruple: 'Four of a kind',
  sameSuitSequence: 'A sequence in one suit',
  none: 'No pattern',
};

export interface KeyedCard extends Card {
  /** A power of two, so that the sum over distinct ranks identifies the set of ranks. */
  rankKey: number;
}

export const KEYED_DECK: readonly KeyedCard[] = DECK.map(card => ({
  ...card,
  rankKey: getRankKey(card.rank),
}));

// An ace ranks low or high, without wraparound.
const SEQUENCE_ORDER = [...CARD_RANKS, 'ace'] as const;
const SEQUENCE_KEY_SUMS = new Set(
  range(SEQUENCE_ORDER.length - PATTERN_DRAW_COUNT + 1).map(startIndex =>
    sum(SEQUENCE_ORDER.slice(startIndex, startIndex + PATTERN_DRAW_COUNT), getRankKey),
  ),
);

// Three cards of one rank form 3 pairs, and four form 6.
const PATTERNS_BY_PAIR_COUNT: Record<number, CardPattern> = {
  1: 'onePair',
  2: 'twoPairs',
  3: 'triple',
  4: 'tripleAndPair',
  6: 'quadruple',
};

const OUTCOME_INDEXES = Object.fromEntries(CARD_PATTERNS.map((pattern, index) => [pattern, index]));

/** Each trial is a partial Fisher–Yates shuffle, which leaves its cards at the start of `deck`. */
export function createPatternSampler(deck: KeyedCard[]): Sampler {
  const { floor } = Math;
  const cardCount = deck.length;
  return generateRandomNumber => {
    for (let drawIndex = 0; drawIndex < PATTERN_DRAW_COUNT; drawIndex++) {
      const index = drawIndex + floor(generateRandomNumber() * (cardCount - drawIndex));
      const card = deck[index];
      deck[index] = deck[drawIndex];
      deck[drawIndex] = card;
    }
    return OUTCOME_INDEXES[classifyCards(deck)];
  };
}

function getRankKey(rank: CardRank): number {
  return 2 ** CARD_RANKS.indexOf(rank);
}

/** Classifies the first five of `cards`. */
export function classifyCards(cards: readonly KeyedCard[]): CardPattern {
  const firstCard = cards[0];
  let keySum = firstCard.rankKey;
  let isSameSuit = true;
  let pairCount = 0;
  for (let index = 1; index < PATTERN_DRAW_COUNT; index++) {
    const { rankKey, suit } = cards[index];
    keySum += rankKey;
    isSameSuit &&= suit === firstCard.suit;
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
      if (rankKey === cards[earlierIndex].rankKey) {
        pairCount++;
      }
    }
  }
  return pairCount > 0
    ? PATTERNS_BY_PAIR_COUNT[pairCount]
    : classifyDistinctRanks(keySum, isSameSuit);
}

function classifyDistinctRanks(keySum: number, isSameSuit: boolean): CardPattern {
  if (SEQUENCE_KEY_SUMS.has(keySum)) {
    return isSameSuit ? 'sameSuitSequence' : 'sequence';
  }
  return isSameSuit ? 'sameSuit' : 'none';
}
