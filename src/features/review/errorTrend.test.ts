import { range } from 'd3-array';

import { createTestRun } from '../../../test/createTestRun';
import { createBinarySetup } from '../../../test/labSetups';
import { setTimeZone } from '../../../test/setTimeZone';
import { calculateErrorTrend } from './errorTrend';

/** Each entry is a local time in March 2026, such as "14T09:30", and an estimate of 0.5. */
function calculateTrend(...entries: [string, string | null][]) {
  const runs = entries.map(([time, estimate]) =>
    createTestRun({ setup: createBinarySetup('1/2'), estimate, createdAt: `2026-03-${time}` }),
  );
  return calculateErrorTrend(runs, new Date('2026-03-31T12:00'));
}

test('is null when no run has an estimate', () => {
  expect(calculateTrend(['14T09:30', null])).toBeNull();
});

test('centres a single run', () => {
  expect(calculateTrend(['14T09:30', '0.6'])).toMatchObject({
    points: [{ x: 0, y: 10 }],
    xDomain: [-1, 1],
    xTicks: [{ value: 0, label: '09:30' }],
  });
});

describe('with runs on one day', () => {
  test('plots each run by its time', () => {
    const trend = calculateTrend(['14T09:30', '0.8'], ['14T09:31', '0.3'], ['14T09:40', '0.5']);

    expect(trend.points).toMatchObject([
      { x: 0, y: 30 },
      { x: 1, y: 20 },
      { x: 10, y: 0 },
    ]);
  });

  test('labels the axis with distinct times when all runs are within a minute', () => {
    const trend = calculateTrend(['14T09:30:05', '0.8'], ['14T09:30:20', '0.3']);

    expect(trend.xTicks.map(tick => tick.label)).toEqual(['09:30', '09:31']);
  });

  test('averages runs with the same createdAt', () => {
    expect(calculateTrend(['14T09:30', '0.6'], ['14T09:30', '0.8']).points).toMatchObject([
      { y: 20 },
    ]);
  });

  test('says so when it leaves out earlier runs', () => {
    const entries = range(100, 301).map((ms): [string, string] => [`14T09:30:00.${ms}`, '0.6']);

    expect(calculateTrend(...entries).subject).toBe('Your last 200 runs on 14 Mar');
  });
});

describe('with runs on several days', () => {
  test('spaces days 1, 2 and 30 by date, across a change to summer time', () => {
    setTimeZone('Europe/London');

    const trend = calculateTrend(['01T23:00', '0.8'], ['02T01:00', '0.7'], ['30T00:10', '0.6']);

    expect(trend.points.map(point => point.x)).toEqual([0, 1, 29]);
  });

  test('labels the first, middle and last dates', () => {
    const trend = calculateTrend(['01T12:00', '0.8'], ['30T12:00', '0.6']);

    expect(trend.xTicks.map(tick => tick.label)).toEqual(['1 Mar', '15 Mar', '30 Mar']);
  });

  test('averages the runs of a day that have an estimate', () => {
    const trend = calculateTrend(
      ['01T09:00', '0.6'],
      ['01T10:00', '0.2'],
      ['01T11:00', null],
      ['02T09:00', '0.5'],
    );

    expect(trend.points.map(point => point.y)).toEqual([20, 0]);
  });
});

test.each([
  ['0.66665', '16.67 points'],
  ['0.51005', '1.01 points'],
  ['0.51', '1 point'],
  ['0.5', '0 points'],
  ['0.500000000001', '<0.000001 points'],
])('describes the error of the estimate %s as %s', (estimate, expectedText) => {
  expect(calculateTrend(['14T09:30', estimate]).points[0].errorText).toBe(expectedText);
});

test.each([
  ['0.5', [0, 1]],
  ['0.533', [0, 1, 2, 3, 4]],
  ['0.7', [0, 5, 10, 15, 20]],
  ['1', [0, 20, 40, 60]],
])('covers the error of the estimate %s with the ticks %j', (estimate, expectedValues) => {
  expect(calculateTrend(['14T09:30', estimate]).yTicks.map(tick => tick.value)).toEqual(
    expectedValues,
  );
});
