import { CARD_RANKS, type Card } from './deck';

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

const RANK_INDEXES = Object.fromEntries(CARD_RANKS.map((rank, index) => [rank, index]));

// Three cards of one rank form 3 pairs, and four form 6.
const PATTERNS_BY_PAIR_COUNT: Record<number, CardPattern> = {
  1: 'onePair',
  2: 'twoPairs',
  3: 'triple',
  4: 'tripleAndPair',
  6: 'quadruple',
};

/** Classifies five distinct cards. */
export function classifyCards(cards: readonly Card[]): CardPattern {
  let pairCount = 0;
  let isSameSuit = true;
  for (let index = 1; index < cards.length; index++) {
    const { rank, suit } = cards[index];
    isSameSuit &&= suit === cards[0].suit;
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
      if (rank === cards[earlierIndex].rank) {
        pairCount++;
      }
    }
  }
  if (pairCount > 0) {
    return PATTERNS_BY_PAIR_COUNT[pairCount];
  }
  if (isSequence(cards)) {
    return isSameSuit ? 'sameSuitSequence' : 'sequence';
  }
  return isSameSuit ? 'sameSuit' : 'none';
}

/** Requires distinct ranks. An ace ranks low or high, without wraparound. */
function isSequence(cards: readonly Card[]): boolean {
  let hasAce = false;
  let minRankIndex = Infinity;
  let maxRankIndex = 0;
  for (let index = 0; index < cards.length; index++) {
    const rankIndex = RANK_INDEXES[cards[index].rank];
    if (rankIndex === RANK_INDEXES.ace) {
      hasAce = true;
    } else {
      minRankIndex = rankIndex < minRankIndex ? rankIndex : minRankIndex;
      maxRankIndex = rankIndex > maxRankIndex ? rankIndex : maxRankIndex;
    }
  }
  return hasAce
    ? maxRankIndex === RANK_INDEXES.five || minRankIndex === RANK_INDEXES.ten
    : maxRankIndex - minRankIndex === cards.length - 1;
}
