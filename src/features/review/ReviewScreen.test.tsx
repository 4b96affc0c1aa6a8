import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listAnnouncements } from '../../../test/announcements';
import { createTestRun } from '../../../test/createTestRun';
import { createTestServices } from '../../../test/createTestServices';
import { createTestStreak } from '../../../test/createTestStreak';
import { createRouletteSetup } from '../../../test/labSetups';
import { pressSystemBack } from '../../../test/pressSystemBack';
import { openHomeTile, pressButton, renderApp } from '../../../test/renderApp';
import {
  executeSql,
  loadStorageContent,
  saveSampleRecords,
  seedRunCopies,
  seedStorage,
} from '../../../test/seedStorage';
import { setTimeZone } from '../../../test/setTimeZone';
import { setWindowSize } from '../../../test/setWindowSize';
import type { AppServices } from '../../services/AppServices';
import type { AppStorage } from '../../storage/appStorage';
import { MAX_RUN_COUNT } from '../../storage/runOperations';

const DIE_RUN = createTestRun({ createdAt: '2026-03-14T10:00' });
const DIE_RUN_NAME = 'Rolling a 6, One die, 100 trials, estimate 3.33 points off';

// Review's list updates on a timer, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

let services: AppServices;

beforeEach(() => {
  services = createTestServices();
});

async function openReview(applyChanges: (storage: AppStorage) => void = () => {}) {
  await seedStorage(services, applyChanges);
  await renderApp(services);
  await openHomeTile('Review');
}

function listDayHeadings() {
  return screen.getAllByRole('heading', { name: /day/ }).map(heading => heading.props.children);
}

async function returnToForeground() {
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => handleChange('active'));
}

describe('progress', () => {
  test('counts only completed lessons that still exist', async () => {
    await openReview(storage => {
      storage.completeLesson('how-likely');
      storage.completeLesson('removed-lesson');
      storage.saveLessonStep('and-or', 2);
    });

    expect(screen.getByLabelText('Lessons: 1 of 12 completed')).toBeOnTheScreen();
  });

  test("shows a challenge's best score, not its latest", async () => {
    await openReview(storage => {
      [2, 4, 3].forEach(score =>
        storage.saveChallengeAttempt({ challengeId: 'how-likely', score, total: 5 }),
      );
    });

    expect(screen.getByLabelText('Probability basics: best score 4 of 5')).toBeOnTheScreen();
  });
});

