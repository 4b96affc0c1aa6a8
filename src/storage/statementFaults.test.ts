import { range } from 'd3-array';

import { createTestRun } from '../../test/createTestRun';
import {
  SAMPLE_RUN,
  getStorageContent,
  loadStorageContent,
  saveSampleRecords,
  seedStorage,
} from '../../test/seedStorage';
import { createFaultyServices } from '../../test/storageFaults';
import { openStorage, type AppStorage } from './appStorage';

type FaultyServices = ReturnType<typeof createFaultyServices>;

const NEW_RUN = createTestRun();

/** Fails `failureCount` consecutive driver calls of `action`, from index `firstFailureIndex`. */
async function runWithFault(services: FaultyServices, { firstFailureIndex, failureCount }, action) {
  let callCount = 0;
  services.setInterceptor(() => {
    const callIndex = callCount++;
    if (callIndex >= firstFailureIndex && callIndex < firstFailureIndex + failureCount) {
      throw new Error('disk I/O error');
    }
  });
  const [{ status }] = await Promise.allSettled([action()]);
  services.setInterceptor();
  return { callCount, status };
}

/** Runs `runScenario` once for each driver call that it makes, with the fault at that call. */
async function failEachCall(failureCount: number, runScenario) {
  const { callCount } = await runScenario({ firstFailureIndex: Infinity, failureCount });
  return Promise.all(
    range(callCount).map(firstFailureIndex => runScenario({ firstFailureIndex, failureCount })),
  );
}

beforeEach(() => expect.hasAssertions());

// With every later call failing too, ROLLBACK fails and the transaction stays open.
describe.each([
  ['one call fails', 1],
  ['one call and every later call fail', Infinity],
])('when %s', (_faultDescription, failureCount) => {
  test.each([
    ['an empty', async () => createFaultyServices()],
    ['a populated', createSeededServices],
  ])(
    'during the load of %s database, openStorage rejects',
    async (_description, createServices) => {
      const runScenario = async fault => loadWithFault(fault, await createServices());

      for (const { status } of await failEachCall(failureCount, runScenario)) {
        expect(status).toBe('rejected');
      }
    },
  );

  test('during the first load, the next launch can save', async () => {
    const runScenario = fault => loadWithFault(fault, createFaultyServices());

    for (const { services } of await failEachCall(failureCount, runScenario)) {
      await seedStorage(services, saveSampleRecords);
      expect((await loadStorageContent(services)).runs).toEqual([SAMPLE_RUN]);
    }
  });

  test('during a later load, a retry loads every committed record', async () => {
    async function runScenario(fault) {
      const services = await createSeededServices();
      const committedContent = await loadStorageContent(services);
      return { committedContent, ...(await loadWithFault(fault, services)) };
    }

    for (const { services, committedContent } of await failEachCall(failureCount, runScenario)) {
      expect(await loadStorageContent(services)).toEqual(committedContent);
    }
  });

  describe.each<[string, (storage: AppStorage) => void]>([
    ['saveRun', storage => storage.saveRun(NEW_RUN)],
    ['saveLessonStep, which changes two tables', storage => storage.saveLessonStep('and-or', 4)],
    ['deleteRun', storage => storage.deleteRun(SAMPLE_RUN.id)],
    ['resetUserData', storage => storage.resetUserData()],
  ])('during %s', (_writeDescription, applyChanges) => {
    const runScenario = fault => writeWithFault(fault, applyChanges);

    test('the failure is reported', async () => {
      for (const { storage } of await failEachCall(failureCount, runScenario)) {
        expect(storage.getWriteFailure()).not.toBeNull();
      }
    });

    test('a restart loads the last committed state', async () => {
      for (const { services, committedContent } of await failEachCall(failureCount, runScenario)) {
        expect(await loadStorageContent(services)).toEqual(committedContent);
      }
    });

    test('a retry commits the change once', async () => {
      for (const { services, storage } of await failEachCall(failureCount, runScenario)) {
        expect(await retryAndRestart(services, storage)).toEqual(getStorageContent(storage));
      }
    });
  });

  test('while a reset database is recreated, a retry stores only the later changes', async () => {
    const runScenario = fault =>
      writeWithFault(fault, storage => {
        storage.resetUserData();
        storage.saveRun(NEW_RUN);
      });

    for (const { services, storage } of await failEachCall(failureCount, runScenario)) {
      expect(await retryAndRestart(services, storage)).toEqual(getStorageContent(storage));
    }
  });
});

async function createSeededServices() {
  const services = createFaultyServices();
  await seedStorage(services, saveSampleRecords);
  return services;
}

async function loadWithFault(fault, services: FaultyServices) {
  return { services, ...(await runWithFault(services, fault, () => openStorage(services))) };
}

async function writeWithFault(fault, applyChanges: (storage: AppStorage) => void) {
  const services = await createSeededServices();
  const storage = await openStorage(services);
  const committedContent = getStorageContent(storage);
  const { callCount } = await runWithFault(services, fault, () => {
    applyChanges(storage);
    return storage.waitForWrites();
  });
  return { services, storage, committedContent, callCount };
}

async function retryAndRestart(services: FaultyServices, storage: AppStorage) {
  storage.retryWrites();
  await storage.waitForWrites();
  return loadStorageContent(services);
}
