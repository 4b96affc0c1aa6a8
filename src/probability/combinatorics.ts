/** The number of ordered selections; 0 unless 0 <= selectionCount <= itemCount. */
export function countPermutations(itemCount: number, selectionCount: number): bigint {
  if (selectionCount < 0 || selectionCount > itemCount) {
    return 0n;
  }
  let product = 1n;
  for (let index = 0; index < selectionCount; index++) {
    product *= BigInt(itemCount - index);
  }
  return product;
}

export function calculateFactorial(itemCount: number): bigint {
  return countPermutations(itemCount, itemCount);
}

/** The number of unordered selections; 0 unless 0 <= selectionCount <= itemCount. */
export function countCombinations(itemCount: number, selectionCount: number): bigint {
  const smallerCount = Math.min(selectionCount, itemCount - selectionCount);
  if (smallerCount < 0) {
    return 0n;
  }
  return countPermutations(itemCount, smallerCount) / calculateFactorial(smallerCount);
}
