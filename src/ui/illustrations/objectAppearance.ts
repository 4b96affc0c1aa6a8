import type { ObjectColorName } from '../theme/colors';
import type { SuitName } from './PlayingCard';

const RANK_SYMBOLS = {
  ace: 'A',
  two: '2',
  three: '3',
  four: '4',
  five: '5',
  six: '6',
  seven: '7',
  eight: '8',
  nine: '9',
  ten: '10',
  jack: 'J',
  queen: 'Q',
  king: 'K',
};

export type BallColorName = 'red' | 'blue' | 'green' | 'yellow' | 'purple' | 'orange';

interface NamedCard {
  suit: 'heart' | 'diamond' | 'club' | 'spade';
  rank: keyof typeof RANK_SYMBOLS;
}

/** The props of Coin. */
export const COIN_APPEARANCES = {
  heads: { letter: 'H', color: 'indigo' },
  tails: { letter: 'T', color: 'teal' },
} as const;

/** The props of Ball. */
export function getBallAppearance(color: BallColorName): {
  color: ObjectColorName;
  letter: string;
} {
  return { color: color === 'yellow' ? 'amber' : color, letter: color[0].toUpperCase() };
}

/** The props of PlayingCard. */
export function getCardAppearance({ suit, rank }: NamedCard): { suit: SuitName; rank: string } {
  return { suit: `${suit}s`, rank: RANK_SYMBOLS[rank] };
}

/** "A" for the first sector of a spinner. Digits would be mistaken for its weights. */
export function getSectorLetter(outcomeIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + outcomeIndex);
}
