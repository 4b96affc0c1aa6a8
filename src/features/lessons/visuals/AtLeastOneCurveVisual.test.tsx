import { screen } from '@testing-library/react-native';
import { adjustSlider, renderVisual } from '../../../../test/renderVisual';

const INITIAL_ROLL_COUNT = 3;

test.each([
  [1, /At 1 roll the curve is at 16.67% and the straight line at 16.67%/],
  [3, /At 3 rolls the curve is at 42.13% and the straight line at 50%/],
  [6, /At 6 rolls the curve is at 66.51% and the straight line at 100%/],
  [20, /At 20 rolls the curve is at 97.39% and the straight line at 333.33%/],
])('describes both values at rollCount %i', (rollCount, expected) => {
  renderVisual('atLeastOneCurve');

  adjustSlider('Rolls', rollCount - INITIAL_ROLL_COUNT);

  expect(screen.getByRole('img', { name: expected })).toBeOnTheScreen();
});

test.each([
  [1, 'For one roll, the line and the curve agree.'],
  [6, 'The straight line is 33.49 points too high.'],
  [7, 'No chance can be 116.67%. The line is wrong.'],
])('states the error of the straight line at rollCount %i', (rollCount, expected) => {
  renderVisual('atLeastOneCurve');

  adjustSlider('Rolls', rollCount - INITIAL_ROLL_COUNT);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
