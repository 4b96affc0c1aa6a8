import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { createPocketGenerator } from '../../../../test/createTestStreak';
import {
  enterText,
  openHomeTile,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';

const THREE_RED_TWO_BLACK = [1, 3, 5, 2, 4];

beforeEach(async () => {
  const generateRandomNumber = createPocketGenerator(
    spinIndex => THREE_RED_TWO_BLACK[spinIndex % 5],
  );
  await renderApp(createTestServices({ generateRandomNumber }));
  await openHomeTile('Streak Lab');
});

test('opens on red', () => {
  expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
});

test('says that every spin is independent', () => {
  expect(screen.getByText(/^Every spin is independent/)).toBeOnTheScreen();
});

test('marks the longest run of the selected event in the example spins', async () => {
  await selectOption('Black');

  expect(
    screen.getByRole('img', { name: '60 example spins. Black: the longest run is 2.' }),
  ).toBeOnTheScreen();
});

test('runs the selected event and sample size', async () => {
  await selectOption('Dozen');
  await enterText('Sample size', '250');

  await pressButton('Run 250 spins');

  expect(await screen.findByText('250 spins · chance on each: 12/37 (32.43%)')).toBeOnTheScreen();
});

test('an invalid sample size disables Run', async () => {
  await enterText('Sample size', '9');

  expect(screen.getByRole('button', { name: 'Run spins' })).toBeDisabled();
});

test('an empty custom event disables Run', async () => {
  await selectOption('Custom');

  await pressButton('Clear all');

  expect(screen.getByRole('button', { name: 'Run 1,000 spins' })).toBeDisabled();
});
