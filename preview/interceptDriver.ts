import type { Database, DatabaseDriver } from '../src/storage/database';

/**
 * Runs before each driver call: an SQL statement, 'openDatabase' or 'deleteDatabase'.
 * Throwing fails the call, and a pending promise delays it.
 */
export type Interceptor = (call: string, database?: Database) => unknown;

/** Fault injection for the tests and the preview. */
export function interceptDriver(driver: DatabaseDriver, intercept: Interceptor): DatabaseDriver {
  return {
    async openDatabase() {
      await intercept('openDatabase');
      const database = await driver.openDatabase();
      return {
        async execute(sql, parameters) {
          await intercept(sql, database);
          return database.execute(sql, parameters);
        },
        close: () => database.close(),
      };
    },

    async deleteDatabase() {
      await intercept('deleteDatabase');
      await driver.deleteDatabase();
    },
  };
}

export function failCalls(callPattern: RegExp, message = 'disk I/O error'): Interceptor {
  return call => {
    if (callPattern.test(call)) {
      throw new Error(message);
    }
  };
}
