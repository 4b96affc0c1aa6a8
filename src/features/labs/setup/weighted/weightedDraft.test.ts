import { DEFAULT_WEIGHTED_PARAMS } from '../../../../experiments/labs/weighted';
import { addOutcome, removeOutcome, validateWeightedDraft } from './weightedDraft';

function createDraft(firstOutcome) {
  return { outcomes: [firstOutcome, { label: 'Other', weight: '1' }], targetIndex: 0 };
}

test.each([
  [' 2,5 ', '2.5'],
  ['.000001', '0.000001'],
  ['1,000,000', '1000000'],
])('the typed weight "%s" is stored as "%s"', (text, expectedWeight) => {
  const { lab } = validateWeightedDraft(createDraft({ label: 'First', weight: text }));

  expect(lab.setup.params.outcomes[0].weight).toBe(expectedWeight);
});

test('reports the errors of a label and its weight together', () => {
  const { errors } = validateWeightedDraft(createDraft({ label: ' ', weight: '0' }));

  expect(errors).toEqual({
    'outcomes.0.label': 'Enter a name',
    'outcomes.0.weight': 'Enter a weight above 0',
  });
});

test('addOutcome skips a default label that is in use', () => {
  const draft = removeOutcome(addOutcome(DEFAULT_WEIGHTED_PARAMS), 0);

  expect(addOutcome(draft).outcomes[3].label).toBe('Outcome E');
});

test.each([
  [0, 1, 0],
  [2, 1, 1],
  [2, 2, 0],
])('removing outcome %i moves targetIndex from %i to %i', (index, targetIndex, expectedIndex) => {
  const draft = removeOutcome({ ...DEFAULT_WEIGHTED_PARAMS, targetIndex }, index);

  expect(draft.targetIndex).toBe(expectedIndex);
});
