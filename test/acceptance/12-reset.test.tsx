import { act, screen } from '@testing-library/react-native';

import type { AppServices } from '../../src/services/AppServices';
import { createTestServices } from '../createTestServices';
import { openHomeTile, pressButton, renderApp, restartApp } from '../renderApp';
import { loadStorageContent, saveSampleRecords, seedStorage } from '../seedStorage';

// Review's list updates on a timer, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

let services: AppServices;

beforeEach(async () => {
  services = createTestServices();
  await seedStorage(services, saveSampleRecords);
  await renderApp(services);
  await openHomeTile('Review');
  await pressButton('Reset all data');
  await pressButton('Reset');
});

test('Review is empty after a reset', () => {
  expect(screen.getByText('Run a lab or start a lesson')).toBeOnTheScreen();
});

test('no progress, attempt, run or Continue position remains on disk', async () => {
  expect(await act(() => loadStorageContent(services))).toMatchObject({
    runs: [],
    lessonProgress: [],
    challengeAttempts: [],
    appState: { lastLessonId: null, lastStepIndex: null },
  });
});

test.each([
  ['Lessons', /How likely/],
  ['Glossary', /^Addition rule/],
])('%s keeps its content after a reset and a restart', async (tileTitle, expectedRowName) => {
  await restartApp(services);

  await openHomeTile(tileTitle);

  expect(screen.getByRole('button', { name: expectedRowName })).toBeOnTheScreen();
});
