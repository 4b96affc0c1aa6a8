import { screen } from '@testing-library/react-native';
import { enterText, openHomeTile, renderApp, selectOption } from '../renderApp';

test('at least one success with p = 0.5 and n = 3 is 0.875 (87.5%)', async () => {
  await renderApp();
  await openHomeTile('Calculator');

  await selectOption('At least one');
  await enterText('Chance each try (p)', '0.5');
  await enterText('Number of tries (n)', '3');

  expect(screen.getByLabelText('Decimal: 0.875')).toBeOnTheScreen();
  expect(screen.getByLabelText('Percentage: 87.5%')).toBeOnTheScreen();
});
