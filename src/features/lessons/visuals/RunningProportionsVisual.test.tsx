import { screen } from '@testing-library/react-native';
import {
  adjustSlider,
  createCyclicRandom,
  pressControl,
  renderVisual,
} from '../../../../test/renderVisual';

const HEADS = 0;
const TAILS = 0.9;

/** The 1,000 random numbers of a person whose first `headCount` flips are the only heads. */
function listFlips(headCount) {
  return Array(1000).fill(TAILS).fill(HEADS, 0, headCount);
}

test.each([
  { stepCount: 0, expected: /After 10 flips they range from 30% to 100% heads/ },
  { stepCount: 6, expected: /After 100 flips they range from 3% to 100% heads/ },
  { stepCount: 12, expected: /After 1,000 flips they range from 0.3% to 52% heads/ },
])('gives the extreme proportions after $stepCount slider steps', ({ stepCount, expected }) => {
  renderVisual('runningProportions', createCyclicRandom([...listFlips(3), ...listFlips(520)]));

  adjustSlider('Flips', stepCount);

  expect(screen.getByRole('img', { name: expected })).toBeOnTheScreen();
});

test('states the distance between the extreme proportions', () => {
  renderVisual('runningProportions', createCyclicRandom([...listFlips(3), ...listFlips(8)]));

  expect(screen.getByText('After 10 flips, the lines span 50 points.')).toBeOnTheScreen();
});

test('simulates new flips for "Flip again"', () => {
  let randomNumber = HEADS;
  renderVisual('runningProportions', () => randomNumber);
  randomNumber = TAILS;

  pressControl('button', 'Flip again');

  expect(screen.getByText('0% to 0% heads')).toBeOnTheScreen();
});
