import { ALL_CASES, findMismatches } from './findMismatches';

test.each(ALL_CASES)('$id: $description', referenceCase => {
  expect(findMismatches(referenceCase)).toEqual([]);
});

test.each([
  ['a wrong fraction', { fraction: '1/5' }],
  ['a decimal outside the tolerance', { decimal: '0.16666667' }],
  ['a field that the evaluator lacks', { coverage: '0.5' }],
])('findMismatches reports %s', (_description, expected) => {
  expect(findMismatches({ area: 'die', input: { faces: [6] }, expected })).toHaveLength(1);
});
