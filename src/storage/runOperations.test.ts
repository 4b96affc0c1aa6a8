import { createTestRun } from '../../test/createTestRun';
import { createTestServices } from '../../test/createTestServices';
import { seedRunCopies } from '../../test/seedStorage';
import { createBreakpoint, createFaultyServices, failCalls } from '../../test/storageFaults';
import { openStorage, type AppStorage } from './appStorage';
import { MAX_RUN_COUNT } from './runOperations';

const run = createTestRun();

let services: ReturnType<typeof createFaultyServices>;
let storage: AppStorage;

beforeEach(async () => {
  services = createFaultyServices();
  storage = await openStorage(services);
});

async function listRunsAfterRestart() {
  await storage.waitForWrites();
  return (await openStorage(services)).listRuns();
}

async function failToSaveRun() {
  services.setInterceptor(failCalls(/^INSERT/));
  storage.saveRun(run);
  await storage.waitForWrites();
  services.setInterceptor();
}

async function pauseSaveBeforeCommit() {
  const breakpoint = createBreakpoint(/^END/);
  services.setInterceptor(breakpoint.interceptor);
  storage.saveRun(run);
  await breakpoint.reached;
  return breakpoint;
}

describe('saveRun', () => {
  test('stores the run', async () => {
    storage.saveRun(run);

    expect(await listRunsAfterRestart()).toEqual([run]);
  });

  test('throws for a run that the next launch would skip', () => {
    expect(() => storage.saveRun({ ...run, counts: [1] })).toThrow('counts must sum to sampleSize');
  });

  test('has status saving until the commit', async () => {
    await pauseSaveBeforeCommit();

    expect(storage.getRunSaveStatus(run.id)).toBe('saving');
  });

  test('has status saved after the commit', async () => {
    storage.saveRun(run);
    await storage.waitForWrites();

    expect(storage.getRunSaveStatus(run.id)).toBe('saved');
  });

  test('reopens a closed connection', async () => {
    storage.closeConnection();
    storage.saveRun(run);

    expect(await listRunsAfterRestart()).toEqual([run]);
  });
});

describe('after a failed write', () => {
  beforeEach(failToSaveRun);

  test('the status is failed', () => {
    expect(storage.getRunSaveStatus(run.id)).toBe('failed');
  });

  test('the run stays readable', () => {
    expect(storage.getRun(run.id)).toBe(run);
  });

  test('two retries store the run once', async () => {
    storage.retrySaveRun(run.id);
    storage.retrySaveRun(run.id);

    expect(await listRunsAfterRestart()).toEqual([run]);
  });

  test('the next write of any record also stores the run', async () => {
    storage.markEducationNoticeSeen();

    expect(await listRunsAfterRestart()).toEqual([run]);
  });

  test('a successful retry clears the failure', async () => {
    storage.retryWrites();
    await storage.waitForWrites();

    expect(storage.getWriteFailure()).toBeNull();
  });
});

describe('deleteRun', () => {
  test('deletes only that run', async () => {
    const otherRun = createTestRun({ seed: 2 });
    [run, otherRun].forEach(storage.saveRun);
    await storage.waitForWrites();

    storage.deleteRun(run.id);

    expect(await listRunsAfterRestart()).toEqual([otherRun]);
  });

  test('overrides a save in progress', async () => {
    const breakpoint = await pauseSaveBeforeCommit();

    storage.deleteRun(run.id);
    breakpoint.resume();

    expect(await listRunsAfterRestart()).toEqual([]);
  });

  test('is undone by restoreRun', async () => {
    storage.saveRun(run);
    storage.deleteRun(run.id);
    await storage.waitForWrites();

    storage.restoreRun(run.id);

    expect(await listRunsAfterRestart()).toEqual([run]);
  });
});

describe('resetUserData', () => {
  test('overrides a save in progress', async () => {
    const breakpoint = await pauseSaveBeforeCommit();

    storage.resetUserData();
    breakpoint.resume();

    expect(await listRunsAfterRestart()).toEqual([]);
  });

  test('overrides the retry of a failed save', async () => {
    await failToSaveRun();

    storage.resetUserData();
    storage.retrySaveRun(run.id);

    expect(await listRunsAfterRestart()).toEqual([]);
  });

  test('overrides restoreRun', async () => {
    storage.saveRun(run);
    storage.deleteRun(run.id);

    storage.resetUserData();
    storage.restoreRun(run.id);

    expect(await listRunsAfterRestart()).toEqual([]);
  });

  test('keeps a run that is saved while the file is being deleted', async () => {
    const breakpoint = createBreakpoint(/^deleteDatabase/);
    services.setInterceptor(breakpoint.interceptor);
    storage.resetUserData();
    await breakpoint.reached;

    storage.saveRun(run);
    breakpoint.resume();

    expect(await listRunsAfterRestart()).toEqual([run]);
  });
});

describe('with MAX_RUN_COUNT stored runs', () => {
  let storedRunIds: string[];

  beforeEach(async () => {
    const fullServices = createTestServices();
    storedRunIds = await seedRunCopies(fullServices, MAX_RUN_COUNT);
    storage = await openStorage(fullServices);
    storage.saveRun(run);
  });

  test('a new run has status historyFull', () => {
    expect(storage.getRunSaveStatus(run.id)).toBe('historyFull');
  });

  test('a new run stays readable', () => {
    expect(storage.getRun(run.id)).toBe(run);
  });

  test('a new run displaces no stored run', () => {
    expect(storage.listRuns().map(({ id }) => id)).toEqual(storedRunIds);
  });

  test('a retry stores the new run once another is deleted', async () => {
    storage.deleteRun(storedRunIds[0]);

    storage.retrySaveRun(run.id);
    await storage.waitForWrites();

    expect(storage.getRunSaveStatus(run.id)).toBe('saved');
  });
});
