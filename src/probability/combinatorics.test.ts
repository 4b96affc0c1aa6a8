import fc from 'fast-check';

import { calculateFactorial, countCombinations, countPermutations } from './combinatorics';

test.each([
  [10, 3, '720'],
  [10, 0, '1'],
  [3, 4, '0'],
  [3, -1, '0'],
])('countPermutations(%d, %d) is %s', (itemCount, selectionCount, expected) => {
  expect(String(countPermutations(itemCount, selectionCount))).toBe(expected);
});

test.each([
  [0, '1'],
  [25, '15511210043330985984000000'],
])('calculateFactorial(%d) is %s', (itemCount, expected) => {
  expect(String(calculateFactorial(itemCount))).toBe(expected);
});

test.each([
  [10, 3, '120'],
  [0, 0, '1'],
  [3, 4, '0'],
  [3, -1, '0'],
])('countCombinations(%d, %d) is %s', (itemCount, selectionCount, expected) => {
  expect(String(countCombinations(itemCount, selectionCount))).toBe(expected);
});

test("countCombinations satisfies Pascal's rule", () => {
  fc.assert(
    fc.property(
      fc.nat(100),
      fc.nat(100),
      (n, k) =>
        countCombinations(n + 1, k + 1) === countCombinations(n, k) + countCombinations(n, k + 1),
    ),
    { seed: 1 },
  );
});
