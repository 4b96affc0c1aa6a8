import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/advanceTime';
import { openLab, runLab, startRun } from '../../../test/labActions';
import { enterText, openHomeTile, pressButton, renderApp } from '../../../test/renderApp';
import { returnToHome } from '../../../test/returnToHome';
import { loadStorageContent, saveSampleRecords, seedStorage } from '../../../test/seedStorage';
import { createBreakpoint, createFaultyServices, failCalls } from '../../../test/storageFaults';

let services: ReturnType<typeof createFaultyServices>;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFaultyServices();
  await seedStorage(services, saveSampleRecords);
});

afterEach(() => jest.useRealTimers());

async function openReview() {
  await returnToHome();
  await openHomeTile('Review');
}

async function confirmReset() {
  await pressButton('Reset all data');
  await pressButton('Reset');
}

async function loadFinalContent() {
  await advanceTime(3000);
  return loadStorageContent(services);
}

test('Cancel keeps every record', async () => {
  const initialContent = await loadStorageContent(services);
  await renderApp(services);
  await openReview();

  await pressButton('Reset all data');
  await pressButton('Cancel');

  expect(await loadFinalContent()).toEqual(initialContent);
});

test('is offered for a damaged database that holds no records', async () => {
  const emptyServices = await renderApp(createFaultyServices());
  emptyServices.setInterceptor(failCalls(/^INSERT/, 'database disk image is malformed'));
  await pressButton('Got it');
  await screen.findByText(/reset it in Review/);

  await openHomeTile('Review');

  expect(screen.getByRole('button', { name: 'Reset all data' })).toBeOnTheScreen();
});

test('the second tap of a double tap cannot reach the confirmation', async () => {
  await renderApp(services);
  await openReview();

  await pressButton('Reset all data');
  await advanceTime(250);

  expect(screen.queryByRole('button', { name: 'Reset' })).not.toBeOnTheScreen();
});

describe('a reset leaves no run after', () => {
  test('a run that was left in progress', async () => {
    // Every reading of the clock ends the time slice, so this run would outlast the reset.
    let elapsedMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 20));
    await openLab('Ball bag', services);
    await enterText('Red balls', '50');
    await enterText('Blue balls', '50');
    await enterText('Balls drawn', '100');
    await startRun({ sampleSize: '100000' });

    await openReview();
    await confirmReset();

    expect((await loadFinalContent()).runs).toEqual([]);
  });

  test('a save that failed', async () => {
    await openLab('One die', services);
    services.setInterceptor(failCalls(/^INSERT/));
    await runLab();
    services.setInterceptor();

    await openReview();
    await confirmReset();

    expect((await loadFinalContent()).runs).toEqual([]);
  });

  test('a save that is still being written', async () => {
    const breakpoint = createBreakpoint(/^INSERT/);
    await openLab('One die', services);
    services.setInterceptor(breakpoint.interceptor);
    await startRun();
    await screen.findByRole('button', { name: 'Run again' });

    await openReview();
    await confirmReset();
    await act(async () => breakpoint.resume());

    expect((await loadFinalContent()).runs).toEqual([]);
  });

  test('an Undo that is still being written', async () => {
    const breakpoint = createBreakpoint(/^INSERT/);
    await renderApp(services);
    await openReview();
    services.setInterceptor(breakpoint.interceptor);
    await pressButton(/^Delete /);
    await pressButton(/^Undo /);
    await act(() => breakpoint.reached);

    await confirmReset();
    await act(async () => breakpoint.resume());

    expect((await loadFinalContent()).runs).toEqual([]);
  });
});
