import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { openLab, runLab } from '../labActions';
import { pressButton } from '../renderApp';

test('Share summary passes the text summary to the share sheet', async () => {
  const services = await openLab('One die');
  await runLab({ estimate: '20', sampleSize: '1000' });

  await pressButton('Share summary');

  expect(services.shareText.mock.lastCall[0].split('\n')).toEqual(
    expect.arrayContaining([
      'Probability Lab: One die',
      'Event: Rolling a 6',
      'Trials: 1,000',
      'Estimate: 20%',
      'Theoretical: 16.67% (1/6)',
      expect.stringMatching(/^Observed: [\d.]+% \(\d+ of 1,000\)$/),
    ]),
  );
});

test('cancelling the share sheet shows no error', async () => {
  // Both platforms resolve when the sheet is cancelled.
  await openLab('One die', createTestServices({ shareText: () => Promise.resolve() }));
  await runLab();

  await pressButton('Share summary');

  expect(screen.queryByRole('alert')).toBeNull();
});
