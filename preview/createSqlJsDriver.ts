import type { SqlJsStatic } from 'sql.js';

import type { Database, DatabaseDriver } from '../src/storage/database';

/** Holds the database's bytes, because sql.js itself runs in memory. */
export interface DatabaseFile {
  read(): Promise<Uint8Array | undefined>;
  write(bytes: Uint8Array): Promise<void>;
  delete(): Promise<void>;
}

const COMMIT_STATEMENT = /^(COMMIT|END)\b/;

/**
 * Real SQLite for the preview and the tests. The app writes only inside transactions, and a commit
 * resolves once `file` holds it.
 */
export function createSqlJsDriver(
  sqlJsModule: Promise<SqlJsStatic>,
  file: DatabaseFile,
): DatabaseDriver {
  async function openDatabase(): Promise<Database> {
    const sqlJs = await sqlJsModule;
    // sql.js writes into the array that it is given, so it gets a copy.
    const connection = new sqlJs.Database((await file.read())?.slice());

    return {
      async execute(sql, parameters) {
        const resultSets = connection.exec(sql, parameters);
        if (COMMIT_STATEMENT.test(sql)) {
          await file.write(connection.export());
        }
        return resultSets.flatMap(({ columns, values }) =>
          values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
        );
      },
      close: () => connection.close(),
    };
  }

  return { openDatabase, deleteDatabase: () => file.delete() };
}
