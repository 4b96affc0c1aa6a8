import { fireEvent, screen } from '@testing-library/react-native';
import { adjustSlider, renderVisual } from '../../../../test/renderVisual';

test.each([
  { stepCount: 0, expected: 'P(sum = 7) = 6/36 = 1/6' },
  { stepCount: 1, expected: 'P(sum = 8) = 5/36' },
  { stepCount: 4, expected: 'P(sum = 11) = 2/36 = 1/18' },
  { stepCount: -9, expected: 'P(sum = 2) = 1/36' },
])('shows $expected after $stepCount slider steps', ({ stepCount, expected }) => {
  renderVisual('diceSums');

  adjustSlider('Sum', stepCount);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('selects the sum of a pressed cell', () => {
  renderVisual('diceSums');

  fireEvent.press(screen.getAllByText('10')[0]);

  expect(screen.getByRole('adjustable', { name: 'Sum' })).toHaveAccessibilityValue({ now: 10 });
});
