import { screen, within } from '@testing-library/react-native';

import { openLab, runLab } from '../labActions';
import { returnToHome } from '../returnToHome';
import { openHomeTile } from '../renderApp';

// Review's list updates on a timer, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

beforeEach(async () => {
  // The lab opens with target face 6.
  await openLab('One die');
  await runLab({ estimate: '20', sampleSize: '100,000' });
});

test('the theoretical value is 16.67%', () => {
  expect(screen.getByLabelText(/^Theoretical: 16\.67%/)).toBeOnTheScreen();
});

test('the observed value lies between 16% and 17.3%', () => {
  const valueText = within(screen.getByLabelText(/^Observed: /)).getByText(/%$/).props.children;

  expect(parseFloat(valueText)).toBeGreaterThan(16);
  expect(parseFloat(valueText)).toBeLessThan(17.3);
});

test.each([/^Running proportion/, /^Outcome frequency/])('the chart %s renders', chartName => {
  expect(screen.getByRole('img', { name: chartName })).toBeOnTheScreen();
});

test('the run appears in Review', async () => {
  await returnToHome();

  await openHomeTile('Review');

  expect(
    screen.getByRole('button', {
      name: 'Rolling a 6, One die, 100,000 trials, estimate 3.33 points off',
    }),
  ).toBeOnTheScreen();
});
