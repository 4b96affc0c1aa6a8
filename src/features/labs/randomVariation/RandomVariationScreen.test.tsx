import { screen, waitFor } from '@testing-library/react-native';
import { createTestRun } from '../../../../test/createTestRun';
import { createTestServices } from '../../../../test/createTestServices';
import { createTestStreak } from '../../../../test/createTestStreak';
import { createBinarySetup } from '../../../../test/labSetups';
import { LIMIT_SETUPS } from '../../../../test/limitSetups';
import { openHomeTile, pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';

async function openRandomVariation(run) {
  const services = createTestServices();
  await seedStorage(services, storage => storage.saveRun(run));
  await renderApp(services);
  await openHomeTile('Review');
  await pressButton(new RegExp(`^${run.config.eventLabel},`));
  await pressButton(/^Random variation/);
}

async function repeatBinaryTrials(probability) {
  await openRandomVariation(createTestRun({ setup: createBinarySetup(probability) }));
  await screen.findByRole('heading', { name: '10 trials' });
}

function getHistogramDescriptions() {
  return screen
    .getAllByRole('img', { name: /^Repeats of/ })
    .map(chart => chart.props['aria-label']);
}

function getMiddleRangeWidths() {
  return screen.getAllByText(/^Middle 95%: /).map(caption => {
    const [, minText, maxText] = caption.props.children.match(/([\d.]+)% to ([\d.]+)%/);
    return Number(maxText) - Number(minText);
  });
}

test('the middle 95% narrows with the square root of the sample size', async () => {
  await repeatBinaryTrials('1/2');

  // The normal approximation gives a width of 196 / √n percentage points at p = 1/2.
  const ratios = getMiddleRangeWidths().map(
    (width, index) => (width * Math.sqrt(10 ** (index + 1))) / 196,
  );
  expect(ratios).toEqual(Array(3).fill(expect.closeTo(1, 0)));
});

test.each([
  ['0', '0%'],
  ['1', '100%'],
])('every repeat at p = %s gives %s', async (probability, expected) => {
  await repeatBinaryTrials(probability);

  expect(getHistogramDescriptions()).toEqual(
    ['10', '100', '1,000'].map(size => `Repeats of ${size} trials: 200 gave ${expected}.`),
  );
});

test('Repeat again replaces the samples', async () => {
  await repeatBinaryTrials('1/2');
  const firstDescriptions = getHistogramDescriptions();

  await pressButton('Repeat again');

  await waitFor(() => expect(getHistogramDescriptions()).not.toEqual(firstDescriptions));
});

test('Cancel stops the repeats and says how to restart them', async () => {
  await openRandomVariation(createTestRun({ setup: LIMIT_SETUPS['300 balls, 300 draws'] }));

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'The repeats were stopped' })).toBeOnTheScreen();
});

test('says that every spin is independent when opened from a streak result', async () => {
  await openRandomVariation(createTestStreak().run);
  await screen.findByRole('heading', { name: '10 trials' });

  expect(screen.getByText(/^Every spin is independent/)).toBeOnTheScreen();
});
