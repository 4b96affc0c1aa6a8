import { collectStrings, EXAMPLES, STEPS, TERMS } from '../../test/content/contentEntries';
import { findGlossaryTerm } from './glossary';
import { getLessons } from './lessons';
import { parseGlossaryLinks } from './parseGlossaryLinks';

// The most monospace characters that fit across a 320 pt screen.
const MAX_FORMULA_LENGTH = 28;
const MONOSPACE_ONLY_GLYPHS = /[∩∪Σσμ≈√′]/;

const FORMULAS = STEPS.filter(step => step.type === 'formula');
const MONOSPACE_STRINGS = [
  ...FORMULAS.flatMap(({ lines, symbols }) => [...lines, ...symbols.map(({ symbol }) => symbol)]),
  ...EXAMPLES.flatMap(({ lines }) => lines.flatMap(({ math }) => math ?? [])),
  ...TERMS.flatMap(({ formulaLines }) => formulaLines ?? []),
];
const LINKABLE_STRINGS = STEPS.filter(({ type }) => type !== 'check').map(({ body }) => body);
const ALL_STRINGS = collectStrings([getLessons(), STEPS, TERMS]);

test('no lesson or its challenge uses a step id twice', () => {
  const keys = STEPS.map(({ key }) => key);

  expect([...new Set(keys)]).toEqual(keys);
});

test('no question repeats another question or a worked example', () => {
  const bodies = STEPS.map(({ body }) => body);

  expect([...new Set(bodies)]).toEqual(bodies);
});

test('every formula line fits a small phone', () => {
  expect(MONOSPACE_STRINGS.filter(line => line.length > MAX_FORMULA_LENGTH)).toEqual([]);
});

test('prose uses no glyph that only the monospace font has', () => {
  const proseStrings = ALL_STRINGS.filter(text => !MONOSPACE_STRINGS.includes(text));

  expect(proseStrings.filter(text => MONOSPACE_ONLY_GLYPHS.test(text))).toEqual([]);
});

test('every glossary link resolves', () => {
  const termIds = LINKABLE_STRINGS.flatMap(parseGlossaryLinks).flatMap(
    ({ termId }) => termId ?? [],
  );

  expect(termIds.filter(termId => !findGlossaryTerm(termId))).toEqual([]);
});

test('no link markup is displayed as text', () => {
  const displayedStrings = ALL_STRINGS.flatMap(text =>
    LINKABLE_STRINGS.includes(text) ? parseGlossaryLinks(text).map(segment => segment.text) : text,
  );

  expect(displayedStrings.filter(text => /[[\]]/.test(text))).toEqual([]);
});
