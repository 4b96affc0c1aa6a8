import { createTestRun } from '../../../test/createTestRun';
import { setTimeZone } from '../../../test/setTimeZone';
import { groupRunsByDay } from './groupRunsByDay';

function createRuns(timestamps: string[]) {
  return timestamps.map(createdAt => createTestRun({ createdAt }));
}

function countRunsByDayOfMonth(timestamps: string[]) {
  const days = groupRunsByDay(createRuns(timestamps));
  return Object.fromEntries(days.map(({ date, runs }) => [date.getDate(), runs.length]));
}

test.each([
  ['UTC', { 14: 1, 15: 1 }],
  ['America/Los_Angeles', { 14: 2 }],
  ['Asia/Kathmandu', { 15: 2 }],
])('groups by the local day in %s', (timeZone, expectedCounts) => {
  setTimeZone(timeZone);

  expect(countRunsByDayOfMonth(['2026-03-14T23:59:59.999Z', '2026-03-15T00:00Z'])).toEqual(
    expectedCounts,
  );
});

test('keeps a day of 25 hours in one group', () => {
  setTimeZone('Europe/London');

  expect(countRunsByDayOfMonth(['2026-10-24T23:10Z', '2026-10-25T23:50Z'])).toEqual({ 25: 2 });
});

test('orders by createdAt after the clock was set back', () => {
  const [noonRun, morningRun, eveningRun] = createRuns([
    '2026-03-14T12:00',
    '2026-03-14T08:00',
    '2026-03-14T20:00',
  ]);

  const [day] = groupRunsByDay([noonRun, morningRun, eveningRun]);

  expect(day.runs).toEqual([eveningRun, noonRun, morningRun]);
});

test('orders runs with one createdAt independently of the input order', () => {
  const runs = createRuns(['2026-03-14T12:00', '2026-03-14T12:00']);

  expect(groupRunsByDay([...runs].reverse())).toEqual(groupRunsByDay(runs));
});
