import { range } from 'd3-array';
import fc from 'fast-check';

import { arbitraryLabSetup, PROPERTY_OPTIONS } from '../../test/arbitraryLabSetup';
import { countDecimalPlaces, evaluateExpression } from '../../test/content/arithmetic';
import {
  createBallBagSetup,
  createBinarySetup,
  createCardCountSetup,
  createCardPatternSetup,
  createDieSetup,
  createRouletteSetup,
  createTwoDiceSetup,
  createWeightedSetup,
  FULL_BAG,
  SAME_COLOR_EVENT,
} from '../../test/labSetups';
import { formatDecimal, formatFraction } from '../format/formatNumber';
import { createExperiment } from './createExperiment';
import { calculateTheoreticalProbability } from './experiment';
import { CARD_PATTERNS } from './labs/cardPatterns';

/** evaluateExpression rounds each side to 8 decimal places. */
const TOLERANCE = 1.5e-8;

function listFormulas(setup) {
  return createExperiment(setup)
    .describeWorking()
    .map(({ formula }) => formula);
}

/** Writes out the terms that an ellipsis stands for. */
function expandEllipsis(expression) {
  return expression.replace(/P\((\d+)\)( . )… . P\((\d+)\)/, (_match, first, operator, last) =>
    range(Number(first), Number(last) + 1)
      .map(count => `P(${count})`)
      .join(operator),
  );
}

function isTrueStatement(left, relation, rightText, right) {
  switch (relation) {
    case '<':
      return left < right + TOLERANCE;
    case '>':
      return left > right;
    case '≈':
      return Math.abs(left - right) < 0.5 / 10 ** countDecimalPlaces(rightText) + TOLERANCE;
    default:
      return Math.abs(left - right) < TOLERANCE;
  }
}

/** Evaluates both sides of every relation. A line that starts with a name, such as P(0), defines it. */
function findFalseStatements(formulas) {
  const definitions = new Map();
  const evaluateSide = side =>
    evaluateExpression(
      expandEllipsis(side).replace(
        /P\((\w+)\)/g,
        (name, count) =>
          `(${definitions.get(name) ?? definitions.get('P(k)').replaceAll('k', count)})`,
      ),
    );
  return formulas.flatMap(formula => {
    const [, name, statement] = formula.match(/^(?:([Pp](?:\(\w+\))?) = )?(.*)$/);
    const [firstSide, ...otherSides] = statement.split(/ [=≈<>] /);
    const relations = statement.match(/[=≈<>]/g);
    definitions.set(name, firstSide);
    return otherSides.filter(
      (side, index) =>
        !isTrueStatement(evaluateSide(firstSide), relations[index], side, evaluateSide(side)),
    );
  });
}

test('every statement in the working of any setup is true', () => {
  fc.assert(
    fc.property(arbitraryLabSetup, setup => {
      expect(findFalseStatements(listFormulas(setup))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(CARD_PATTERNS)('every statement in the working of %s is true', pattern => {
  expect(findFalseStatements(listFormulas(createCardPatternSetup(pattern)))).toEqual([]);
});

test('findFalseStatements detects a wrong sum', () => {
  expect(findFalseStatements(['P(k) = k/20', 'P(1) + P(2) + … + P(4) = 9/20'])).toEqual(['9/20']);
});

test('the working of any setup ends in its theoretical value', () => {
  fc.assert(
    fc.property(arbitraryLabSetup, setup => {
      const theoretical = calculateTheoreticalProbability(createExperiment(setup));

      const lastValue = listFormulas(setup)
        .at(-1)
        .replace(/([<>]) /, '$1')
        .split(' ')
        .at(-1);

      expect(lastValue).toBe(formatFraction(theoretical) ?? formatDecimal(theoretical));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [
    'a product of draws',
    createBallBagSetup({ red: 3, blue: 2 }, { drawCount: 2, count: 2 }),
    ['3/5 × 2/4 = 6/20 = 3/10'],
  ],
  [
    'the number of orders',
    createBallBagSetup({ red: 3, blue: 8 }, { drawCount: 2 }),
    ['2 × 3/11 × 8/10 = 48/110 = 24/55'],
  ],
  [
    '"at least one" as a complement',
    createCardCountSetup({ drawCount: 2, comparison: 'atLeast' }),
    ['P(0) = 39/52 × 38/51 = 1482/2652', '1 − P(0) = 1 − 1482/2652 = 1170/2652 = 15/34'],
  ],
  [
    'one term for each color',
    createBallBagSetup({ red: 3, blue: 2, green: 1 }, { drawCount: 2, event: SAME_COLOR_EVENT }),
    [
      'P(red) = 3/6 × 2/5 = 6/30',
      'P(blue) = 2/6 × 1/5 = 2/30',
      'P(red) + P(blue) = 6/30 + 2/30 = 8/30 = 4/15',
    ],
  ],
  [
    'the values of the combinations for one color',
    createBallBagSetup({ red: 7, blue: 3 }, { drawCount: 6, event: SAME_COLOR_EVENT }),
    ['C(7, 6) ÷ C(10, 6) = 7/210 = 1/30'],
  ],
  [
    'a long sum with an ellipsis',
    createBallBagSetup(FULL_BAG, { drawCount: 20, comparison: 'atMost', count: 6 }),
    ['P(k) = C(50, k) × C(250, 20 − k) ÷ C(300, 20)', 'P(0) + P(1) + … + P(6) ≈ 0.9680'],
  ],
  [
    'the count before the reduced form',
    createTwoDiceSetup('exactly', 7),
    ['6 × 6 = 36', '6/36 = 1/6'],
  ],
  ['a fraction in lowest terms once', createDieSetup([6]), ['1/6']],
  ['a certain binary event', createBinarySetup('1'), ['p = 1']],
  ['whole weights as a fraction', createWeightedSetup([2, 8]), ['2 + 8 = 10', '2/10 = 1/5']],
  [
    'decimal weights exactly',
    createWeightedSetup([0.1, 0.2]),
    ['0.1 + 0.2 = 0.3', '0.1 ÷ 0.3 = 1/3'],
  ],
  ['roulette over 37', createRouletteSetup('red'), ['18/37']],
])('writes %s', (_description, setup, expected) => {
  expect(listFormulas(setup)).toEqual(expected);
});

test.each([
  ['impossible', { count: 0 }],
  ['certain', { comparison: 'atLeast', count: 1 }],
])('says why an event is %s', (adjective, event) => {
  const setup = createBallBagSetup({ red: 3, blue: 2 }, { drawCount: 3, ...event });

  const [{ explanation }] = createExperiment(setup).describeWorking();

  expect(explanation).toContain(
    `Every trial gives 1 to 3 red balls, so the event is ${adjective}.`,
  );
});

test.each([
  [{ red: 3, blue: 2 }, 'You draw from 5 balls, including 3 red balls.'],
  [{ red: 0, blue: 2 }, 'You draw from 2 balls, and there are no red balls.'],
  [{ red: 3, blue: 0 }, 'You draw from 3 red balls.'],
  [{ red: 1, blue: 2 }, 'Every trial gives 0 or 1 red ball'],
])('describes two draws from %j with "%s"', (ballCounts, expected) => {
  const setup = createBallBagSetup(ballCounts, { drawCount: 2, count: 2 });

  const [{ explanation }] = createExperiment(setup).describeWorking();

  expect(explanation).toContain(expected);
});

test('defines C(n, r) once', () => {
  const steps = createExperiment(createCardPatternSetup('onePair')).describeWorking();

  expect(steps.filter(({ explanation }) => explanation.includes('C(n, r)'))).toEqual([steps[0]]);
});
