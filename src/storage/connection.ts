import type { Database, DatabaseDriver } from './database';
import { migrateDatabase } from './migrations';

/** The app's one connection, opened and migrated on first use. Calls must not overlap. */
export class Connection {
  private database: Database | null = null;

  constructor(private readonly driver: DatabaseDriver) {}

  async runOperation<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
    try {
      if (this.database === null) {
        this.database = await this.driver.openDatabase();
        await migrateDatabase(this.database);
      }
      return await operation(this.database);
    } catch (error) {
      // A failure can leave a transaction open, which would make every later BEGIN fail.
      this.close();
      throw error;
    }
  }

  async deleteDatabase(): Promise<void> {
    this.close();
    await this.driver.deleteDatabase();
  }

  close(): void {
    const { database } = this;
    this.database = null;
    database?.close();
  }
}
