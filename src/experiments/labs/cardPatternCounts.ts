import { countCombinations } from '../../probability/combinatorics';
import type { CardPattern } from './cardPatterns';

interface PatternCount {
  explanation: string;
  expression: string;
  /** The five-card selections that show the pattern. */
  selectionCount: bigint;
}

export const PATTERN_COUNTS: Record<CardPattern, PatternCount> = {
  onePair: {
    explanation:
      'Choose the rank of the pair and its two suits, then three other ranks and a suit for each.',
    expression: '13 × C(4, 2) × C(12, 3) × 4^3',
    selectionCount: 13n * countCombinations(4, 2) * countCombinations(12, 3) * 4n ** 3n,
  },
  twoPairs: {
    explanation:
      'Choose two ranks and two suits for each, then one of the 44 cards of other ranks.',
    expression: 'C(13, 2) × C(4, 2)^2 × 44',
    selectionCount: countCombinations(13, 2) * countCombinations(4, 2) ** 2n * 44n,
  },
  triple: {
    explanation: 'Choose a rank and three of its suits, then two other ranks and a suit for each.',
    expression: '13 × C(4, 3) × C(12, 2) × 4^2',
    selectionCount: 13n * countCombinations(4, 3) * countCombinations(12, 2) * 4n ** 2n,
  },
  sequence: {
    explanation:
      'A sequence starts at one of 10 ranks, from ace to ten. Each card can have any suit, apart from the 4 ways that use one suit.',
    expression: '10 × (4^5 − 4)',
    selectionCount: 10n * (4n ** 5n - 4n),
  },
  sameSuit: {
    explanation:
      'Choose a suit and five of its ranks, apart from the 10 sets of ranks in sequence.',
    expression: '4 × (C(13, 5) − 10)',
    selectionCount: 4n * (countCombinations(13, 5) - 10n),
  },
  tripleAndPair: {
    explanation: 'Choose a rank and three of its suits, then another rank and two of its suits.',
    expression: '13 × C(4, 3) × 12 × C(4, 2)',
    selectionCount: 13n * countCombinations(4, 3) * 12n * countCombinations(4, 2),
  },
  quadruple: {
    explanation: 'Choose a rank and take all four of its cards, then one of the other 48 cards.',
    expression: '13 × 48',
    selectionCount: 13n * 48n,
  },
  sameSuitSequence: {
    explanation: 'A sequence starts at one of 10 ranks, from ace to ten, in one of 4 suits.',
    expression: '10 × 4',
    selectionCount: 10n * 4n,
  },
  none: {
    explanation:
      'Choose five different ranks, apart from the 10 sequences. Then choose their suits, apart from the 4 ways that use one suit.',
    expression: '(C(13, 5) − 10) × (4^5 − 4)',
    selectionCount: (countCombinations(13, 5) - 10n) * (4n ** 5n - 4n),
  },
};
