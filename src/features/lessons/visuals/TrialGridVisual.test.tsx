import { screen } from '@testing-library/react-native';
import {
  adjustSlider,
  createCyclicRandom,
  pressControl,
  renderVisual,
} from '../../../../test/renderVisual';

test('starts at a probability of 0.7', () => {
  renderVisual('trialGrid');

  expect(screen.getByText('P(rain) = 0.7 = 70%')).toBeOnTheScreen();
});

test('counts the simulated wet days instead of showing the expected count', () => {
  renderVisual('trialGrid', createCyclicRandom([0.1, 0.5, 0.69, 0.7]));

  expect(screen.getByText('Expect about 70 wet days. This time: 75.')).toBeOnTheScreen();
});

test.each([
  { probability: 0, stepCount: -14, randomNumber: 0, expected: '0 wet, 100 dry' },
  { probability: 0.95, stepCount: 5, randomNumber: 0.999, expected: '0 wet, 100 dry' },
  { probability: 1, stepCount: 6, randomNumber: 0.999, expected: '100 wet, 0 dry' },
])('shows $expected at probability $probability for random number $randomNumber', testCase => {
  renderVisual('trialGrid', () => testCase.randomNumber);

  adjustSlider('Chance of rain', testCase.stepCount);

  expect(screen.getByLabelText(`100 simulated days: ${testCase.expected}`)).toBeOnTheScreen();
});

test('draws new random numbers for "New days"', () => {
  renderVisual('trialGrid', createCyclicRandom([...Array(100).fill(0), ...Array(100).fill(0.9)]));

  pressControl('button', 'New days');

  expect(screen.getByText('0 wet, 100 dry')).toBeOnTheScreen();
});
