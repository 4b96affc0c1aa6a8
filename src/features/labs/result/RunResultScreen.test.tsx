import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { listAnnouncements } from '../../../../test/announcements';
import { createTestRun } from '../../../../test/createTestRun';
import { createTestServices } from '../../../../test/createTestServices';
import { openLab, runLab } from '../../../../test/labActions';
import { openHomeTile, pressButton, renderApp } from '../../../../test/renderApp';
import { loadStorageContent, seedRunCopies, seedStorage } from '../../../../test/seedStorage';
import { createBreakpoint, createFaultyServices, failCalls } from '../../../../test/storageFaults';
import { DEFAULT_BALL_BAG_PARAMS } from '../../../experiments/labs/ballBag';
import { MAX_RUN_COUNT } from '../../../storage/runOperations';

const BOTH_RED = { labType: 'ballBag', params: DEFAULT_BALL_BAG_PARAMS };

async function openSavedRun(runOptions) {
  const run = createTestRun(runOptions);
  const services = createTestServices();
  await seedStorage(services, storage => storage.saveRun(run));
  await renderApp(services);
  await openHomeTile('Review');
  await pressButton(new RegExp(`^${run.config.eventLabel},`));
  return run;
}

describe('content', () => {
  test('states the absolute error and its direction', async () => {
    await openSavedRun({ setup: BOTH_RED, estimate: '0.36' });

    expect(
      screen.getByText(/^Absolute error: 6 points\. Your estimate was high/),
    ).toBeOnTheScreen();
  });

  test('a run without an estimate shows no estimate and no absolute error', async () => {
    await openSavedRun({ estimate: null });

    expect(screen.queryByText(/Estimate|Absolute error/)).toBeNull();
  });

  test('a rare event without successes says how many were expected', async () => {
    const setup = { labType: 'binary', params: { probability: '1/649740' } };

    await openSavedRun({ setup, sampleSize: 1_000 });

    expect(screen.getByText(/Successes expected in 1,000 trials: 0\.00154/)).toBeOnTheScreen();
  });

  test('shows the working of the theoretical value', async () => {
    await openSavedRun({ setup: BOTH_RED });

    expect(screen.getByText('3/5 × 2/4 = 6/20 = 3/10')).toBeOnTheScreen();
  });

  test('the frequency chart gives each count with its expected count', async () => {
    const run = await openSavedRun({ setup: BOTH_RED, sampleSize: 100 });

    expect(screen.getByRole('img', { name: /^Outcome frequency/ })).toHaveAccessibleName(
      `Outcome frequency. 0 red: ${run.counts[0]}, expected 10. 1 red: ${run.counts[1]}, expected 60. 2 red: ${run.counts[2]}, expected 30.`,
    );
  });

  test('the table lists all 51 outcomes of 50 draws', async () => {
    const params = { ...DEFAULT_BALL_BAG_PARAMS, drawCount: 50, withReplacement: true };
    await openSavedRun({ setup: { labType: 'ballBag', params } });

    await pressButton('Every count as a table');

    expect(screen.getAllByText(/^\d+ red$/)).toHaveLength(51);
  });

  test.each([
    ['nextPoint', /^\d+%: \d+ of 10 trials$/],
    ['previousPoint', /^\d+%: \d+ of 100 trials$/],
  ])('the %s action reads one end of the running proportion', async (actionName, readout) => {
    await openSavedRun({ sampleSize: 100 });
    const chart = screen.getByRole('img', { name: /^Running proportion/ });

    await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(screen.getByText(readout)).toBeOnTheScreen();
  });

  test('announces the result', async () => {
    const run = await openSavedRun({ setup: BOTH_RED, sampleSize: 100 });

    expect(listAnnouncements().at(-1)).toBe(
      `Both red: observed ${run.successes}%, theoretical 30%`,
    );
  });
});

describe('footer', () => {
  test('a run opened from Review can only be shared', async () => {
    await openSavedRun();

    expect(screen.getByRole('button', { name: /^(Share|Save|Run again)/ })).toHaveAccessibleName(
      'Share summary',
    );
  });

  test('Run again saves a second run with the same settings', async () => {
    const services = await openLab('Ball bag');
    await runLab({ estimate: '1/3', sampleSize: '250' });
    const settings = { config: BOTH_RED, estimateFraction: '1/3', sampleSize: 250 };

    await pressButton('Run again');

    await waitFor(async () =>
      expect((await loadStorageContent(services)).runs).toMatchObject([settings, settings]),
    );
  });

  test('a share that rejects shows a banner', async () => {
    const shareText = () => Promise.reject(new Error('No activity found'));
    await openLab('One die', createTestServices({ shareText }));
    await runLab();

    await pressButton('Share summary');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
  });

  test('Save reads "Saved" only after the commit', async () => {
    const services = await openLab('One die', createFaultyServices());
    await runLab();
    const commit = createBreakpoint(/^(COMMIT|END)/);
    services.setInterceptor(commit.interceptor);

    await pressButton('Run again');
    await screen.findByRole('button', { name: 'Saving…' });
    await act(async () => commit.resume());

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('a failed write shows a banner above the result', async () => {
    const services = await openLab('One die', createFaultyServices());
    services.setInterceptor(failCalls(/^INSERT/));

    await runLab();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  test('Save stores the run once after a failed write', async () => {
    const services = await openLab('One die', createFaultyServices());
    services.setInterceptor(failCalls(/^INSERT/));
    await runLab();
    services.setInterceptor();

    await pressButton('Save');
    await screen.findByRole('button', { name: 'Saved' });

    expect((await loadStorageContent(services)).runs).toHaveLength(1);
  });

  test('a full history shows a banner with the unsaved result', async () => {
    const services = createTestServices();
    await seedRunCopies(services, MAX_RUN_COUNT);
    await openLab('One die', services);

    await runLab();

    expect(screen.getByRole('alert')).toHaveTextContent(/^History is full at 10,000 runs/);
  });
});
