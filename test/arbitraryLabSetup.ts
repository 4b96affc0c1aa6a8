import { sum } from 'd3-array';
import fc from 'fast-check';
import Fraction from 'fraction.js';

import { COMPARISONS } from '../src/experiments/comparison';
import { BALL_COLORS } from '../src/experiments/labs/balls';
import { CARD_PATTERNS } from '../src/experiments/labs/cardPatterns';
import { CARD_TARGETS } from '../src/experiments/labs/deck';
import { DIE_FACES } from '../src/experiments/labs/die';
import { POCKET_GROUP_NAMES, POCKETS } from '../src/experiments/labs/rouletteWheel';
import {
  createBallBagSetup,
  createBinarySetup,
  createCardCountSetup,
  createCardPatternSetup,
  createDieSetup,
  createRouletteSetup,
  createTwoDiceSetup,
  createWeightedSetup,
  SAME_COLOR_EVENT,
} from './labSetups';

const comparison = fc.constantFrom(...COMPARISONS);
const positiveInteger = fc.integer({ min: 1, max: 10 ** 12 });

const binarySetup = positiveInteger.chain(denominator =>
  fc
    .nat(denominator)
    .map(numerator => createBinarySetup(new Fraction(numerator, denominator).toFraction())),
);

const cardCountSetup = fc.integer({ min: 1, max: 5 }).chain(drawCount =>
  fc
    .record({
      withReplacement: fc.boolean(),
      comparison,
      count: fc.nat(drawCount),
      target: fc.constantFrom(...CARD_TARGETS),
    })
    .map(options => createCardCountSetup({ drawCount, ...options })),
);

const colorCounts = fc
  .dictionary(fc.constantFrom(...BALL_COLORS), fc.oneof(fc.nat(4), fc.nat(50)), { minKeys: 1 })
  .filter(counts => sum(Object.values(counts)) > 0);

const ballBagSetup = fc.tuple(colorCounts, fc.boolean()).chain(([counts, withReplacement]) =>
  fc.integer({ min: 1, max: withReplacement ? 50 : sum(Object.values(counts)) }).chain(drawCount =>
    fc
      .oneof(
        {
          weight: 3,
          arbitrary: fc.record({
            comparison,
            count: fc.nat(drawCount),
            color: fc.constantFrom(...Object.keys(counts)),
          }),
        },
        { weight: 1, arbitrary: fc.constant({ event: SAME_COLOR_EVENT }) },
      )
      .map(options => createBallBagSetup(counts, { drawCount, withReplacement, ...options })),
  ),
);

const weight = positiveInteger.map(millionths => new Fraction(millionths, 10 ** 6).toString());

const weightedSetup = fc
  .array(fc.oneof(weight, fc.integer({ min: 1, max: 9 })), { minLength: 2, maxLength: 10 })
  .chain(weights =>
    fc.nat(weights.length - 1).map(targetIndex => createWeightedSetup(weights, { targetIndex })),
  );

/** Any setup that labSetupSchema accepts. The labs with the most parameters have the most weight. */
export const arbitraryLabSetup = fc.oneof(
  binarySetup,
  fc.shuffledSubarray([...DIE_FACES], { minLength: 1 }).map(createDieSetup),
  fc
    .tuple(comparison, fc.integer({ min: 2, max: 12 }))
    .map(params => createTwoDiceSetup(...params)),
  { weight: 3, arbitrary: cardCountSetup },
  fc.constantFrom(...CARD_PATTERNS).map(createCardPatternSetup),
  { weight: 8, arbitrary: ballBagSetup },
  weightedSetup,
  fc.constantFrom(...POCKET_GROUP_NAMES).map(createRouletteSetup),
  fc
    .shuffledSubarray([...POCKETS], { minLength: 1, maxLength: 36 })
    .map(pockets => createRouletteSetup('custom', pockets)),
);

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
