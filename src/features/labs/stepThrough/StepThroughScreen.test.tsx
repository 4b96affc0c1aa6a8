import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { enterText, openHomeTile, pressButton, renderApp } from '../../../../test/renderApp';
import { openStorage } from '../../../storage/appStorage';

async function openStepThrough(labName, services = createTestServices()) {
  await renderApp(services);
  if (labName !== 'Roulette Model') {
    await openHomeTile('Labs');
  }
  await pressButton(new RegExp(`^${labName},`));
  await enterText(/^Your estimate/, '20');
  await pressButton(/^Step through/);
  return services;
}

const findTrial = trialNumber => screen.findByLabelText(new RegExp(`^Trial ${trialNumber}:`));

test.each([
  ['Binary trials', 0.1, /a success\. Your event happened/, '100%'],
  ['Binary trials', 0.9, /a failure\. Your event did not happen/, '0%'],
  ['One die', 0.9, /a 6\. Your event happened/, '100%'],
  ['Two dice', 0.9, /a sum of 12\. Shows a 6, a 6\. Your event did not happen/, '0%'],
  ['Ball bag', 0.1, /Shows 2 red\. Your event happened/, '100%'],
  ['Card draws', 0, /Shows \w+ of hearts, \w+ of hearts\. Your event happened/, '100%'],
  ['Weighted outcomes', 0.9, /Rainy\. Your event did not happen/, '0%'],
  ['Roulette Model', 0, /0 green\. Your event did not happen/, '0%'],
])(
  '%s counts the trial that it shows for the random number %d',
  async (labName, randomNumber, trialDescription, observedText) => {
    await openStepThrough(
      labName,
      createTestServices({ generateRandomNumber: () => randomNumber }),
    );

    await pressButton('+1 trial');
    await screen.findByLabelText(trialDescription);

    expect(screen.getByLabelText(new RegExp(`^Observed: ${observedText},`))).toBeOnTheScreen();
  },
);

test('adds the trials of every step', async () => {
  await openStepThrough('One die');

  for (const name of ['+1 trial', '+10 trials', '+100 trials', '+1,000 trials']) {
    await pressButton(name);
  }

  expect(await findTrial('1,111')).toBeOnTheScreen();
});

test('hides the theoretical value and the expected counts at first', async () => {
  await openStepThrough('One die');

  expect(screen.queryAllByLabelText(/16\.67%|expected/)).toHaveLength(0);
});

test.each([
  ['Binary trials', /50%/],
  ['Roulette Model', /18 of 37/],
])('%s does not state the hidden value in its setup', async (labName, valueText) => {
  await openStepThrough(labName);

  expect(screen.queryByText(valueText)).toBeNull();
});

test('reveals the theoretical value and the expected counts on a tap', async () => {
  await openStepThrough('One die');

  await pressButton('Reveal the theoretical value');

  expect(screen.getAllByLabelText(/16\.67%|expected/)).toHaveLength(2);
});

test('cannot finish below MIN_SAMPLE_SIZE', async () => {
  await openStepThrough('One die');

  await pressButton('+1 trial');
  await findTrial(1);

  expect(screen.getByRole('button', { name: /^Finish/ })).toBeDisabled();
});

test('saves one ordinary run when Finish and compare is tapped twice', async () => {
  const services = await openStepThrough('One die');
  await pressButton('+10 trials');
  const finishButton = await screen.findByRole('button', { name: 'Finish and compare' });

  await act(async () => {
    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
  });
  await screen.findByRole('button', { name: 'Saved' });

  expect((await openStorage(services)).listRuns()).toMatchObject([
    { sampleSize: 10, estimate: 0.2 },
  ]);
});