describe('the trend', () => {
  test('describes a single run', async () => {
    await openReview(storage => storage.saveRun(DIE_RUN));

    expect(
      screen.getByRole('img', { name: /Your estimate was 3.33 points off/ }),
    ).toBeOnTheScreen();
  });

  test('describes its first and last days', async () => {
    await openReview(storage => {
      storage.saveRun(createTestRun({ estimate: '1/2', createdAt: '2026-03-01T10:00' }));
      storage.saveRun(DIE_RUN);
    });

    expect(
      screen.getByRole('img', { name: /33.33 points off on 1 Mar to 3.33 points off on 14 Mar/ }),
    ).toBeOnTheScreen();
  });

  test('asks for an estimate when no run has one', async () => {
    await openReview(storage =>
      storage.saveRun(createTestRun({ setup: createRouletteSetup('red'), estimate: null })),
    );

    expect(screen.getByText(/^Make an estimate in any lab/)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('lists days newest first', async () => {
    await openReview(storage => {
      ['13', '09', '14'].forEach(day =>
        storage.saveRun(createTestRun({ createdAt: `2026-03-${day}T10:00` })),
      );
    });

    expect(listDayHeadings()).toEqual(['Today', 'Yesterday', 'Monday 9 March']);
  });

  test('renames its days when the app returns on the next day', async () => {
    await openReview(storage => storage.saveRun(DIE_RUN));

    services.getCurrentTime = () => new Date('2026-03-15T08:00');
    await returnToForeground();

    expect(listDayHeadings()).toEqual(['Yesterday']);
  });

  test('regroups when the app returns in another time zone', async () => {
    setTimeZone('UTC');
    services.getCurrentTime = () => new Date('2026-03-14T20:00Z');
    await openReview(storage => {
      ['02:00', '19:00'].forEach(time =>
        storage.saveRun(createTestRun({ createdAt: `2026-03-14T${time}Z` })),
      );
    });

    setTimeZone('America/New_York');
    await returnToForeground();

    expect(listDayHeadings()).toEqual(['Today', 'Yesterday']);
  });

  test('renders only part of a long history', async () => {
    await seedRunCopies(services, 600);
    await openReview();

    expect((await screen.findAllByLabelText(/^Delete /)).length).toBeLessThan(50);
  });

  test('says that it is full at MAX_RUN_COUNT runs', async () => {
    await seedRunCopies(services, MAX_RUN_COUNT);

    await openReview();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^History is full at 10,000 runs/);
  });

  test('says how many runs could not be read', async () => {
    await seedStorage(services, saveSampleRecords);
    await executeSql(services, "INSERT INTO runs VALUES ('first', '{}'), ('second', '')");
    await openReview();

    expect(screen.getByRole('alert')).toHaveTextContent(
      '2 saved runs could not be read and are not shown.',
    );
  });

  test.each([
    ['a lab run', DIE_RUN, DIE_RUN_NAME],
    ['a streak run', createTestStreak().run, /^Red, Streak Lab, 1,000 spins, longest run \d+$/],
  ])('opens %s, which can be shared', async (_description, run, rowName) => {
    await openReview(storage => storage.saveRun(run));

    await pressButton(rowName);
    await pressButton('Share summary');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(run.config.eventLabel));
  });

  test.each([
    ['a lab run', DIE_RUN],
    ['a streak run', createTestStreak().run],
  ])('explains %s that is deleted while it opens', async (_description, run) => {
    await openReview(storage => storage.saveRun(run));
    const row = screen.getByRole('button', { name: new RegExp(`^${run.config.eventLabel},`) });
    const deleteButton = screen.getByRole('button', { name: /^Delete / });

    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(deleteButton);
    });

    expect(screen.getByRole('heading', { name: 'This run is no longer saved' })).toBeOnTheScreen();
  });

  test('opens a run read-only', async () => {
    await openReview(storage => storage.saveRun(DIE_RUN));

    await pressButton(DIE_RUN_NAME);
    await screen.findByRole('button', { name: 'Share summary' });

    expect(screen.queryByRole('button', { name: 'Run again' })).not.toBeOnTheScreen();
  });
});

describe('deleting a run', () => {
  beforeEach(async () => {
    await openReview(storage => storage.saveRun(DIE_RUN));
    await pressButton('Delete Rolling a 6, One die, 100 trials');
  });

  test('removes it from the database at once', async () => {
    expect((await act(() => loadStorageContent(services))).runs).toEqual([]);
  });

  test('is announced', () => {
    expect(listAnnouncements().at(-1)).toBe('Run deleted');
  });

  test('can be undone', async () => {
    await pressButton('Undo deleting Rolling a 6');

    expect(screen.getByRole('button', { name: DIE_RUN_NAME })).toBeOnTheScreen();
  });

  test('cannot be undone after leaving Review', async () => {
    await pressSystemBack();
    await openHomeTile('Review');

    expect(screen.getByText('Run a lab or start a lesson')).toBeOnTheScreen();
  });

  test('cannot be undone after a reset', async () => {
    await pressButton('Reset all data');
    await pressButton('Reset');

    expect(screen.queryByRole('button', { name: /^Undo/ })).not.toBeOnTheScreen();
  });
});

test.each([
  ['Run a lab', /^One die,/],
  ['Start a lesson', /How likely/],
])('the empty state has a working "%s" button', async (buttonName, expectedRowName) => {
  await openReview();

  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: expectedRowName })).toBeOnTheScreen();
});

test('a wide window shows the overview once', async () => {
  setWindowSize({ width: 1180, height: 820 });
  await openReview(saveSampleRecords);

  expect(screen.getAllByText('Estimate error over time')).toHaveLength(1);
});
