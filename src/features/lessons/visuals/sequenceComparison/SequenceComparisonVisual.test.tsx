import { screen } from '@testing-library/react-native';
import { createCyclicRandom, pressControl, renderVisual } from '../../../../../test/renderVisual';

/** Enters HHHTTT five times. */
function enterSequence() {
  for (let repetition = 0; repetition < 5; repetition++) {
    pressControl('button', 'Heads', 3);
    pressControl('button', 'Tails', 3);
  }
}

test('hides the generated sequences until 30 flips are entered', () => {
  renderVisual('sequenceComparison');

  pressControl('button', 'Heads', 29);

  expect(screen.queryByText('Generated')).not.toBeOnTheScreen();
});

test('removes the last flip for "Undo"', () => {
  renderVisual('sequenceComparison');
  pressControl('button', 'Heads');
  pressControl('button', 'Tails');

  pressControl('button', 'Undo');

  expect(screen.getByRole('img', { name: 'Your flips: heads' })).toBeOnTheScreen();
});

test.each([
  ['entered', 'You: Longest streak 3, 9 switches'],
  ['generated', 'Coin 1: Longest streak 5, 9 switches'],
])('analyzes the %s sequence', (_, expected) => {
  renderVisual('sequenceComparison', createCyclicRandom([0, 0, 0, 0, 0, 0.9]));

  enterSequence();

  expect(screen.getByRole('img', { name: expected })).toBeOnTheScreen();
});

test('gives the probability of a longer run than the entered one', () => {
  renderVisual('sequenceComparison');

  enterSequence();

  expect(screen.getByText(/Your longest streak is 3\..* is 89.98%\./)).toBeOnTheScreen();
});

test('starts an empty sequence for "Try again"', () => {
  renderVisual('sequenceComparison');
  enterSequence();

  pressControl('button', 'Try again');

  expect(screen.getByText('0 of 30 flips')).toBeOnTheScreen();
});
