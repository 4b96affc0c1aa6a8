import { screen } from '@testing-library/react-native';
import { openLab, runLab } from '../labActions';
import { enterText, pressButton, selectOption } from '../renderApp';

beforeEach(async () => {
  await openLab('Ball bag');
  await enterText('Red balls', '3');
  await enterText('Blue balls', '2');
  await enterText('Balls drawn', '2');
  await selectOption('Without replacement');
  await screen.findByRole('button', { name: 'Event: Both red' });
});

test('the setup gives "Both red" a theoretical value of 0.3', async () => {
  await pressButton('Show the theoretical value');

  expect(screen.getByText('3/10 = 0.3')).toBeOnTheScreen();
});

test('the result gives "Both red" a theoretical value of 0.3', async () => {
  await runLab();

  expect(screen.getByLabelText('Theoretical: 30%, 3/10 = 0.3')).toBeOnTheScreen();
});
