import { parseGlossaryLinks } from './parseGlossaryLinks';

test('splits text around a link', () => {
  expect(parseGlossaryLinks('Count the [outcomes](outcome) first.')).toEqual([
    { text: 'Count the ' },
    { text: 'outcomes', termId: 'outcome' },
    { text: ' first.' },
  ]);
});

test('returns no empty segment for links at the start and end', () => {
  expect(parseGlossaryLinks('[Union](union) or [two-way table](two-way-table)')).toEqual([
    { text: 'Union', termId: 'union' },
    { text: ' or ' },
    { text: 'two-way table', termId: 'two-way-table' },
  ]);
});

test('keeps other brackets as plain text', () => {
  expect(parseGlossaryLinks('P(A) is in [0, 1] (always)')).toEqual([
    { text: 'P(A) is in [0, 1] (always)' },
  ]);
});
