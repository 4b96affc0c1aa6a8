import { createInMemoryDriver } from './inMemoryDatabase';

async function listTablesAfterRestart(statements: string[]) {
  const driver = createInMemoryDriver();
  const database = await driver.openDatabase();
  for (const statement of statements) {
    await database.execute(statement);
  }
  return (await driver.openDatabase()).execute('SELECT name FROM sqlite_schema');
}

test('keeps a committed transaction across a restart', async () => {
  const tables = await listTablesAfterRestart(['BEGIN', 'CREATE TABLE notes (body)', 'COMMIT']);

  expect(tables).toEqual([{ name: 'notes' }]);
});

test('discards an open transaction on a restart', async () => {
  const tables = await listTablesAfterRestart(['BEGIN', 'CREATE TABLE notes (body)']);

  expect(tables).toEqual([]);
});
