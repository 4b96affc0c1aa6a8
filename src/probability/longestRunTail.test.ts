import { calculateTailByFeller, calculateTailByRecurrence } from './longestRunTail';

const POCKET_COUNTS = Array.from({ length: 36 }, (_, index) => index + 1);
// The smallest trial count for which Feller's form is used, where its error is largest.
const TRIAL_COUNT = 1_001;

test.each(POCKET_COUNTS)('both methods agree at every runLength for %i/37', pocketCount => {
  const differences = Array.from({ length: TRIAL_COUNT }, (_, index) =>
    Math.abs(
      calculateTailByFeller(pocketCount / 37, TRIAL_COUNT, index + 1) -
        calculateTailByRecurrence(pocketCount / 37, TRIAL_COUNT, index + 1),
    ),
  );

  expect(Math.max(...differences)).toBeLessThan(1e-11);
});
