import Fraction from 'fraction.js';

const ONE = new Fraction(1);

/** One value for each of the four regions into which events A and B divide the sample space. */
export interface Regions<Value> {
  both: Value;
  onlyA: Value;
  onlyB: Value;
  neither: Value;
}

/** A conditional probability is null if its condition has probability 0. */
export interface TwoEvents extends Regions<Fraction> {
  a: Fraction;
  b: Fraction;
  union: Fraction;
  aGivenB: Fraction | null;
  bGivenA: Fraction | null;
  bGivenNotA: Fraction | null;
  isIndependent: boolean;
  isMutuallyExclusive: boolean;
}

function calculateConditional(intersection: Fraction, condition: Fraction): Fraction | null {
  return condition.equals(0) ? null : intersection.div(condition);
}

/** The values of P(A and B) that are consistent with P(A) = a and P(B) = b. */
export function calculateIntersectionBounds(
  a: Fraction,
  b: Fraction,
): { min: Fraction; max: Fraction } {
  const excess = a.add(b).sub(1);
  return { min: excess.gt(0) ? excess : new Fraction(0), max: a.lt(b) ? a : b };
}

/** `both` must be within calculateIntersectionBounds(a, b). */
export function createTwoEvents(a: Fraction, b: Fraction, both: Fraction): TwoEvents {
  const onlyB = b.sub(both);
  const union = a.add(onlyB);
  return {
    a,
    b,
    both,
    onlyA: a.sub(both),
    onlyB,
    neither: ONE.sub(union),
    union,
    aGivenB: calculateConditional(both, b),
    bGivenA: calculateConditional(both, a),
    bGivenNotA: calculateConditional(onlyB, ONE.sub(a)),
    isIndependent: both.equals(a.mul(b)),
    isMutuallyExclusive: both.equals(0),
  };
}

/** The counts must not all be 0. */
export function createTwoEventsFromCounts({
  both,
  onlyA,
  onlyB,
  neither,
}: Regions<number>): TwoEvents {
  const total = both + onlyA + onlyB + neither;
  return createTwoEvents(
    new Fraction(both + onlyA, total),
    new Fraction(both + onlyB, total),
    new Fraction(both, total),
  );
}

export function createTwoEventsFromConditionals(
  a: Fraction,
  bGivenA: Fraction,
  bGivenNotA: Fraction,
): TwoEvents {
  const both = a.mul(bGivenA);
  return createTwoEvents(a, both.add(ONE.sub(a).mul(bGivenNotA)), both);
}
