import type { Database, DatabaseDriver } from '../src/storage/database';
import { createTestServices } from './createTestServices';

/**
 * Runs before each driver call: an SQL statement, 'openDatabase' or 'deleteDatabase'.
 * Throwing fails the call, and a pending promise delays it.
 */
type Interceptor = (call: string, database?: Database) => unknown;

function interceptDriver(driver: DatabaseDriver, intercept: Interceptor): DatabaseDriver {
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

/** `setInterceptor()` with no argument ends the fault. */
export function createFaultyServices(services = createTestServices()) {
  let currentInterceptor: Interceptor | undefined;
  return {
    ...services,
    ...interceptDriver(services, (call, database) => currentInterceptor?.(call, database)),
    setInterceptor(interceptor?: Interceptor) {
      currentInterceptor = interceptor;
    },
  };
}

/** Suspends the matching calls until `resume()`. `reached` resolves at the first one. */
export function createBreakpoint(callPattern: RegExp) {
  let markReached: () => void;
  let resume: () => void;
  const reached = new Promise<void>(resolve => (markReached = resolve));
  const resumed = new Promise<void>(resolve => (resume = resolve));
  const interceptor: Interceptor = async call => {
    if (callPattern.test(call)) {
      markReached();
      await resumed;
    }
  };
  return { interceptor, reached, resume };
}
