import { fireEventAsync, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../../test/advanceTime';
import { createSeededRandom } from '../../../../test/createSeededRandom';
import { createTestServices } from '../../../../test/createTestServices';
import { getRunButton, openLab, runLab, startRun } from '../../../../test/labActions';
import { pressSystemBack } from '../../../../test/pressSystemBack';
import { enterText, pressButton } from '../../../../test/renderApp';
import { loadStorageContent } from '../../../../test/seedStorage';
import { logger } from '../../../logging/logger';

let services;
let generatorError;

beforeEach(async () => {
  jest.useFakeTimers();
  // Every reading of the clock is past the time slice's deadline, so each timer runs one chunk.
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 20));

  const generateSeededNumber = createSeededRandom();
  generatorError = null;
  services = createTestServices({
    generateRandomNumber() {
      if (generatorError) {
        throw generatorError;
      }
      return generateSeededNumber();
    },
  });
  await openLab('Ball bag', services);
});

afterEach(() => jest.useRealTimers());

/** Starts a run of about 1,000 chunks. A fake timer runs one chunk a millisecond. */
async function startLongRun() {
  await enterText('Red balls', '50');
  await enterText('Blue balls', '50');
  await enterText('Balls drawn', '100');
  await startRun({ sampleSize: '100000' });
}

async function loadFinalSampleSizes() {
  await advanceTime(3_000);
  return (await loadStorageContent(services)).runs.map(run => run.sampleSize);
}

test('shows no progress sheet at the start of a run', async () => {
  await startLongRun();

  await advanceTime(100);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows the progress of a long run', async () => {
  await startLongRun();

  await advanceTime(250);

  expect(screen.getByText(/^\d+,\d{3} of 100,000 trials$/)).toBeOnTheScreen();
});

test('Cancel discards the partial run', async () => {
  await startLongRun();
  await advanceTime(250);

  await pressButton('Cancel');

  expect(await loadFinalSampleSizes()).toEqual([]);
});

test('a run started straight after Cancel is the only one saved', async () => {
  await startLongRun();
  await advanceTime(250);
  await pressButton('Cancel');

  await startRun({ sampleSize: '10' });

  expect(await loadFinalSampleSizes()).toEqual([10]);
});

test('going back cancels the run', async () => {
  await startLongRun();
  await advanceTime(10);

  await pressSystemBack();

  expect(await loadFinalSampleSizes()).toEqual([]);
});

test('opening another screen cancels the run', async () => {
  await runLab({ sampleSize: '100000' });
  await pressButton('Run again');

  await pressButton(/^Random variation/);

  expect(await loadFinalSampleSizes()).toEqual([100_000]);
});

test.each([0, 150])('two taps on Run %i ms apart start one run', async intervalMs => {
  const runButton = getRunButton();
  await startRun({ sampleSize: '100000' });
  await advanceTime(intervalMs);

  await fireEventAsync.press(runButton);

  expect(await loadFinalSampleSizes()).toEqual([100_000]);
});

test.each([
  [150, 1],
  [500, 2],
])('two taps on Run again %i ms apart add %i to the run count', async (intervalMs, addedCount) => {
  await runLab();
  await pressButton('Run again');
  await advanceTime(intervalMs);

  await pressButton('Run again');

  expect(await loadFinalSampleSizes()).toHaveLength(1 + addedCount);
});

test('Run again works after the clock is set back', async () => {
  await runLab();
  await pressButton('Run again');
  await advanceTime(500);
  jest.setSystemTime(Date.now() - 3_600_000);

  await pressButton('Run again');

  expect(await loadFinalSampleSizes()).toHaveLength(3);
});

test('a simulation that throws shows a banner', async () => {
  generatorError = new Error('generateRandomNumber() failed');

  await startRun();

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be run/);
});

test('Run works again after a simulation has thrown', async () => {
  generatorError = new Error('generateRandomNumber() failed');
  await startRun();
  await screen.findByRole('alert');
  generatorError = null;

  await startRun({ sampleSize: '10' });

  expect(await loadFinalSampleSizes()).toEqual([10]);
});

test('logs the duration of a simulation', async () => {
  const logInfo = jest.spyOn(logger, 'info');

  await runLab({ sampleSize: '100' });

  expect(logInfo).toHaveBeenCalledWith(expect.stringMatching(/^Simulated 100 trials in \d+ ms$/));
});
