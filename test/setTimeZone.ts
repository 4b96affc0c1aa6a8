import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and Date follows only the original.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Sets the device's time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}
