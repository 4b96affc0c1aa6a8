import { screen } from '@testing-library/react-native';
import { pressControl, renderVisual } from '../../../../test/renderVisual';

test.each([
  { toggledFaces: [], expected: 'P(6) = 1/6' },
  { toggledFaces: [6, 3], expected: 'P(3) = 1/6' },
  { toggledFaces: [4, 2], expected: 'P(2, 4 or 6) = 3/6 = 1/2' },
  { toggledFaces: [6], expected: 'P(no face) = 0/6 = 0' },
  { toggledFaces: [1, 2, 3, 4, 5], expected: 'P(any face) = 6/6 = 1' },
])('shows $expected after toggling $toggledFaces', ({ toggledFaces, expected }) => {
  renderVisual('dieEvent');

  toggledFaces.forEach(face => pressControl('checkbox', `Face ${face}`));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
