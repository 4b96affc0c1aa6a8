import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { createPocketGenerator } from '../createTestStreak';
import { openHomeTile, pressButton, renderApp, selectOption } from '../renderApp';

async function selectRed(services?) {
  await renderApp(services);
  await openHomeTile('Roulette Model');
  await selectOption('Colour');
  await selectOption('Red');
}

test('Red has a probability of 18/37 (48.65%)', async () => {
  await selectRed();

  expect(screen.getByText('18/37 (48.65%)')).toBeOnTheScreen();
});

test('a run counts 0 as a miss', async () => {
  const generateRandomNumber = createPocketGenerator(spinIndex => (spinIndex % 10 < 3 ? 0 : 1));
  await selectRed(createTestServices({ generateRandomNumber }));

  await pressButton('Run 1,000 trials');

  expect(await screen.findByLabelText('Observed: 70%, 700 times')).toBeOnTheScreen();
});
