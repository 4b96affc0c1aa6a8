import { screen } from '@testing-library/react-native';
import { getRunButton, openLab, runLab, toggleFaces } from '../../../../test/labActions';
import { pressSystemBack } from '../../../../test/pressSystemBack';
import { enterText, pressButton, selectOption } from '../../../../test/renderApp';

/** Leaves the lab's own parameters as the only reason for Run to be disabled. */
async function openLabWithEstimate(labName) {
  await openLab(labName);
  await enterText('Your estimate', '20');
  await pressButton('Show the theoretical value');
}

test.each([
  ['Binary trials', '50%'],
  ['One die', '16.67%'],
  ['Two dice', '16.67%'],
  ['Card draws', '44.12%'],
  ['Ball bag', '30%'],
  ['Weighted outcomes', '41.67%'],
])('%s runs with its default parameters', async (labName, percentage) => {
  await openLab(labName);

  await runLab();

  expect(screen.getByLabelText(`Theoretical: ${percentage},`, { exact: false })).toBeOnTheScreen();
});

describe.each([
  {
    name: 'a probability above 1',
    labName: 'Binary trials',
    editSetup: () => enterText('Chance of success', '1.5'),
    expectedMessage: 'Enter 0 to 1, or 0% to 100%',
  },
  {
    name: 'a die with no face selected',
    labName: 'One die',
    editSetup: () => toggleFaces([6]),
    expectedMessage: 'Pick at least one face',
  },
  {
    name: 'a pattern with four cards',
    labName: 'Card draws',
    editSetup: async () => {
      await pressButton('Event: At least one heart');
      await selectOption('Five-card pattern');
      await pressButton('Decrease Cards drawn');
    },
    expectedMessage: /^A pattern needs five cards/,
  },
  {
    name: 'a bag with fewer balls than draws',
    labName: 'Ball bag',
    editSetup: () => enterText('Balls drawn', '6'),
    expectedMessage: 'The bag holds only 5 balls',
  },
  {
    name: 'a duplicate name',
    labName: 'Weighted outcomes',
    editSetup: () => enterText('Name of outcome C', ' SUNNY'),
    expectedMessage: 'Another outcome has this name',
  },
])('$name', ({ labName, editSetup, expectedMessage }) => {
  beforeEach(async () => {
    await openLabWithEstimate(labName);
    await editSetup();
  });

  test('disables Run', () => {
    expect(getRunButton()).toBeDisabled();
  });

  test('shows its message', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('binary trials', () => {
  beforeEach(() => openLabWithEstimate('Binary trials'));

  test('the chance bar follows the typed probability', async () => {
    await enterText('Chance of success', '0,7');

    expect(screen.getByRole('img', { name: 'Success 70%, failure 30%' })).toBeOnTheScreen();
  });

  test.each([
    ['0', /impossible/],
    ['1', /certain/],
  ])('p = %s is labelled %s', async (text, expectedText) => {
    await enterText('Chance of success', text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });
});

test('two dice take a comparison and a target sum', async () => {
  await openLabWithEstimate('Two dice');

  await selectOption('At least');
  await pressButton('Increase Target sum');

  expect(screen.getByText('Exactly 5/12')).toBeOnTheScreen();
});

describe('card draws', () => {
  beforeEach(async () => {
    await openLabWithEstimate('Card draws');
    await pressButton('Event: At least one heart');
  });

  test.each([
    [['With replacement'], '7/16 = 0.4375'],
    [['Colour', 'Black cards'], 'Exactly 77/102'],
    [['Rank', 'Kings', 'Exactly'], 'Exactly 32/221'],
    [['Face cards', 'At most'], 'Exactly 210/221'],
    [['Five-card pattern', 'Four of a kind'], 'Exactly 1/4165'],
  ])('selecting %j gives "%s"', async (optionNames, expectedText) => {
    for (const optionName of optionNames) {
      await selectOption(optionName);
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('ball bag', () => {
  beforeEach(() => openLabWithEstimate('Ball bag'));

  test.each([
    ['Add a colour', '3 red, 2 blue, 1 green'],
    ['Remove blue', '3 red'],
    ['Increase Red balls', '4 red, 2 blue'],
  ])('"%s" leaves %s in the bag', async (buttonName, content) => {
    await pressButton(buttonName);

    expect(screen.getByRole('img', { name: `In the bag: ${content}` })).toBeOnTheScreen();
  });

  test('one step brings an out-of-range count into range', async () => {
    await enterText('Balls drawn', '40');

    await pressButton('Decrease Balls drawn');

    expect(screen.getByLabelText('Balls drawn')).toHaveDisplayValue('5');
  });

  test('an error in the event expands its controls', async () => {
    await pressButton('Decrease Balls drawn');

    expect(screen.getByRole('button', { name: /^Event:/ })).toBeExpanded();
  });

  test('the event can be that all balls have one colour', async () => {
    await pressButton('Event: Both red');

    await selectOption('All the same colour');

    expect(screen.getByText('2/5 = 0.4')).toBeOnTheScreen();
  });
});

describe('weighted outcomes', () => {
  beforeEach(() => openLabWithEstimate('Weighted outcomes'));

  test('the spinner follows the typed weights', async () => {
    await enterText('Weight of outcome B', '0,5');

    expect(screen.getByRole('img', { name: /weighted 5 : 0.5 : 3$/ })).toBeOnTheScreen();
  });

  test('an added outcome can be the event', async () => {
    await pressButton('Add an outcome');
    await pressButton('Event: Sunny');

    await selectOption('Outcome D');

    expect(screen.getByText('Exactly 1/13')).toBeOnTheScreen();
  });

  test('the last two outcomes cannot be removed', async () => {
    await pressButton('Remove outcome C');

    expect(screen.getByRole('button', { name: 'Remove outcome A' })).toBeDisabled();
  });

  test('"__proto__" is an ordinary name', async () => {
    await enterText('Name of outcome A', '__proto__');

    await runLab();

    expect(screen.getByRole('img', { name: /__proto__: \d+, expected 41.67/ })).toBeOnTheScreen();
  });

  test('going back asks before discarding typed outcomes', async () => {
    await enterText('Name of outcome A', 'Snow');

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Leave this spinner?' })).toBeOnTheScreen();
  });
});
