import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  enterText,
  openHomeTile,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';
import { loadStorageContent } from '../../../../test/seedStorage';

let services;

function getWheel() {
  return screen.getByRole('img', { name: /^Wheel of 37/ });
}

function getRunButton() {
  return screen.getByRole('button', { name: /^Run .*trials$/ });
}

async function togglePocket(name) {
  await fireEventAsync.press(screen.getByRole('checkbox', { name }));
}

async function clearCustomEvent() {
  await selectOption('Custom');
  await pressButton('Clear all');
}

async function runTrials() {
  await fireEventAsync.press(getRunButton());
  await screen.findByRole('button', { name: 'Saved' });
}

beforeEach(async () => {
  services = await renderApp();
  await openHomeTile('Roulette Model');
});

test('says that every spin is independent', () => {
  expect(screen.getByText(/^Every spin is independent/)).toBeOnTheScreen();
});

test.each([
  ['Single', '0 green', 'Pocket 0: 1/37 (2.70%). Marked pockets: 0.'],
  ['Colour', 'Black', 'Black: 18/37 (48.65%). Marked pockets: 2, 4, 6, 8, 10, 11,'],
  ['Odd/even', 'Even', 'Even: 18/37 (48.65%). Marked pockets: 2, 4, 6, 8, 10, 12,'],
  ['Range', '19–36', '19 to 36: 18/37 (48.65%). Marked pockets: 19, 20,'],
  ['Dozen', '13–24', 'Second dozen: 12/37 (32.43%). Marked pockets: 13, 14,'],
  ['Column', '3, 6 … 36', 'Third column: 12/37 (32.43%). Marked pockets: 3, 6, 9,'],
])('the wheel shows the event of %s, %s', async (kind, option, expected) => {
  await selectOption(kind);
  await selectOption(option);

  expect(getWheel()).toHaveAccessibleName(expected, { exact: false });
});

describe('a custom event', () => {
  test('adds a pocket to those of the previous event', async () => {
    await selectOption('Single');
    await selectOption('Custom');

    await togglePocket('0 green');

    expect(getWheel()).toHaveAccessibleName(/Marked pockets: 0 and 17\.$/);
  });

  test('removes a selected pocket', async () => {
    await selectOption('Custom');

    await togglePocket('1 red');

    expect(getWheel()).toHaveAccessibleName(/17\/37 \(45\.95%\)\. Marked pockets: 3, 5,/);
  });

  test('keeps its pockets while another event type is selected', async () => {
    await clearCustomEvent();
    await togglePocket('5 red');

    await selectOption('Dozen');
    await selectOption('Custom');

    expect(getWheel()).toHaveAccessibleName(/Marked pockets: 5\.$/);
  });

  test('with no pockets shows the limit', async () => {
    await clearCustomEvent();

    expect(screen.getByText('Pick 1 to 36 pockets')).toBeOnTheScreen();
  });

  test.each(['Run 1,000 trials', 'Step through trials'])(
    'with no pockets disables %s',
    async name => {
      await clearCustomEvent();

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('with all 37 pockets disables Run', async () => {
    await selectOption('Custom');

    for (const pocket of screen.getAllByRole('checkbox', { checked: false })) {
      await fireEventAsync.press(pocket);
    }

    expect(getRunButton()).toBeDisabled();
  });
});

test.each([
  ['Sample size', '100,001'],
  ['Your estimate', '101'],
])('an invalid %s disables Run', async (label, text) => {
  await enterText(label, text);

  expect(getRunButton()).toBeDisabled();
});

test.each([
  ['', { estimate: null, absError: null }],
  ['50', { estimate: 0.5, absError: expect.closeTo(1 / 74, 12) }],
])('saves a run with the estimate text "%s"', async (text, expected) => {
  await enterText('Your estimate', text);

  await runTrials();

  expect((await loadStorageContent(services)).runs).toMatchObject([expected]);
});

test('the result prints the count of all 37 pockets', async () => {
  await runTrials();
  const [{ counts }] = (await loadStorageContent(services)).runs;

  expect(screen.getByRole('img', { name: /^Outcome frequency/ })).toHaveTextContent(
    counts.map((count, pocket) => `${pocket}${count}`).join(''),
  );
});
