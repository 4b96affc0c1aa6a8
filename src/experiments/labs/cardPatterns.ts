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
