import { screen } from '@testing-library/react-native';
import { getRunButton, openLab } from '../labActions';
import { enterText } from '../renderApp';

beforeEach(async () => {
  await openLab('One die');
  await enterText('Your estimate', '20');
});

test.each(['9', '100,001'])('a sample size of %s disables Run and shows the limits', async text => {
  await enterText('Sample size', text);

  expect(getRunButton()).toBeDisabled();
  expect(screen.getByText('Enter 10 to 100,000')).toBeOnTheScreen();
});

test.each(['10', '100,000'])('a sample size of %s enables Run', async text => {
  await enterText('Sample size', text);

  expect(getRunButton()).toBeEnabled();
});
