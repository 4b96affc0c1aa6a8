import {
  approximateLongestRun,
  calculateLongestRunDistribution,
  calculateLongestRunTail,
} from './longestRun';

const POCKET_COUNTS = Array.from({ length: 36 }, (_, index) => index + 1);

function enumerateDistribution(probability, trialCount) {
  const probabilities = Array(trialCount + 1).fill(0);
  for (let sequence = 0; sequence < 2 ** trialCount; sequence++) {
    const runs = sequence.toString(2).split('0');
    const successCount = runs.join('').length;
    probabilities[Math.max(...runs.map(run => run.length))] +=
      probability ** successCount * (1 - probability) ** (trialCount - successCount);
  }
  return probabilities;
}

describe('calculateLongestRunDistribution', () => {
  test.each([
    [12, 10],
    [18, 13],
    [36, 14],
  ])('matches enumeration for %i/37 and %i trials', (pocketCount, trialCount) => {
    const expected = enumerateDistribution(pocketCount / 37, trialCount);

    const { probabilities } = calculateLongestRunDistribution(pocketCount / 37, trialCount);

    expect(probabilities).toEqual(expected.map(value => expect.closeTo(value, 12)));
  });

  test.each([10, 1_000, 1_001, 100_000])('sums to 1 for every k/37 at %i trials', trialCount => {
    const sums = POCKET_COUNTS.map(pocketCount =>
      calculateLongestRunDistribution(pocketCount / 37, trialCount).probabilities.reduce(
        (sum, probability) => sum + probability,
      ),
    );

    expect(sums).toEqual(POCKET_COUNTS.map(() => expect.closeTo(1, 10)));
  });
});

describe('calculateLongestRunTail', () => {
  test('is 1 for a runLength of 0', () => {
    expect(calculateLongestRunTail(1 / 37, 10, 0)).toBe(1);
  });

  test('is 0 for a runLength above trialCount', () => {
    expect(calculateLongestRunTail(36 / 37, 10, 11)).toBe(0);
  });

  test.each([20, 100_000])('keeps the digits of a tail below 1e-16 at %i trials', trialCount => {
    // Two such runs in one sequence are negligible, so the tail is the expected number of runs.
    const expected = 37 ** -15 * (1 + ((trialCount - 15) * 36) / 37);

    expect(calculateLongestRunTail(1 / 37, trialCount, 15) / expected).toBeCloseTo(1, 9);
  });
});

describe('approximateLongestRun', () => {
  test('is log base 1/p of n·(1 − p)', () => {
    expect(approximateLongestRun(0.5, 2_048)).toBeCloseTo(10, 12);
  });

  test.each([
    ['negative', 36 / 37],
    ['between 0 and 1', 1 / 37],
  ])('is null where the formula is %s', (_description, probability) => {
    expect(approximateLongestRun(probability, 10)).toBeNull();
  });
});
