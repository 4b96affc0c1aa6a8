import {
  countDecimalPlaces,
  evaluateExpression,
  extractValues,
  findEqualities,
  normalizeValue,
  roundValue,
} from '../../test/content/arithmetic';
import { CHALLENGE_ANSWERS } from '../../test/content/challengeAnswers';
import {
  CHECKS,
  collectStrings,
  EXAMPLES,
  FIGURES,
  STEPS,
  TERMS,
} from '../../test/content/contentEntries';
import { EXAMPLE_RESULTS } from '../../test/content/exampleResults';
import { GLOSSARY_RESULTS } from '../../test/content/glossaryResults';
import { LESSON_CHECK_ANSWERS } from '../../test/content/lessonCheckAnswers';
import { BAR_VALUES, QUOTED_VALUES } from '../../test/content/quotedValues';

const ENTRIES = [...STEPS, ...TERMS];

describe('numeric questions', () => {
  const answers = { ...LESSON_CHECK_ANSWERS, ...CHALLENGE_ANSWERS };
  const checks = CHECKS.filter(({ choices, correctIndex }) => /\d/.test(choices[correctIndex]));

  test('each has a recomputed answer', () => {
    expect(Object.keys(answers).sort()).toEqual(checks.map(({ key }) => key).sort());
  });

  test.each(checks)(
    '$key marks the recomputed answer as correct',
    ({ key, choices, correctIndex }) => {
      expect(extractValues(choices[correctIndex])[0]).toBe(normalizeValue(Number(answers[key])));
    },
  );

  test.each(checks)('$key has choices that differ in value', ({ choices }) => {
    const values = choices.map(choice => extractValues(choice)[0] ?? choice);

    expect([...new Set(values)]).toEqual(values);
  });
});

describe('worked examples', () => {
  test('each has recomputed results', () => {
    expect(Object.keys(EXAMPLE_RESULTS).sort()).toEqual(EXAMPLES.map(({ key }) => key).sort());
  });

  test.each(EXAMPLES)('$key ends every line on the recomputed result', ({ key, lines }) => {
    const results = lines.flatMap(({ math = '' }) => extractValues(math).slice(-1));

    expect(results).toEqual(EXAMPLE_RESULTS[key].map(normalizeValue));
  });
});

describe('numeric glossary examples', () => {
  const terms = TERMS.filter(({ example }) => /\d/.test(example));

  test('each has a recomputed result', () => {
    expect(Object.keys(GLOSSARY_RESULTS).sort()).toEqual(terms.map(({ id }) => id).sort());
  });

  test.each(terms)('$id ends on the recomputed result', ({ id, example }) => {
    expect(extractValues(example).at(-1)).toBe(normalizeValue(GLOSSARY_RESULTS[id]));
  });
});

describe('bar figures', () => {
  const figures = FIGURES.filter(figure => figure.kind === 'bars');

  test('each has recomputed values', () => {
    expect(Object.keys(BAR_VALUES).sort()).toEqual(figures.map(({ key }) => key).sort());
  });

  test.each(figures)('$key draws the recomputed values', ({ key, bars }) => {
    expect(bars.map(({ value }) => value)).toEqual(BAR_VALUES[key].map(normalizeValue));
  });
});

test.each(Object.entries(QUOTED_VALUES))('%s quotes the recomputed values', (key, values) => {
  const strings = collectStrings(
    ENTRIES.find(entry => entry.key === key),
    ['description'],
  );

  expect(strings.flatMap(extractValues)).toEqual(
    expect.arrayContaining(values.map(normalizeValue)),
  );
});

describe('written arithmetic', () => {
  const equalities = ENTRIES.flatMap(entry =>
    collectStrings(entry)
      .flatMap(findEqualities)
      .map(equality => ({ ...equality, key: entry.key })),
  );

  test.each(equalities.filter(({ isExact }) => isExact))(
    '$key: $left equals $right',
    ({ left, right }) => {
      expect(evaluateExpression(left)).toBe(evaluateExpression(right));
    },
  );

  test.each(equalities.filter(({ isExact }) => !isExact))(
    '$key: $left rounds to $right',
    ({ left, right }) => {
      expect(roundValue(evaluateExpression(left), countDecimalPlaces(right))).toBe(
        evaluateExpression(right),
      );
    },
  );
});
