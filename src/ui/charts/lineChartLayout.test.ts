import { cross, range } from 'd3-array';
import {
  calculatePlotLayout,
  positionReferenceLabels,
  selectVisibleXTicks,
} from './lineChartLayout';

const AXES = {
  xDomain: [1, 3.09],
  xTicks: [
    { value: 1, label: '10' },
    { value: 2, label: '100' },
    { value: 3, label: '1,000' },
    { value: 3.09, label: '1,234' },
  ],
  yTicks: [
    { value: 0, label: '0%' },
    { value: 100, label: '100%' },
  ],
};
const LAYOUT = calculatePlotLayout(AXES, {
  width: 256,
  plotHeight: 140,
  characterWidth: 7.2,
  lineHeight: 16,
});

const LABEL_PAIRS = cross(range(101), range(101), (theoretical, estimate) =>
  positionReferenceLabels(
    [
      { label: 'Theoretical', value: theoretical },
      { label: 'Estimate', value: estimate },
    ],
    [
      { x: 1, y: 0 },
      { x: 2, y: 70 },
      { x: 3.09, y: 50 },
    ],
    LAYOUT,
  ).map(({ bounds }) => bounds),
);

test('maps the ends of both axes to the edges of the plot', () => {
  const { getX, getY, left, right, top, bottom } = LAYOUT;

  expect([getX(1), getX(3.09), getY(0), getY(100)]).toEqual([left, right, bottom, top]);
});

test('drops an x label that would overlap the last one', () => {
  const labels = selectVisibleXTicks(AXES.xTicks, LAYOUT).map(({ label }) => label);

  expect(labels).toEqual(['10', '100', '1,234']);
});

test('two reference labels never overlap', () => {
  const overlappingPairs = LABEL_PAIRS.filter(
    ([lower, upper]) =>
      Math.abs(lower.top - upper.top) < LAYOUT.lineHeight &&
      upper.left + upper.width > lower.left &&
      lower.left + lower.width > upper.left,
  );

  expect(overlappingPairs).toEqual([]);
});

test('a reference label never leaves the chart or covers an axis', () => {
  const outlyingLabels = LABEL_PAIRS.flat().filter(
    ({ left, top }) => left < LAYOUT.left || top < 0 || top + LAYOUT.lineHeight > LAYOUT.bottom,
  );

  expect(outlyingLabels).toEqual([]);
});

test('a reference label moves left of a data line that would cross it', () => {
  const points = [
    { x: 1, y: 90 },
    { x: 2.9, y: 90 },
    { x: 3.09, y: 10 },
  ];

  const [{ bounds }] = positionReferenceLabels([{ label: 'Estimate', value: 50 }], points, LAYOUT);

  expect(bounds.left + bounds.width).toBeLessThan(LAYOUT.getX(2.9));
});
