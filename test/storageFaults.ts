import { interceptDriver, type Interceptor } from '../preview/interceptDriver';
import type { DatabaseDriver } from '../src/storage/database';
import { createTestServices } from './createTestServices';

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

/** Runs `sql` on a connection of its own, bypassing the app's storage. */
export async function executeSql(driver: DatabaseDriver, sql: string) {
  const database = await driver.openDatabase();
  await database.execute('BEGIN');
  const rows = await database.execute(sql);
  await database.execute('COMMIT');
  database.close();
  return rows;
}
