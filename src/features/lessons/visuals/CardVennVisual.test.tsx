import { screen } from '@testing-library/react-native';
import { pressControl, renderVisual } from '../../../../test/renderVisual';

const HEARTS = 'Hearts only: 10';
const BOTH = 'Both: 3';
const FACE_CARDS = 'Face cards only: 9';
const NEITHER = 'Neither: 30';

test.each([
  { toggled: [], expected: 'P(heart and face card) = 3/52' },
  { toggled: [HEARTS], expected: 'P(heart) = 13/52 = 1/4' },
  { toggled: [FACE_CARDS], expected: 'P(face card) = 12/52 = 3/13' },
  { toggled: [NEITHER], expected: 'P(both or neither) = 33/52' },
  { toggled: [FACE_CARDS, HEARTS], expected: 'P(heart or face card) = 22/52 = 11/26' },
  { toggled: [HEARTS, NEITHER], expected: 'P(heart or not a face card) = 43/52' },
  { toggled: [FACE_CARDS, NEITHER], expected: 'P(face card or not a heart) = 42/52 = 21/26' },
  { toggled: [HEARTS, FACE_CARDS, NEITHER], expected: 'P(any card) = 52/52 = 1' },
  { toggled: [BOTH], expected: 'P(no card) = 0/52 = 0' },
  { toggled: [BOTH, HEARTS], expected: 'P(heart, not a face card) = 10/52 = 5/26' },
  { toggled: [BOTH, FACE_CARDS], expected: 'P(face card, not a heart) = 9/52' },
  { toggled: [BOTH, NEITHER], expected: 'P(neither) = 30/52 = 15/26' },
  { toggled: [BOTH, HEARTS, FACE_CARDS], expected: 'P(one but not both) = 19/52' },
  { toggled: [BOTH, HEARTS, NEITHER], expected: 'P(not a face card) = 40/52 = 10/13' },
  { toggled: [BOTH, FACE_CARDS, NEITHER], expected: 'P(not a heart) = 39/52 = 3/4' },
  { toggled: [BOTH, HEARTS, FACE_CARDS, NEITHER], expected: 'P(not both) = 49/52' },
])('shows $expected', ({ toggled, expected }) => {
  renderVisual('cardVenn');

  toggled.forEach(name => pressControl('checkbox', name));

  expect(screen.root).toHaveTextContent(expected, { exact: false });
});

test('explains that the union counts the intersection once', () => {
  renderVisual('cardVenn');

  pressControl('checkbox', HEARTS);
  pressControl('checkbox', FACE_CARDS);

  expect(screen.getByText('10 + 3 + 9 = 22, not 25: the overlap counts once.')).toBeOnTheScreen();
});
