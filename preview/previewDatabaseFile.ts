import { del, get, set } from 'idb-keyval';

import type { DatabaseFile } from './createSqlJsDriver';

const FILE_KEY = 'probability-lab.sqlite';

/** In IndexedDB, so that the data survives a reload. */
export const previewDatabaseFile: DatabaseFile = {
  read: () => get<Uint8Array>(FILE_KEY),
  write: bytes => set(FILE_KEY, bytes),
  delete: () => del(FILE_KEY),
};
