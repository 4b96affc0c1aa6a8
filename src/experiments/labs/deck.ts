import type { Noun } from '../wording';

export const CARD_SUITS = ['heart', 'diamond', 'club', 'spade'] as const;
export const CARD_COLORS = ['red', 'black'] as const;
export const CARD_RANKS = [
  'ace',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'jack',
  'queen',
  'king',
] as const;
export const CARD_TARGETS = [...CARD_SUITS, ...CARD_COLORS, 'face', ...CARD_RANKS] as const;

export type CardSuit = (typeof CARD_SUITS)[number];
export type CardRank = (typeof CARD_RANKS)[number];
export type CardTarget = (typeof CARD_TARGETS)[number];

export interface Card {
  rank: CardRank;
  suit: CardSuit;
}

export const DECK: readonly Card[] = CARD_SUITS.flatMap(suit =>
  CARD_RANKS.map(rank => ({ rank, suit })),
);

export const DECK_DESCRIPTION = `${DECK.length} cards`;

export function matchesCardTarget({ rank, suit }: Card, target: CardTarget): boolean {
  switch (target) {
    case 'red':
      return suit === 'heart' || suit === 'diamond';
    case 'black':
      return suit === 'club' || suit === 'spade';
    case 'face':
      return rank === 'jack' || rank === 'queen' || rank === 'king';
    default:
      return target === suit || target === rank;
  }
}

export function getCardTargetNoun(target: CardTarget): Noun {
  switch (target) {
    case 'red':
    case 'black':
      return { singular: `${target} card`, plural: `${target} cards`, adjective: target };
    case 'face':
      return { singular: 'face card', plural: 'face cards' };
    case 'six':
      return { singular: 'six', plural: 'sixes' };
    default:
      return { singular: target, plural: `${target}s` };
  }
}
