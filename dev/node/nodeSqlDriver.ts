import { rm } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/services/platform/sqlDriver';

export function createNodeSqlDriver(databasePath: string): SqlDriver {
  return {
    async openConnection() {
      const database = new Sqlite(databasePath);
      return {
        execAsync: async (statements) => void database.exec(statements),
        runAsync: async (statement, parameters) => database.prepare(statement).run(parameters),
        getAllAsync: async <Row>(statement: string, parameters: SqlValue[]) =>
          database.prepare(statement).all(parameters) as Row[],
        closeAsync: async () => void database.close(),
      };
    },
    deleteDatabase: () => rm(databasePath),
  };
}
