import { range, sort } from 'd3-array';

import type { AppServices } from '../src/services/AppServices';
import { openStorage, type AppStorage } from '../src/storage/appStorage';
import type { DatabaseDriver } from '../src/storage/database';
import { createTestRun } from './createTestRun';

export const SAMPLE_RUN = createTestRun({ seed: 1000 });

/** Commits the changes that `applyChanges` makes, as an earlier launch of the app would have. */
export async function seedStorage(
  services: AppServices,
  applyChanges: (storage: AppStorage) => void,
) {
  const storage = await openStorage(services);
  applyChanges(storage);
  await storage.waitForWrites();
  storage.closeConnection();
}

/** Every record of `storage`, sorted by id. */
export function getStorageContent(storage: AppStorage) {
  return {
    runs: sort(storage.listRuns(), run => run.id),
    lessonProgress: sort(storage.listLessonProgress(), progress => progress.lessonId),
    challengeAttempts: sort(storage.listChallengeAttempts(), attempt => attempt.id),
    appState: storage.getAppState(),
  };
}

/** The content that the next launch would load. */
export async function loadStorageContent(services: AppServices) {
  const storage = await openStorage(services);
  storage.closeConnection();
  return getStorageContent(storage);
}

/** Saves one record of every type. */
export function saveSampleRecords(storage: AppStorage) {
  storage.saveRun(SAMPLE_RUN);
  storage.saveLessonStep('how-likely', 2);
  storage.saveChallengeAttempt({ challengeId: 'how-likely', score: 4, total: 5 });
  storage.markEducationNoticeSeen();
}

/** Commits `runCount` copies of SAMPLE_RUN and returns their ids. */
export async function seedRunCopies(services: AppServices, runCount: number) {
  const runIds = range(runCount).map(
    runIndex => `00000000-0000-4000-8000-${String(runIndex).padStart(12, '0')}`,
  );
  await seedStorage(services, storage => {
    runIds.forEach(id => storage.saveRun({ ...SAMPLE_RUN, id }));
  });
  return runIds;
}

/** Runs `sql` on a connection of its own, bypassing the app's storage. */
export async function executeSql(driver: DatabaseDriver, sql: string) {
  const database = await driver.openDatabase();
  await database.execute('BEGIN');
  const rows = await database.execute(sql);
  await database.execute('COMMIT');
  database.close();
  return rows;
}
