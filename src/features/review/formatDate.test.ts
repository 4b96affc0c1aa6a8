import { formatDayHeading, formatShortDate } from './formatDate';

const CURRENT_TIME = new Date('2026-03-14T00:05');

test.each([
  ['2026-03-14T00:00', 'Today'],
  ['2026-03-13T23:59', 'Yesterday'],
  ['2026-03-09T00:00', 'Monday 9 March'],
  ['2026-03-15T00:00', 'Sunday 15 March'],
  ['2025-03-14T00:00', '14 March 2025'],
])('formatDayHeading formats %s as %s', (date, expectedHeading) => {
  expect(formatDayHeading(new Date(date), CURRENT_TIME)).toBe(expectedHeading);
});

test.each([
  ['2026-03-09T00:00', '9 Mar'],
  ['2025-12-31T00:00', '31 Dec 2025'],
])('formatShortDate formats %s as %s', (date, expectedText) => {
  expect(formatShortDate(new Date(date), CURRENT_TIME)).toBe(expectedText);
});
