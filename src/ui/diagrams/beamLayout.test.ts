import { createBeamScale, getBarWidth, getLabelBounds, omitOverlappingLabels } from './beamLayout';

test('centers evenly spaced values on equal columns', () => {
  const values = [0, 1, 2, 3, 4];

  expect(values.map(createBeamScale(values, 5, 300))).toEqual([30, 90, 150, 210, 270]);
});

test('positions uneven and negative values in proportion', () => {
  const values = [30, -10, 0];

  expect(values.map(createBeamScale(values, 3, 320))).toEqual([280, 40, 100]);
});

test('centers a single value', () => {
  expect(createBeamScale([7], 1, 300)(7)).toBe(150);
});

test.each([
  { positions: [100, 0, 20], expected: 15 },
  { positions: [100, 100.01], expected: 4 },
  { positions: [100], expected: 44 },
])('gives bars at $positions a width of $expected', ({ positions, expected }) => {
  expect(getBarWidth(positions)).toBe(expected);
});

test.each([
  { x: 10, expectedLeft: 0 },
  { x: 150, expectedLeft: 110 },
  { x: 290, expectedLeft: 220 },
])('keeps a label at x=$x within the beam', ({ x, expectedLeft }) => {
  expect(getLabelBounds(x, 80, 300).left).toBe(expectedLeft);
});

test('keeps the outermost labels and omits those that overlap them', () => {
  const labels = [10, 0, 100, 190, 200].map(left => ({ left, width: 30 }));

  expect(omitOverlappingLabels(labels).map(label => label.left)).toEqual([0, 200, 100]);
});
