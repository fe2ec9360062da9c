import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/services/platform/sqlDriver';

const DATABASE_NAME = 'library.db';

export function createSqliteDriver(directoryUri?: string): SqlDriver {
  return {
    openConnection: () => openDatabaseAsync(DATABASE_NAME, {}, directoryUri),
    deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME, directoryUri),
  };
}
