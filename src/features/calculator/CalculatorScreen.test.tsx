import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listAnnouncements } from '../../../test/announcements';
import {
  enterText,
  openHomeTile,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/renderApp';
import { findLesson } from '../../content/lessons';
import { LESSON_IDS, MODE_OPTIONS } from './calculatorModes';

async function openMode(modeLabel) {
  await renderApp();
  await openHomeTile('Calculator');
  await selectOption(modeLabel);
}

describe.each([
  ['Basic', 'Favourable', '13', 'Percentage: 23.08%', 'Percentage: 25%'],
  ['A and B', 'Chance of B', '10%', 'Percentage: 16.67%', 'Percentage: 5%'],
  ['Not A', 'Chance of A', '0,13', 'Percentage: 70%', 'Percentage: 87%'],
  ['At least one', 'Number of tries (n)', '2', 'Percentage: 51.77%', 'Percentage: 30.56%'],
  ['Two events', 'Neither A nor B', '68', 'Decimal: 0.64', 'Decimal: 0.32'],
  ['Binomial', 'Successes', '8', 'Percentage: 17.19%', 'Percentage: 5.47%'],
  ['Expected value', 'Value 3', '-10', 'Mean: 1.4', 'Mean: −2.5'],
  ['Counting', 'Items picked (r)', '2', 'Exactly: 2,598,960', 'Exactly: 1,326'],
])('the mode %s', (modeLabel, fieldLabel, text, initialAnswer, expectedAnswer) => {
  test('answers as the learner types', async () => {
    await openMode(modeLabel);

    await enterText(fieldLabel, text);

    expect(screen.getByLabelText(expectedAnswer)).toBeOnTheScreen();
  });

  test('removes its answer when the input becomes invalid', async () => {
    await openMode(modeLabel);
    const answer = screen.getByLabelText(initialAnswer);

    await enterText(fieldLabel, 'x');

    expect(answer).not.toBeOnTheScreen();
  });
});

test.each(MODE_OPTIONS)('the mode $label links to a lesson that exists', ({ value }) => {
  expect(findLesson(LESSON_IDS[value])).toBeDefined();
});

test('opens the related lesson', async () => {
  await openMode('Binomial');

  await pressButton(/^Related lesson/);

  expect(await screen.findByText(findLesson('distributions').steps[0].title)).toBeOnTheScreen();
});

test('shows the cause beside an invalid field', async () => {
  await openMode('Basic');

  await enterText('Favourable', '53');

  expect(screen.getByText('Cannot be more than the total, 52')).toBeOnTheScreen();
});

test('keeps typed text when the mode changes', async () => {
  await openMode('Not A');
  await enterText('Chance of A', '2/7');

  await selectOption('Counting');
  await selectOption('Not A');

  expect(screen.getByLabelText('Chance of A')).toHaveDisplayValue('2/7');
});

test('announces the answer', async () => {
  await openMode('Not A');

  await enterText('Chance of A', '1/4');

  await waitFor(() => expect(listAnnouncements().at(-1)).toBe('A does not happen: 3/4, 75%'));
});

describe('a binomial calculation with 1,000 trials', () => {
  test('removes the previous answer at once', async () => {
    await openMode('Binomial');
    const previousAnswer = screen.getByText('17.19%');

    fireEvent.changeText(screen.getByLabelText('Number of tries (n)'), '1000');

    expect(previousAnswer).not.toBeOnTheScreen();
  });

  test('answers when typing pauses', async () => {
    await openMode('Binomial');

    await enterText('Number of tries (n)', '1000');
    await enterText('Successes', '500');

    expect(await screen.findByText('51.26%')).toBeOnTheScreen();
  });
});

describe('two events', () => {
  test('shows the working of the selected answer', async () => {
    await openMode('Two events');

    await selectOption('A given B: 55.56%');

    expect(screen.getByText('15/27')).toBeOnTheScreen();
  });

  test('explains a condition of probability 0', async () => {
    await openMode('Two events');
    await selectOption('Conditionals');

    await enterText('P(A)', '0');
    await selectOption('B given A: Undefined');

    expect(screen.getByText(/^A has probability 0/)).toBeOnTheScreen();
  });

  test('says when the events are independent', async () => {
    await openMode('Two events');
    await selectOption('Probabilities');

    await enterText('P(A and B)', '0.216');

    expect(screen.getByText('Independent')).toBeOnTheScreen();
  });
});

describe('the rows of expected value', () => {
  test('removes the chosen row', async () => {
    await openMode('Expected value');

    await pressButton('Remove row 2');

    expect(screen.getByLabelText('Value 2')).toHaveDisplayValue('3');
  });

  test('keeps at least 2 rows', async () => {
    await openMode('Expected value');

    await pressButton('Remove row 3');

    expect(screen.getByRole('button', { name: 'Remove row 1' })).toBeDisabled();
  });

  test('allows at most 10 rows', async () => {
    await openMode('Expected value');

    for (let pressCount = 0; pressCount < 8; pressCount++) {
      await pressButton('Add a value');
    }

    expect(screen.getAllByLabelText(/^Value \d+$/)).toHaveLength(10);
  });
});
