import { splitIntoRows } from './splitIntoRows';

test.each([
  ['inside one row', 12, 3, [{ rowIndex: 1, columnIndex: 2, cellCount: 3 }]],
  [
    'across two rows',
    8,
    5,
    [
      { rowIndex: 0, columnIndex: 8, cellCount: 2 },
      { rowIndex: 1, columnIndex: 0, cellCount: 3 },
    ],
  ],
  ['that starts before the grid', -4, 6, [{ rowIndex: 0, columnIndex: 0, cellCount: 2 }]],
  ['that ends after the grid', 28, 9, [{ rowIndex: 2, columnIndex: 8, cellCount: 2 }]],
  ['before the grid', -4, 4, []],
  ['after the grid', 30, 4, []],
  ['of no cells', 0, 0, []],
])('splits a range %s', (_description, startIndex, cellCount, expected) => {
  expect(splitIntoRows({ startIndex, cellCount }, 30, 10)).toEqual(expected);
});
