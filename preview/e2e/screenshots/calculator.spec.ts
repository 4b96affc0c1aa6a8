import { captureState } from '../captureState';
import { enterText, openHomeTile, pressButton, selectOption, test } from '../previewTest';

const PROBABILITY = 'Chance each try (p)';
const TRIAL_COUNT = 'Number of tries (n)';
const LONG_FRACTION = '499999999979/999999999989';

/** Each state's name, the options to select, and the text to enter by field label. */
const STATES: [string, (string | RegExp)[], Record<string, string>?][] = [
  ['basic', ['Basic']],
  ['basic-longest', ['Basic'], { Favourable: '123456789011', 'Total outcomes': '999999999989' }],
  ['basic-invalid', ['Basic'], { Favourable: '53' }],
  ['independent', ['A and B']],
  ['independent-extreme', ['A and B'], { 'Chance of A': '1', 'Chance of B': '0.000000000001' }],
  ['independent-invalid', ['A and B'], { 'Chance of A': '50', 'Chance of B': '1/0' }],
  ['complement', ['Not A']],
  ['complement-certain', ['Not A'], { 'Chance of A': '0' }],
  ['complement-invalid', ['Not A'], { 'Chance of A': '' }],
  ['at-least-one', ['At least one']],
  ['at-least-one-longest', ['At least one'], { [PROBABILITY]: '1/37', [TRIAL_COUNT]: '1,000' }],
  ['at-least-one-invalid', ['At least one'], { [PROBABILITY]: 'half', [TRIAL_COUNT]: '1001' }],
  ['two-events-counts', ['Two events']],
  [
    'two-events-longest',
    ['Two events'],
    { 'Both A and B': '999983', 'A but not B': '1000000', 'B but not A': '1' },
  ],
  ['two-events-probabilities', ['Two events', 'Probabilities', /^Neither/], { 'P(A and B)': '0' }],
  [
    'two-events-conditionals',
    ['Two events', 'Conditionals', /^A given B/],
    { 'P(A)': '1%', 'P(B given A)': '90%', 'P(B given not A)': '5%' },
  ],
  [
    'two-events-undefined',
    ['Two events', /^A given B/],
    { 'Both A and B': '0', 'B but not A': '0' },
  ],
  ['two-events-invalid', ['Two events', 'Probabilities'], { 'P(A)': '0.9' }],
  ['binomial', ['Binomial']],
  [
    'binomial-decimal',
    ['Binomial', 'At most'],
    { [PROBABILITY]: '0.41', [TRIAL_COUNT]: '20', Successes: '12' },
  ],
  [
    'binomial-longest',
    ['Binomial', 'Between'],
    {
      [PROBABILITY]: LONG_FRACTION,
      [TRIAL_COUNT]: '1000',
      'Fewest successes': '490',
      'Most successes': '520',
    },
  ],
  ['binomial-invalid', ['Binomial', 'Between'], { 'Most successes': '3' }],
  ['expected-value', ['Expected value']],
  [
    'expected-value-longest',
    ['Expected value', 'Weights'],
    { 'Value 1': '-1000000', 'Weight 2': '6' },
  ],
  ['expected-value-invalid', ['Expected value'], { 'Probability 3': '0.4' }],
  ['counting', ['Counting']],
  [
    'counting-longest',
    ['Counting', 'Permutations'],
    { 'Items in all (n)': '100', 'Items picked (r)': '100' },
  ],
  ['counting-invalid', ['Counting'], { 'Items picked (r)': '53' }],
];

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openHomeTile(page, 'Calculator');
});

for (const [stateName, options, textByLabel = {}] of STATES) {
  test(`Calculator: ${stateName}`, async ({ page }) => {
    for (const option of options) {
      await selectOption(page, option);
    }
    for (const [label, text] of Object.entries(textByLabel)) {
      await enterText(page, label, text);
    }
    await page.getByText('Working it out…').waitFor({ state: 'hidden' });
    await captureState(page, `calculator-${stateName}`);
  });
}

test('Calculator: expected-value-ten-rows', async ({ page }) => {
  await selectOption(page, 'Expected value');
  await selectOption(page, 'Weights');
  for (let rowNumber = 4; rowNumber <= 10; rowNumber++) {
    await pressButton(page, 'Add a value');
    await enterText(page, `Value ${rowNumber}`, `${rowNumber}`);
    await enterText(page, `Weight ${rowNumber}`, `${11 - rowNumber}`);
  }
  await captureState(page, 'calculator-expected-value-ten-rows');
});
