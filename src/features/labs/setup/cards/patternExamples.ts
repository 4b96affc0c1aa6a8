import type { CardPattern } from '../../../../experiments/labs/cardPatterns';
import {
  CARD_SUITS,
  type Card,
  type CardRank,
  type CardSuit,
} from '../../../../experiments/labs/deck';

/** Without `suit`, the suits take turns. */
function createCards(ranks: readonly CardRank[], suit?: CardSuit): Card[] {
  return ranks.map((rank, index) => ({
    rank,
    suit: suit ?? CARD_SUITS[index % CARD_SUITS.length],
  }));
}

export const PATTERN_EXAMPLES: Record<CardPattern, { cards: Card[]; definition: string }> = {
  onePair: {
    cards: createCards(['eight', 'eight', 'king', 'four', 'two']),
    definition: 'Two of one rank, and three other ranks',
  },
  twoPairs: {
    cards: createCards(['jack', 'jack', 'five', 'five', 'nine']),
    definition: 'Two of one rank, two of another, one of a third',
  },
  triple: {
    cards: createCards(['seven', 'seven', 'seven', 'queen', 'three']),
    definition: 'Three of one rank, and two other ranks',
  },
  sequence: {
    cards: createCards(['five', 'six', 'seven', 'eight', 'nine']),
    definition: 'Five ranks in a row, in mixed suits. An ace can be low or high',
  },
  sameSuit: {
    cards: createCards(['two', 'five', 'nine', 'jack', 'king'], 'club'),
    definition: 'Five of one suit, not in a row',
  },
  tripleAndPair: {
    cards: createCards(['queen', 'queen', 'queen', 'four', 'four']),
    definition: 'Three of one rank, and two of another',
  },
  quadruple: {
    cards: createCards(['ace', 'ace', 'ace', 'ace', 'six']),
    definition: 'All four cards of one rank',
  },
  sameSuitSequence: {
    cards: createCards(['four', 'five', 'six', 'seven', 'eight'], 'heart'),
    definition: 'Five ranks in a row, in one suit. An ace can be low or high',
  },
  none: {
    cards: createCards(['two', 'six', 'nine', 'jack', 'king']),
    definition: 'None of the other patterns',
  },
};
