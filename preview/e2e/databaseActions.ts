import type { Page } from '@playwright/test';

import type { AppStorage } from '../../src/storage/appStorage';
import { createSeededRandom } from '../../test/createSeededRandom';
import { createInMemoryDriver, createInMemoryFile } from '../../test/inMemoryDatabase';
import { executeSql, seedStorage } from '../../test/seedStorage';

const FILE_MODULE_PATH = '/previewDatabaseFile.ts';

/** Replaces the preview's database file, then opens the app. */
export async function openWithDatabaseFile(page: Page, bytes: Uint8Array) {
  // A blank page of the same origin, so that the app does not run while its file is replaced.
  await page.route('/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    async ({ modulePath, base64 }) => {
      const { previewDatabaseFile } = await import(modulePath);
      await previewDatabaseFile.write(Uint8Array.from(atob(base64), byte => byte.charCodeAt(0)));
    },
    { modulePath: FILE_MODULE_PATH, base64: Buffer.from(bytes).toString('base64') },
  );
  await page.goto('/');
}

/** Opens the app on the records that `applyChanges` saves, after running `sql` on them. */
export async function openWithRecords(
  page: Page,
  applyChanges: (storage: AppStorage) => void,
  sql = '',
) {
  const file = createInMemoryFile();
  const services = {
    ...createInMemoryDriver(file),
    shareText: async () => {},
    generateRandomNumber: createSeededRandom(),
    getCurrentTime: () => new Date(),
  };
  await seedStorage(services, storage => {
    storage.markEducationNoticeSeen();
    applyChanges(storage);
  });
  await executeSql(services, sql);
  await openWithDatabaseFile(page, await file.read());
}

/** Makes every commit fail with `message`. Returns the function that ends the fault. */
export async function failCommits(page: Page, message = 'disk I/O error') {
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(errorMessage => {
    IDBObjectStore.prototype.put = () => {
      throw new Error(errorMessage);
    };
  }, message);
  return () =>
    originalPut.evaluate(put => {
      IDBObjectStore.prototype.put = put;
    });
}

/** IndexedDB answers a read only after every earlier write has ended. */
export async function waitForCommits(page: Page) {
  await page.evaluate(async modulePath => {
    const { previewDatabaseFile } = await import(modulePath);
    await previewDatabaseFile.read();
  }, FILE_MODULE_PATH);
}
