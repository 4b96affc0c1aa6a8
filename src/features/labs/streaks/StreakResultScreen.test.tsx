import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'd3-array';
import { createTestServices } from '../../../../test/createTestServices';
import { createPocketGenerator, createTestStreak } from '../../../../test/createTestStreak';
import { openHomeTile, pressButton, renderApp } from '../../../../test/renderApp';
import { loadStorageContent, seedStorage } from '../../../../test/seedStorage';
import { createFaultyServices, failCalls } from '../../../../test/storageFaults';
import { formatStreakSummary } from '../../../experiments/streakSummary';

async function runDefaultStreak() {
  await openHomeTile('Streak Lab');
  await pressButton('Run 1,000 spins');
  await screen.findByRole('button', { name: /^Saved?$/ });
}

async function openSavedStreak(options?) {
  const services = createTestServices();
  await seedStorage(services, storage => storage.saveRun(createTestStreak(options).run));
  await renderApp(services);
  await openHomeTile('Review');
  await pressButton(/^(?!Delete).*, Streak Lab,/);
  await screen.findByLabelText(/^Longest run:/);
}

describe('a new result', () => {
  test('is saved with the longest run that it shows', async () => {
    const services = await renderApp();

    await runDefaultStreak();

    const [{ longestRun }] = (await loadStorageContent(services)).runs;
    expect(screen.getByLabelText(new RegExp(`^Longest run: ${longestRun},`))).toBeOnTheScreen();
  });

  test('pages through the whole sequence', async () => {
    await renderApp();

    await runDefaultStreak();

    expect(screen.getByLabelText('Page of spins')).toHaveAccessibilityValue({ min: 0, max: 4 });
  });

  test('shares the streak summary', async () => {
    const services = await renderApp();
    await runDefaultStreak();

    await pressButton('Share summary');

    const [run] = (await loadStorageContent(services)).runs;
    expect(services.shareText).toHaveBeenCalledWith(formatStreakSummary(run));
  });

  test('Run again shows a new sequence', async () => {
    let pocket = 2;
    await renderApp(
      createTestServices({ generateRandomNumber: createPocketGenerator(() => pocket) }),
    );
    await runDefaultStreak();
    pocket = 1;

    await pressButton('Run again');

    expect(
      await screen.findByRole('img', { name: /^Spins 1 to 200: 200 of 200/ }),
    ).toBeOnTheScreen();
  });

  test('Run again saves a second run', async () => {
    const services = await renderApp();
    await runDefaultStreak();

    await pressButton('Run again');

    await waitFor(async () => expect((await loadStorageContent(services)).runs).toHaveLength(2));
  });

  test('stays on screen when saving fails', async () => {
    const services = await renderApp(createFaultyServices());
    services.setInterceptor(failCalls(/^INSERT/));

    await runDefaultStreak();
    await screen.findByRole('button', { name: 'Save' });

    expect(screen.getByLabelText(/^Longest run:/)).toBeOnTheScreen();
  });
});

describe('a saved result', () => {
  test('is read-only', async () => {
    await openSavedStreak();

    expect(screen.queryByRole('button', { name: 'Run again' })).toBeNull();
  });

  test('shows the stored page with its longest run', async () => {
    const generateRandomNumber = createPocketGenerator(spinIndex => (spinIndex === 700 ? 1 : 2));

    await openSavedStreak({ generateRandomNumber });

    expect(
      screen.getByRole('img', { name: /^Spins 601 to 800: .* outlined: Spin 701\.$/ }),
    ).toBeOnTheScreen();
  });

  test('says that every spin is independent', async () => {
    await openSavedStreak();

    expect(screen.getByText(/^Every spin is independent/)).toBeOnTheScreen();
  });

  test('shows the exact mean where the approximation does not apply', async () => {
    await openSavedStreak({ params: { event: 'custom', pockets: range(36) }, sampleSize: 10 });

    expect(
      screen.getByLabelText('Expected longest run: 9.23, Approximation does not apply'),
    ).toBeOnTheScreen();
  });

  test('shows how often the event followed 1, 2 and 3 successes in a row', async () => {
    const generateRandomNumber = createPocketGenerator(spinIndex => [1, 3, 2][spinIndex % 3]);

    await openSavedStreak({ sampleSize: 30, generateRandomNumber });

    expect(screen.getAllByLabelText(/^After/).map(row => row.props['aria-label'])).toEqual([
      'After 1 in a row: 50% (10 of 20)',
      'After 2 in a row: 0% (0 of 10)',
      'After 3 in a row: No such spins',
    ]);
  });
});
