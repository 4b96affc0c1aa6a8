import type { DpcTabular } from 'tinybase/persisters';
import { createReactNativeSqlitePersister } from 'tinybase/persisters/persister-react-native-sqlite';
import { createStore, type Store } from 'tinybase/store';

import type { Database, SqlParameter } from './database';

/** Each tinybase table is the SQLite table of the same name. */
const TABLE_IDS = ['runs', 'lessonProgress', 'challengeAttempts', 'appState'] as const;

/** A row's only cell: the record as JSON. */
export const RECORD_CELL_ID = 'record';

export type TableId = (typeof TABLE_IDS)[number];

export interface RowChange {
  tableId: TableId;
  rowId: string;
  /** null deletes the row. */
  json: string | null;
}

export async function loadStore(database: Database): Promise<Store> {
  const store = createStore();
  const load = Object.fromEntries(TABLE_IDS.map(tableId => [tableId, tableId]));
  await runPersister('load', store, database, { load });
  return store;
}

/**
 * Commits `changes` in one transaction.
 *
 * persister.save() rewrites every row of its store and deletes every other row that matches the
 * table's `condition`. Here the store holds only the changed rows and the condition matches only
 * their ids, so a save cannot touch another row and its cost does not grow with the table.
 */
export async function saveChanges(
  database: Database,
  changes: readonly RowChange[],
): Promise<void> {
  const store = createStore();
  for (const { tableId, rowId, json } of changes) {
    if (json !== null) {
      store.setCell(tableId, rowId, RECORD_CELL_ID, json);
    }
  }

  const tableConfigs = TABLE_IDS.flatMap(tableId => {
    const rowIds = changes.filter(change => change.tableId === tableId).map(({ rowId }) => rowId);
    const condition = `$tableName._id IN (${rowIds.map(quoteSqlString).join(', ')})` as const;
    return rowIds.length > 0 ? [[tableId, { tableName: tableId, condition }] as const] : [];
  });
  await runPersister('save', store, database, { save: Object.fromEntries(tableConfigs) });
}

// A persister condition is SQL text and takes no bound parameters.
function quoteSqlString(value: string): string {
  return `'${value.replace(/'/g, "''")}'`;
}

async function runPersister(
  method: 'load' | 'save',
  store: Store,
  database: Database,
  tables: DpcTabular['tables'],
): Promise<void> {
  // The part of react-native-sqlite-storage's interface that the persister calls.
  const sqliteStorageDatabase = {
    async executeSql(sql: string, parameters: SqlParameter[]) {
      const rows = await database.execute(sql, parameters);
      return [{ rows: { raw: () => rows } }];
    },
  };

  // load() and save() resolve on failure; only onIgnoredError receives the error.
  const errors: unknown[] = [];
  const persister = createReactNativeSqlitePersister(
    store,
    sqliteStorageDatabase,
    { mode: 'tabular', tables },
    undefined,
    error => errors.push(error),
  );
  await persister[method]();
  await persister.destroy();
  if (errors.length > 0) {
    throw errors[0];
  }
}
