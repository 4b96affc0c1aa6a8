import type { BallColor } from '../../experiments/labs/balls';
import { CARD_RANKS, type Card, type CardRank } from '../../experiments/labs/deck';
import type { SuitName } from '../../ui/illustrations/PlayingCard';
import type { ObjectColorName } from '../../ui/theme/colors';

const RANK_SYMBOLS = ['A', '2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'Q', 'K'];

/** The props of Ball. */
export function getBallAppearance(color: BallColor): { color: ObjectColorName; letter: string } {
  return { color: color === 'yellow' ? 'amber' : color, letter: color[0].toUpperCase() };
}

export function getRankSymbol(rank: CardRank): string {
  return RANK_SYMBOLS[CARD_RANKS.indexOf(rank)];
}

/** The props of PlayingCard. */
export function getCardAppearance({ suit, rank }: Card): { suit: SuitName; rank: string } {
  return { suit: `${suit}s`, rank: getRankSymbol(rank) };
}

/** "A" for the first sector of a spinner. Digits would be mistaken for its weights. */
export function getSectorLetter(outcomeIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + outcomeIndex);
}
