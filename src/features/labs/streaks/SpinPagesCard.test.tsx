import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createPocketGenerator, createTestStreak } from '../../../../test/createTestStreak';
import { pressButton } from '../../../../test/renderApp';
import { SpinPagesCard } from './SpinPagesCard';

/** Renders a sequence whose only red spins are `firstSpin` to `lastSpin`, numbered from 1. */
async function renderSpins({ firstSpin = 451, lastSpin = 460, sampleSize = 1_000 } = {}) {
  const generateRandomNumber = createPocketGenerator(spinIndex =>
    spinIndex >= firstSpin - 1 && spinIndex < lastSpin ? 1 : 2,
  );
  const { run, allSpins } = createTestStreak({ sampleSize, generateRandomNumber });
  await renderAsync(<SpinPagesCard run={run} spins={allSpins} />);
}

function countElements() {
  return screen.root.findAll(() => true).length;
}

test('opens on the page of the longest run', async () => {
  await renderSpins();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Spins 401 to 600: 10 of 200 in the event. Longest run, outlined: Spins 451 to 460.',
  );
});

test.each([
  ['Earlier spins', 'Spins 201 to 400: 0 of 200 in the event.'],
  ['Later spins', 'Spins 601 to 650: 0 of 50 in the event.'],
])('"%s" opens the adjacent page', async (buttonName, expected) => {
  await renderSpins({ sampleSize: 650 });

  await pressButton(buttonName);

  expect(screen.getByRole('img')).toHaveAccessibleName(expected);
});

test.each([
  ['Earlier spins', 1],
  ['Later spins', 1_000],
])('"%s" is disabled on the page of spin %i', async (name, spin) => {
  await renderSpins({ firstSpin: spin, lastSpin: spin });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a screen reader can change the page with the slider', async () => {
  await renderSpins();

  await fireEventAsync(screen.getByLabelText('Page of spins'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('Spins 601 to 800')).toBeOnTheScreen();
});

test('returns to the longest run', async () => {
  await renderSpins();
  await pressButton('Later spins');

  await pressButton('Go to the longest run');

  expect(screen.getByText('Spins 401 to 600')).toBeOnTheScreen();
});

test('says when the longest run crosses a page boundary', async () => {
  await renderSpins({ firstSpin: 595, lastSpin: 601 });

  expect(screen.getByText('The longest run continues on the next page.')).toBeOnTheScreen();
});

test('has no page controls for a single page', async () => {
  await renderSpins({ sampleSize: 200 });

  expect(screen.queryByRole('button')).toBeNull();
});

test('renders as many elements for 100,000 spins as for 1,000', async () => {
  await renderSpins({ sampleSize: 1_000 });
  const expected = countElements();

  await renderSpins({ sampleSize: 100_000 });

  expect(countElements()).toBe(expected);
});
