import { range } from 'd3-array';

import { createTestRun } from '../../test/createTestRun';
import { createTestServices } from '../../test/createTestServices';
import { createInMemoryDriver, createInMemoryFile } from '../../test/inMemoryDatabase';
import {
  SAMPLE_RUN,
  executeSql,
  loadStorageContent,
  saveSampleRecords,
  seedRunCopies,
  seedStorage,
} from '../../test/seedStorage';
import { createBreakpoint, createFaultyServices, failCalls } from '../../test/storageFaults';
import { logger } from '../logging/logger';
import { createUnsavedStorage, openStorage } from './appStorage';
import { FORMAT_VERSION } from './migrations';
import { getFailureCause } from './storageFailure';

const SQLITE_PAGE_SIZE = 4096;
const OTHER_RUN = createTestRun();

let file: ReturnType<typeof createInMemoryFile>;
let services: ReturnType<typeof createFaultyServices>;

beforeEach(async () => {
  file = createInMemoryFile();
  services = createFaultyServices(createTestServices(createInMemoryDriver(file)));
  await seedStorage(services, saveSampleRecords);
});

afterEach(() => jest.restoreAllMocks());

async function editFile(editBytes: (bytes: Uint8Array) => Uint8Array) {
  await file.write(editBytes(await file.read()));
}

describe.each([
  ['a corrupt header', 'corrupt', () => editFile(bytes => bytes.fill(7, 0, 100))],
  ['a corrupt page', 'corrupt', () => editFile(bytes => bytes.fill(7, SQLITE_PAGE_SIZE))],
  ['a truncated file', 'corrupt', () => editFile(bytes => bytes.slice(0, SQLITE_PAGE_SIZE))],
  [
    'a newer format',
    'newerFormat',
    () => executeSql(services, `PRAGMA user_version = ${FORMAT_VERSION + 1}`),
  ],
])('with %s', (_description, expectedCause, makeUnreadable) => {
  beforeEach(async () => {
    await makeUnreadable();
  });

  test(`openStorage rejects with cause ${expectedCause}`, async () => {
    expect(await openStorage(services).catch(getFailureCause)).toBe(expectedCause);
  });

  test('a failed load and an unsaved session leave the file unchanged', async () => {
    const originalBytes = (await file.read()).slice();

    const storage = await openStorage(services).catch(() => createUnsavedStorage(services));
    saveSampleRecords(storage);
    await storage.waitForWrites();

    expect(await file.read()).toEqual(originalBytes);
  });

  test('resetUserData lets an unsaved session save again', async () => {
    const storage = createUnsavedStorage(services);

    storage.resetUserData();
    storage.saveRun(SAMPLE_RUN);
    await storage.waitForWrites();

    expect((await openStorage(services)).listRuns()).toEqual([SAMPLE_RUN]);
  });
});

test('a run in an unsaved session has status unavailable', () => {
  const storage = createUnsavedStorage(services);

  storage.saveRun(SAMPLE_RUN);

  expect(storage.getRunSaveStatus(SAMPLE_RUN.id)).toBe('unavailable');
});

describe.each([
  ['malformed JSON', '{"id":'],
  ['a missing field', JSON.stringify({ ...OTHER_RUN, counts: undefined })],
  ['an impossible date', JSON.stringify({ ...OTHER_RUN, createdAt: '2026-13-01T00:00:00.000Z' })],
  ['the id of another row', JSON.stringify(SAMPLE_RUN)],
])('a run with %s', (_description, json) => {
  beforeEach(async () => {
    await executeSql(services, `INSERT INTO runs VALUES ('${OTHER_RUN.id}', '${json}')`);
  });

  test('is skipped', async () => {
    expect((await openStorage(services)).listRuns()).toEqual([SAMPLE_RUN]);
  });

  test('is logged', async () => {
    const logWarning = jest.spyOn(logger, 'warn');

    (await openStorage(services)).listRuns();

    expect(logWarning).toHaveBeenCalledWith(
      `Skipped invalid record runs/${OTHER_RUN.id}:`,
      expect.anything(),
    );
  });

  test('stays on disk when another run is saved', async () => {
    await seedStorage(services, storage => storage.saveRun(createTestRun()));

    const rows = await executeSql(
      services,
      `SELECT record FROM runs WHERE _id = '${OTHER_RUN.id}'`,
    );

    expect(rows).toEqual([{ record: json }]);
  });
});

describe('when SQLite cannot grow the file', () => {
  const newRuns = range(10).map(index => createTestRun({ seed: index + 1 }));

  async function saveOnFullDisk() {
    const storage = await openStorage(services);
    services.setInterceptor((_call, database) => database?.execute('PRAGMA max_page_count = 1'));
    newRuns.forEach(storage.saveRun);
    await storage.waitForWrites();
    services.setInterceptor();
    return storage;
  }

  test('the failure has cause diskFull', async () => {
    const storage = await saveOnFullDisk();

    expect(storage.getWriteFailure()).toEqual({
      operation: 'save',
      cause: 'diskFull',
      attemptCount: 1,
    });
  });

  test('the committed runs remain', async () => {
    await saveOnFullDisk();

    expect((await openStorage(services)).listRuns()).toEqual([SAMPLE_RUN]);
  });
});

test('resetUserData leaves the content of a fresh install', async () => {
  await seedStorage(services, storage => storage.resetUserData());

  expect(await loadStorageContent(services)).toEqual(
    await loadStorageContent(createTestServices()),
  );
});

test('a failed reset is reported as a reset', async () => {
  const storage = await openStorage(services);
  services.setInterceptor(failCalls(/^deleteDatabase/));

  storage.resetUserData();
  await storage.waitForWrites();

  expect(storage.getWriteFailure()?.operation).toBe('reset');
});

test('a save that fails after a reset was requested reports no failure', async () => {
  const storage = await openStorage(services);
  const breakpoint = createBreakpoint(/^INSERT/);
  services.setInterceptor(breakpoint.interceptor);
  storage.saveRun(OTHER_RUN);
  await breakpoint.reached;
  const reportedFailures = new Set();
  storage.subscribe(() => reportedFailures.add(storage.getWriteFailure()));

  storage.resetUserData();
  services.setInterceptor(failCalls(/^END/));
  breakpoint.resume();
  await storage.waitForWrites();

  expect([...reportedFailures]).toEqual([null]);
});

test.each([
  ['retryWrites', 2],
  ['resetUserData', 1],
] as const)('after a failed save, a failed %s has attemptCount %i', async (operation, expected) => {
  const storage = await openStorage(services);
  services.setInterceptor(failCalls(/^(INSERT|deleteDatabase)/));
  storage.saveRun(OTHER_RUN);
  await storage.waitForWrites();

  storage[operation]();
  await storage.waitForWrites();

  expect(storage.getWriteFailure()?.attemptCount).toBe(expected);
});

test('a quote in a row id does not widen the save condition', async () => {
  await seedStorage(services, storage => storage.completeLesson("x') OR ('1' = '1"));

  expect((await openStorage(services)).listLessonProgress()).toHaveLength(2);
});

test('a launch and a save change one row, however many are stored', async () => {
  await seedRunCopies(services, 100);
  let changedRowCount = 0;
  services.setInterceptor(async (call, database) => {
    if (call === 'END') {
      const [row] = await database.execute('SELECT total_changes() AS changeCount');
      changedRowCount += Number(row.changeCount);
    }
  });

  await seedStorage(services, storage => storage.saveRun(createTestRun()));

  expect(changedRowCount).toBe(1);
});
