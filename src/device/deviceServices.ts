import { open, type DB } from '@op-engineering/op-sqlite';
import { Share } from 'react-native';

import type { AppServices } from '../services/AppServices';
import { DATABASE_DIRECTORY_NAME } from './databaseLocation';

function openConnection(): DB {
  return open({ name: 'probability-lab.sqlite', location: DATABASE_DIRECTORY_NAME });
}

export const deviceServices: AppServices = {
  async openDatabase() {
    const connection = openConnection();
    return {
      execute: async (sql, parameters) => (await connection.execute(sql, parameters)).rows,
      close: () => connection.close(),
    };
  },

  // Opening reads no page, so it succeeds on a corrupt file. delete() also closes the connection.
  deleteDatabase: async () => openConnection().delete(),

  async shareText(message) {
    await Share.share({ message });
  },

  generateRandomNumber: Math.random,
  getCurrentTime: () => new Date(),
};
