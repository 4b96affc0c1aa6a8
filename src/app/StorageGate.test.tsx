import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import { clearAnnouncements, listAnnouncements } from '../../test/announcements';
import { pressSystemBack } from '../../test/pressSystemBack';
import { openHomeTile, pressButton, renderApp } from '../../test/renderApp';
import { executeSql, saveSampleRecords, seedStorage } from '../../test/seedStorage';
import { createBreakpoint, createFaultyServices, failCalls } from '../../test/storageFaults';
import { logger } from '../logging/logger';
import { App } from './App';

// Review's list updates on a timer, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

let services: ReturnType<typeof createFaultyServices>;

beforeEach(async () => {
  services = createFaultyServices();
  await seedStorage(services, saveSampleRecords);
});

async function launchWithFault(interceptor) {
  services.setInterceptor(interceptor);
  await renderAsync(<App services={services} />);
  await screen.findByRole('button', { name: 'Retry' });
}

async function deleteRunWithFault(interceptor) {
  await renderApp(services);
  await openHomeTile('Review');
  services.setInterceptor(interceptor);
  await pressButton(/^Delete /);
}

async function confirmReset() {
  await pressButton('Reset all data');
  await pressButton('Reset');
}

test('shows the loading screen until the load ends', async () => {
  services.setInterceptor(createBreakpoint(/^SELECT/).interceptor);

  await renderAsync(<App services={services} />);

  expect(screen.getByText('Opening Probability Lab')).toBeOnTheScreen();
});

test('opens Home without validating any run', async () => {
  await executeSql(services, "UPDATE runs SET record = '{}'");
  const logWarning = jest.spyOn(logger, 'warn');

  await renderApp(services);

  expect(logWarning).not.toHaveBeenCalled();
});

describe('a failed load', () => {
  test.each([
    ['disk I/O error', 'Your saved data did not open'],
    ['database disk image is malformed', 'Your saved data is damaged'],
    ['database or disk is full', 'This device is full'],
  ])('explains "%s" as "%s"', async (errorMessage, expectedTitle) => {
    await launchWithFault(failCalls(/^SELECT/, errorMessage));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('explains a newer format', async () => {
    await executeSql(services, 'PRAGMA user_version = 1000');

    await renderAsync(<App services={services} />);

    expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
  });

  test('opens the saved data on Retry', async () => {
    await launchWithFault(failCalls(/^SELECT/));
    services.setInterceptor();

    await pressButton('Retry');
    await openHomeTile('Review');

    expect(screen.getByText('Rolling a 6')).toBeOnTheScreen();
  });

  test('says when Retry fails too', async () => {
    await launchWithFault(failCalls(/^SELECT/));

    await pressButton('Retry');

    expect(await screen.findByRole('alert')).toHaveTextContent('The retry did not work.');
  });

  test('can be passed with saving off', async () => {
    await launchWithFault(failCalls(/^SELECT/));

    await pressButton('Continue without saving');
    await openHomeTile('Review');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Saving is off/);
  });

  test('can be resolved by a reset', async () => {
    await launchWithFault(failCalls(/^SELECT/));
    services.setInterceptor();

    await confirmReset();
    await openHomeTile('Review');

    expect(screen.getByText('Run a lab or start a lesson')).toBeOnTheScreen();
  });

  test('says when the reset fails too', async () => {
    await launchWithFault(failCalls(/Database$/));

    await confirmReset();

    expect(await screen.findByRole('alert')).toHaveTextContent('The reset did not finish.');
  });
});

describe('a failed write', () => {
  test.each([
    ['disk I/O error', /^Your changes could not be saved\.$/],
    ['database or disk is full', /this device is full/],
    ['database disk image is malformed', /the saved data is damaged/],
  ])('shows a banner for "%s"', async (errorMessage, expectedText) => {
    await deleteRunWithFault(failCalls(/^END/, errorMessage));

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  test('is announced once, although two screens are mounted', async () => {
    clearAnnouncements();

    await deleteRunWithFault(failCalls(/^END/));
    await screen.findByRole('alert');

    expect(listAnnouncements()).toEqual(['Run deleted', 'Your changes could not be saved.']);
  });

  test('keeps its banner on another screen', async () => {
    await deleteRunWithFault(failCalls(/^END/));

    await pressSystemBack();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  test('says when Retry fails too', async () => {
    await deleteRunWithFault(failCalls(/^END/));

    await pressButton('Retry');

    expect(await screen.findByText('Your changes still could not be saved.')).toBeOnTheScreen();
  });

  test('has no banner once Retry succeeds', async () => {
    await deleteRunWithFault(failCalls(/^END/));
    await screen.findByRole('alert');
    services.setInterceptor();

    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('of a reset says that the data was not erased', async () => {
    await deleteRunWithFault(failCalls(/^deleteDatabase/));

    await confirmReset();

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be erased/);
  });
});

describe('an invalid progress record', () => {
  beforeEach(async () => {
    await executeSql(services, "UPDATE lessonProgress SET record = '{}'");
    await renderApp(services);
  });

  test('raises a notice', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read and was skipped/);
  });

  test('has a notice that can be dismissed', async () => {
    await pressButton('OK');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
