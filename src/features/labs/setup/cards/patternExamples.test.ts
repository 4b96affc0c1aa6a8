import { CARD_PATTERNS, classifyCards } from '../../../../experiments/labs/cardPatterns';
import { PATTERN_EXAMPLES } from './patternExamples';

test.each(CARD_PATTERNS)('the example of %s has that pattern', pattern => {
  expect(classifyCards(PATTERN_EXAMPLES[pattern].cards)).toBe(pattern);
});

test.each(CARD_PATTERNS)('the example of %s has five distinct cards', pattern => {
  const cardNames = PATTERN_EXAMPLES[pattern].cards.map(({ rank, suit }) => `${rank} ${suit}`);

  expect(new Set(cardNames).size).toBe(5);
});
