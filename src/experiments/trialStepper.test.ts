import { createSeededRandom } from '../../test/createSeededRandom';
import { createExperiment } from './createExperiment';
import { createTrialStepper } from './trialStepper';

jest.useFakeTimers();

// Every reading of the clock is past the time slice's deadline, so each slice runs one chunk.
let elapsedMs = 0;
jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 20));

function createDieStepper() {
  const states = [];
  const experiment = createExperiment({ labType: 'die', params: { faces: [6] } });
  const stepper = createTrialStepper(experiment, createSeededRandom(), {
    onStep: state => states.push(state),
    onError: error => {
      throw error;
    },
  });
  return { stepper, states };
}

test.each([
  ['one trial', [1], [1]],
  ['every request made while trials are pending', [20_000, 1, 10], [20_011]],
  ['at most MAX_SAMPLE_SIZE trials', [99_999, 1000, 1], [100_000]],
])('simulates %s', (_name, trialCounts, expectedSampleSizes) => {
  const { stepper, states } = createDieStepper();

  trialCounts.forEach(stepper.addTrials);
  jest.runAllTimers();

  expect(states.map(state => state.tally.sampleSize)).toEqual(expectedSampleSizes);
});

test('reports nothing after cancelPendingTrials', () => {
  const { stepper, states } = createDieStepper();

  stepper.addTrials(20_000);
  stepper.cancelPendingTrials();
  jest.runAllTimers();

  expect(states).toEqual([]);
});

test('counts exactly the faces that it reports', () => {
  const { stepper, states } = createDieStepper();

  for (let trialIndex = 0; trialIndex < 30; trialIndex++) {
    stepper.addTrials(1);
    jest.runAllTimers();
  }

  const reportedCounts = [1, 2, 3, 4, 5, 6].map(
    face => states.filter(state => state.latestTrial.trial.face === face).length,
  );
  expect(states.at(-1).tally.counts).toEqual(reportedCounts);
});
