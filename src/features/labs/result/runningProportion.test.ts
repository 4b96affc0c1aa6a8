import { cross } from 'd3-array';
import { createTestRun } from '../../../../test/createTestRun';
import { calculateRunningProportion } from './runningProportion';

function createBinaryRun(probability, sampleSize, estimate = null) {
  return createTestRun({
    setup: { labType: 'binary', params: { probability } },
    sampleSize,
    estimate,
  });
}

const EDGE_CASES = cross(
  ['0', '1', '1/649740', '649739/649740', '1/1000000000000', '3/10'],
  [10, 101, 100_000],
  [null, '0', '1'],
);

describe.each(EDGE_CASES)('p = %s, sampleSize = %i, estimate = %s', (p, sampleSize, estimate) => {
  const run = createBinaryRun(p, sampleSize, estimate);
  const { axes, points, usualRanges } = calculateRunningProportion(run);

  test('the y axis stays within 0..1 and encloses everything drawn', () => {
    const drawnValues = [
      run.config.theoreticalP,
      run.estimate ?? run.observedP,
      ...points.map(({ y }) => y),
      ...usualRanges.flatMap(({ minY, maxY }) => [minY, maxY]),
    ];
    const bounds = [
      0,
      axes.yTicks[0].value,
      Math.min(...drawnValues),
      Math.max(...drawnValues),
      axes.yTicks.at(-1).value,
      1,
    ];

    expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
  });

  test('the y axis has at least two ticks, with distinct labels', () => {
    const labels = axes.yTicks.map(({ label }) => label);

    expect(new Set(labels).size).toBe(Math.max(2, labels.length));
  });
});

test.each([
  [10, ['1', '2', '5', '10']],
  [99, ['1', '2', '5', '10', '20', '50', '99']],
  [1_000, ['10', '100', '1,000']],
  [1_234, ['10', '100', '1,000', '1,234']],
])('sampleSize = %i has the x ticks %j', (sampleSize, expectedLabels) => {
  const { axes } = calculateRunningProportion(createBinaryRun('1/2', sampleSize));

  expect(axes.xTicks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('the y axis of a rare event is fine enough to separate its lines', () => {
  const { axes } = calculateRunningProportion(createBinaryRun('1/649740', 1_000, '1/100000'));

  expect(axes.yTicks.at(-1).label).toBe('0.001%');
});

test('the line ends at the observed proportion', () => {
  const run = createBinaryRun('3/10', 10_000);

  expect(calculateRunningProportion(run).points.at(-1)).toEqual({ x: 4, y: run.observedP });
});

test('the usual range of 100 fair trials is 40% to 60%', () => {
  const { usualRanges } = calculateRunningProportion(createBinaryRun('1/2', 100));

  expect(usualRanges.at(-1)).toEqual({ x: 2, minY: 0.4, maxY: 0.6 });
});
