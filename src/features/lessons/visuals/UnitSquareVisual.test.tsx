import { screen } from '@testing-library/react-native';
import { adjustSlider, renderVisual } from '../../../../test/renderVisual';

test.each([
  { lateSteps: 0, quizSteps: 0, expected: 'P(both) = 0.4 × 0.5 = 0.2' },
  { lateSteps: -1, quizSteps: 1, expected: 'P(both) = 0.35 × 0.55 = 0.1925' },
  { lateSteps: -7, quizSteps: -9, expected: 'P(both) = 0.05 × 0.05 = 0.0025' },
  { lateSteps: 12, quizSteps: 10, expected: 'P(both) = 1 × 1 = 1' },
])('shows the exact product $expected', ({ lateSteps, quizSteps, expected }) => {
  renderVisual('unitSquare');

  adjustSlider('Chance that the bus is late', lateSteps);
  adjustSlider('Chance of a surprise quiz', quizSteps);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('explains that an empty intersection needs an impossible event', () => {
  renderVisual('unitSquare');

  adjustSlider('Chance that the bus is late', -8);

  expect(screen.getByText('It vanishes only when an event is impossible.')).toBeOnTheScreen();
});
