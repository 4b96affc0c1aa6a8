import { sum } from 'd3-array';

import { createSeededRandom } from '../../test/createSeededRandom';
import { createBinarySetup } from '../../test/labSetups';
import { createRepeatedSamplesJob } from './repeatedSamples';

function runJob(probability, trialCounts = [222_000]) {
  const job = createRepeatedSamplesJob(createBinarySetup(probability), createSeededRandom());
  trialCounts.forEach(trialCount => job.advance(trialCount));
  return job.getResult();
}

test('totalTrialCount covers 200 repeats of 10, 100 and 1,000 trials', () => {
  expect(createRepeatedSamplesJob(createBinarySetup('1'), Math.random).totalTrialCount).toBe(
    222_000,
  );
});

test('each repeat of a certain event counts sampleSize successes', () => {
  expect(runJob('1')).toMatchObject(
    [10, 100, 1_000].map(sampleSize => ({
      sampleSize,
      successCounts: Array(200).fill(sampleSize),
    })),
  );
});

test('the repeats count every success once', () => {
  const randomNumbers = Array.from({ length: 222_000 }, createSeededRandom());

  const successCount = sum(runJob('3/10').flatMap(sample => sample.successCounts));

  expect(successCount).toBe(randomNumbers.filter(randomNumber => randomNumber < 0.3).length);
});

test('a chunk boundary inside a repeat does not change the result', () => {
  expect(runJob('3/10', [7, 2_050, 219_943])).toEqual(runJob('3/10'));
});

test('middleRange leaves out the five lowest and five highest repeats', () => {
  const { successCounts, middleRange } = runJob('3/10')[2];
  const middleCounts = successCounts.toSorted((first, second) => first - second).slice(5, -5);

  expect(middleRange).toEqual({ minCount: middleCounts[0], maxCount: middleCounts.at(-1) });
});
