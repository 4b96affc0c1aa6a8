import {
  CARD_PATTERNS,
  classifyCards,
  KEYED_DECK,
} from '../../../../experiments/labs/cardPatterns';
import { PATTERN_EXAMPLES } from './patternExamples';

test.each(CARD_PATTERNS)('the example of %s has that pattern', pattern => {
  const cards = PATTERN_EXAMPLES[pattern].cards.map(({ rank, suit }) =>
    KEYED_DECK.find(card => card.rank === rank && card.suit === suit),
  );

  expect(classifyCards(cards)).toBe(pattern);
});

test.each(CARD_PATTERNS)('the example of %s has five distinct cards', pattern => {
  const cardNames = PATTERN_EXAMPLES[pattern].cards.map(({ rank, suit }) => `${rank} ${suit}`);

  expect(new Set(cardNames).size).toBe(5);
});
