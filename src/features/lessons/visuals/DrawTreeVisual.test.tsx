import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderVisual } from '../../../../test/renderVisual';

function disableReplacement() {
  fireEvent(screen.getByLabelText('Replacement'), 'valueChange', false);
}

test('starts on the path of two reds with replacement', () => {
  renderVisual('drawTree');

  expect(screen.getByText('3/5 × 3/5 = 9/25 = 36%')).toBeOnTheScreen();
});

test.each([
  ['Red 3/5, then red 2/4', '3/5 × 2/4 = 6/20 = 30%'],
  ['Red 3/5, then blue 2/4', '3/5 × 2/4 = 6/20 = 30%'],
  ['Blue 2/5, then red 3/4', '2/5 × 3/4 = 6/20 = 30%'],
  ['Blue 2/5, then blue 1/4', '2/5 × 1/4 = 2/20 = 10%'],
])('multiplies along "%s" without replacement', (pathName, expected) => {
  renderVisual('drawTree');
  disableReplacement();

  pressControl('radio', pathName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('removes the first ball from the bag of the second draw without replacement', () => {
  renderVisual('drawTree');

  disableReplacement();

  expect(screen.getByLabelText('Second draw from: red, red, blue, blue')).toBeOnTheScreen();
});

test('toggles replacement when its label is pressed', () => {
  renderVisual('drawTree');

  fireEvent.press(screen.getByText('Replacement'));

  expect(screen.getByText('3/5 × 2/4 = 6/20 = 30%')).toBeOnTheScreen();
});
