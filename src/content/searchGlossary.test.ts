import fc from 'fast-check';
import { getGlossaryTerms } from './glossary';
import { searchGlossary } from './searchGlossary';

function createTerm(term, definition = 'None.') {
  return { id: 'id', term, definition, example: 'Example.', lessonId: 'lesson' };
}

function searchNames(query, terms = getGlossaryTerms()) {
  return searchGlossary(terms, query).map(match => match.term.term);
}

test.each(['', '   '])('returns every term for the blank query %j', query => {
  expect(searchNames(query)).toHaveLength(getGlossaryTerms().length);
});

test('returns nothing when no term matches', () => {
  expect(searchNames('xyzq')).toEqual([]);
});

test.each([
  ['case', 'VENN'],
  ['precomposed accents', 'vénn'],
  ['combining accents', 've\u0301nn'],
  ['surrounding spaces', '  venn '],
  ['repeated spaces', 'venn   diagram'],
])('ignores %s in the query', (_name, query) => {
  expect(searchNames(query)).toEqual(['Venn diagram']);
});

test.each(['two-way', 'two way'])('finds a hyphenated name with %j', query => {
  expect(searchNames(query)).toEqual(['Two-way table']);
});

test.each([
  ["Bayes' theorem", 'Base rate'],
  ['Bayes’ theorem', 'Base rate'],
  ['"or" rule', 'Addition rule'],
])('treats straight and curly quotation marks alike in %j', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each([
  ['experimental probability', 'Relative frequency'],
  ['disjoint', 'Mutually exclusive events'],
  ['mean', 'Expected value'],
  ['variance', 'Standard deviation'],
  ['permutation', 'Combination'],
])('finds the synonym %j in the definition of %s', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

test.each(['(', '*', '\\', '[a-z]'])('matches %j as plain text', query => {
  expect(searchNames(query, [createTerm('Other'), createTerm('Match', `Has ${query}`)])).toEqual([
    'Match',
  ]);
});

test('ranks name prefixes, then other name matches, then definition matches', () => {
  const terms = [
    createTerm('Union', 'An event.'),
    createTerm('Compound event'),
    createTerm('Event'),
  ];

  expect(searchNames('event', terms)).toEqual(['Event', 'Compound event', 'Union']);
});

test('returns the range of every occurrence', () => {
  expect(searchGlossary([createTerm('Run', 'A run of runs.')], 'run')).toMatchObject([
    {
      nameRanges: [{ start: 0, end: 3 }],
      definitionRanges: [
        { start: 2, end: 5 },
        { start: 9, end: 12 },
      ],
    },
  ]);
});

test('returns ranges in the original text when normalisation changes its length', () => {
  const [match] = searchGlossary([createTerm('E\u0301tude de Me\u0301re\u0301')], 'mere');

  expect(match.nameRanges).toEqual([{ start: 10, end: 16 }]);
});

test('returns only non-empty ranges within the text for any input', () => {
  const textArbitrary = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, query) =>
      searchGlossary([createTerm(prefix + query)], query).every(({ term, nameRanges }) =>
        nameRanges.every(({ start, end }) => start < end && end <= term.term.length),
      ),
    ),
    { seed: 1 },
  );
});
