import { createStore } from 'tinybase/store';

import { Connection } from './connection';
import type { DatabaseDriver } from './database';
import { loadStore } from './persister';
import {
  createProgressOperations,
  type ProgressOperations,
  type ProgressServices,
} from './progressOperations';
import { createRunOperations, type RunOperations } from './runOperations';
import { UserData } from './userData';
import type { WriteFailure } from './writeQueue';

type StorageServices = DatabaseDriver & ProgressServices;

/** Operations return at once. A write that fails is reported by getWriteFailure() and kept. */
export interface AppStorage extends RunOperations, ProgressOperations {
  /** Deletes every record, including pending writes and the runs that Undo could restore. */
  resetUserData(): void;
  retryWrites(): void;
  getWriteFailure(): WriteFailure | null;
  isPersistent(): boolean;
  /** Resolves when every write started so far has committed or failed. */
  waitForWrites(): Promise<void>;
  closeConnection(): void;
  subscribe(listener: () => void): () => void;
}

/** Rejects when the load fails, so nothing can write to a database that was not read. */
export async function openStorage(services: StorageServices): Promise<AppStorage> {
  const connection = new Connection(services);
  const store = await connection.runOperation(loadStore);
  return createStorage(new UserData(store, connection, true), services);
}

/** Starts empty, and leaves the database untouched unless resetUserData() is called. */
export function createUnsavedStorage(services: StorageServices): AppStorage {
  return createStorage(new UserData(createStore(), new Connection(services), false), services);
}

function createStorage(userData: UserData, services: StorageServices): AppStorage {
  const { writeQueue } = userData;
  return {
    ...createRunOperations(userData),
    ...createProgressOperations(userData, services),
    resetUserData: () => userData.reset(),
    retryWrites: () => writeQueue.flush(),
    getWriteFailure: () => writeQueue.getFailure(),
    isPersistent: () => userData.isPersistent,
    waitForWrites: () => writeQueue.waitUntilIdle(),
    closeConnection: () => writeQueue.closeConnection(),
    subscribe: listener => userData.subscribe(listener),
  };
}
