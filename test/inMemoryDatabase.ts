import { setImmediate } from 'node:timers/promises';
import initSqlJs from 'sql.js';

import { createSqlJsDriver, type DatabaseFile } from '../preview/createSqlJsDriver';

const sqlJsModule = initSqlJs();

export function createInMemoryFile(initialBytes?: Uint8Array): DatabaseFile {
  let storedBytes = initialBytes;
  return {
    async read() {
      // Like real I/O this takes a turn of the event loop, in which earlier writes finish.
      await setImmediate();
      return storedBytes;
    },
    async write(bytes) {
      storedBytes = bytes;
    },
    async delete() {
      storedBytes = undefined;
    },
  };
}

export function createInMemoryDriver(file = createInMemoryFile()) {
  return createSqlJsDriver(sqlJsModule, file);
}
