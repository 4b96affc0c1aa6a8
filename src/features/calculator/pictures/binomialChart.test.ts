import { solveBinomial } from '../modes/binomial';
import { createBinomialChart } from './binomialChart';

function createChart(probability, trialCount, successCount) {
  return createBinomialChart(
    solveBinomial({ probability, trialCount, comparison: 'atLeast', successCount }).result,
  );
}

test('highlights exactly the counts in the range', () => {
  const { columns } = createChart('1/2', '10', '8');

  expect(columns.filter(({ color }) => color === 'primary').map(({ label }) => label)).toEqual([
    '8',
    '9',
    '10',
  ]);
});

test('says when cropping leaves out the range', () => {
  expect(createChart('1/2', '1000', '900').caption).toBe(
    'Your range lies beyond this chart. Counts outside 440 to 560 are too unlikely to draw.',
  );
});

test.each(['0', '1'])('scales the y axis to 100%% for probability %s', probability => {
  expect(createChart(probability, '1000', '1').yTicks.map(({ label }) => label)).toEqual([
    '0%',
    '50%',
    '100%',
  ]);
});
