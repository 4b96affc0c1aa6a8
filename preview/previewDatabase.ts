import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { createSqlJsDriver } from './createSqlJsDriver';

const FILE_KEY = 'probability-lab.sqlite';

/** SQLite with its file in IndexedDB, so that the data survives a reload. */
export const previewDatabase = createSqlJsDriver(initSqlJs({ locateFile: () => wasmUrl }), {
  read: () => get<Uint8Array>(FILE_KEY),
  write: bytes => set(FILE_KEY, bytes),
  delete: () => del(FILE_KEY),
});
