import { screen } from '@testing-library/react-native';
import { pressControl, renderVisual } from '../../../../test/renderVisual';

test('starts with a mean of 1.5', () => {
  renderVisual('balanceBeam');

  expect(screen.getByText('30 goals ÷ 20 matches = 1.5')).toBeOnTheScreen();
});

test('marks a rounded mean as approximate', () => {
  renderVisual('balanceBeam');

  pressControl('button', 'Add a match with 4 goals');

  expect(screen.getByText('34 goals ÷ 21 matches ≈ 1.62')).toBeOnTheScreen();
});

test('does not call an integer mean an impossible result', () => {
  renderVisual('balanceBeam');

  pressControl('button', 'Add a match with 4 goals', 5);

  expect(screen.getByText('This time the beam balances on a whole number: 2.')).toBeOnTheScreen();
});

test('limits a bar to 10 matches', () => {
  renderVisual('balanceBeam');

  pressControl('button', 'Add a match with 1 goal', 3);

  expect(screen.getByRole('button', { name: 'Add a match with 1 goal' })).toBeDisabled();
});

test('keeps the last match, so that the mean stays defined', () => {
  renderVisual('balanceBeam');

  pressControl('button', 'Remove a match with 0 goals', 4);
  pressControl('button', 'Remove a match with 1 goal', 7);
  pressControl('button', 'Remove a match with 2 goals', 5);
  pressControl('button', 'Remove a match with 3 goals', 3);
  pressControl('button', 'Remove a match with 4 goals', 1);

  expect(screen.getByText('4 goals ÷ 1 match = 4')).toBeOnTheScreen();
});
