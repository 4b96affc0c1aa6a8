import { findRegionAt, getVennGeometry } from './vennGeometry';

// At this width the circles have a radius of 93 and centers at (103.5, 95) and (196.5, 95).
const geometry = getVennGeometry(300);

test.each([
  { x: 40, y: 95, expected: 'leftOnly' },
  { x: 110, y: 15, expected: 'leftOnly' },
  { x: 150, y: 20, expected: 'both' },
  { x: 260, y: 95, expected: 'rightOnly' },
  { x: 20, y: 20, expected: 'neither' },
  { x: 150, y: 8, expected: 'neither' },
])('finds $expected at ($x, $y)', ({ x, y, expected }) => {
  expect(findRegionAt(geometry, x, y)).toBe(expected);
});
