import type { Database } from './database';
import { NewerFormatError } from './storageFailure';

/** Element `i` upgrades format version `i` to `i + 1`. Append only: released entries never change. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE runs (_id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT',
    'CREATE TABLE lessonProgress (_id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT',
    'CREATE TABLE challengeAttempts (_id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT',
    'CREATE TABLE appState (_id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT',
  ],
];

export const FORMAT_VERSION = MIGRATIONS.length;

/** Upgrades `database` in one transaction. After a rejection, closing it rolls the upgrade back. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const storedVersion = Number(row.user_version);
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `user_version (${storedVersion}) exceeds FORMAT_VERSION (${FORMAT_VERSION})`,
    );
  }
  if (storedVersion === FORMAT_VERSION) {
    return;
  }

  await database.execute('BEGIN');
  for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
    await database.execute(statement);
  }
  await database.execute(`PRAGMA user_version = ${FORMAT_VERSION}`);
  await database.execute('COMMIT');
}
