import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { createSqlJsDriver } from './createSqlJsDriver';
import { previewDatabaseFile } from './previewDatabaseFile';

export const previewDatabase = createSqlJsDriver(
  initSqlJs({ locateFile: () => wasmUrl }),
  previewDatabaseFile,
);
