import { PATTERN_COUNTS } from './cardPatternCounts';
import { CARD_PATTERNS, classifyCards, KEYED_DECK } from './cardPatterns';
import { CARD_RANKS } from './deck';

/** Parses text such as "Ah Td": a rank symbol, then a suit's initial. */
function parseCards(text) {
  return text.split(' ').map(([rankSymbol, suitInitial]) => {
    const rank = CARD_RANKS['A23456789TJQK'.indexOf(rankSymbol)];
    return KEYED_DECK.find(card => card.rank === rank && card.suit.startsWith(suitInitial));
  });
}

function forEachSelection(visitSelection, cards = [], startIndex = 0) {
  if (cards.length === 5) {
    visitSelection(cards);
    return;
  }
  for (let index = startIndex; index < KEYED_DECK.length; index++) {
    cards.push(KEYED_DECK[index]);
    forEachSelection(visitSelection, cards, index + 1);
    cards.pop();
  }
}

test.each([
  ['9h 2d 9c 5s Kh', 'onePair'],
  ['9h 2d 9c 2s Kh', 'twoPairs'],
  ['9h 9d 2c 9s Kh', 'triple'],
  ['7h 5d 6c 9s 8h', 'sequence'],
  ['3h Ad 2c 5s 4h', 'sequence'],
  ['Ah Td Qc Js Kh', 'sequence'],
  ['Qh Kd Ac 2s 3h', 'none'],
  ['2h 5h 9h Jh Kh', 'sameSuit'],
  ['2h 5h 9h Jh Kd', 'none'],
  ['9h 2d 9c 2s 9d', 'tripleAndPair'],
  ['9h 9d Kc 9s 9c', 'quadruple'],
  ['As Ts Qs Js Ks', 'sameSuitSequence'],
])('classifies %s as %s', (text, expected) => {
  expect(classifyCards(parseCards(text))).toBe(expected);
});

test('the counting formulas match an enumeration of every five-card selection', () => {
  const counts = Object.fromEntries(CARD_PATTERNS.map(pattern => [pattern, 0]));

  forEachSelection(cards => counts[classifyCards(cards)]++);

  expect(counts).toEqual(
    Object.fromEntries(
      CARD_PATTERNS.map(pattern => [pattern, Number(PATTERN_COUNTS[pattern].selectionCount)]),
    ),
  );
});

test('the order of the patterns is that of the released storage format', () => {
  expect(CARD_PATTERNS.join(' ')).toBe(
    'onePair twoPairs triple sequence sameSuit tripleAndPair quadruple sameSuitSequence none',
  );
});
