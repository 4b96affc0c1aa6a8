import { getPageRange, slicePages } from './streakPages';

test.each([
  [0, 0, 0, 0],
  [0, 200, 0, 0],
  [199, 2, 0, 1],
  [200, 1, 1, 1],
  [390, 420, 1, 4],
])(
  'from startIndex %i, %i spins cover pages %i to %i',
  (startIndex, spinCount, firstPageIndex, lastPageIndex) => {
    expect(getPageRange(startIndex, spinCount)).toEqual({ firstPageIndex, lastPageIndex });
  },
);

test('slices a partial last page from a sequence with a non-zero startIndex', () => {
  const spins = { startIndex: 400, encodedPockets: `${'1'.repeat(200)}234` };

  expect(slicePages(spins, { firstPageIndex: 3, lastPageIndex: 3 })).toEqual({
    startIndex: 600,
    encodedPockets: '234',
  });
});
