import { screen } from '@testing-library/react-native';
import { openHomeTile, pressButton, renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp();
  await openHomeTile('Streak Lab');
  await pressButton('Run 1,000 spins');
  await screen.findByRole('button', { name: 'Saved' });
});

test('1,000 trials of red show the longest run', () => {
  expect(screen.getByLabelText(/^Longest run: \d+, Spins \d+ to [\d,]+$/)).toBeOnTheScreen();
});

test('1,000 trials of red show the expected longest run', () => {
  expect(
    screen.getByLabelText('Expected longest run: 8.96, Approximation: 8.66'),
  ).toBeOnTheScreen();
});

test('1,000 trials of red render the strip', () => {
  expect(
    screen.getByRole('img', { name: /of 200 in the event\. Longest run, outlined/ }),
  ).toBeOnTheScreen();
});
