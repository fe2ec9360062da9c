import { createSerialRunner } from '@/utils/serialRunner';

import type { SqlConnection, SqlValue } from '../platform/sqlDriver';

export interface SqlExecutor {
  run(statement: string, ...parameters: SqlValue[]): Promise<void>;
  getAll<Row>(statement: string, ...parameters: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `callback` must use only the executor that it receives; other statements wait for the transaction. */
  runTransaction<T>(callback: (transaction: SqlExecutor) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** Serializes access to `connection`, so that no statement lands inside another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const runSerially = createSerialRunner();
  const executor: SqlExecutor = {
    async run(statement, ...parameters) {
      await connection.runAsync(statement, parameters);
    },
    getAll: (statement, ...parameters) => connection.getAllAsync(statement, parameters),
  };

  async function runTransaction<T>(callback: (transaction: SqlExecutor) => Promise<T>): Promise<T> {
    await connection.execAsync('BEGIN');
    try {
      const result = await callback(executor);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL the transaction is already rolled back; the first error is the one to report.
      await Promise.allSettled([connection.execAsync('ROLLBACK')]);
      throw error;
    }
  }

  return {
    run: (statement, ...parameters) => runSerially(() => executor.run(statement, ...parameters)),
    getAll: (statement, ...parameters) => runSerially(() => executor.getAll(statement, ...parameters)),
    runTransaction: (callback) => runSerially(() => runTransaction(callback)),
    close: () => runSerially(() => connection.closeAsync()),
  };
}

/** Matches the elements of one JSON array parameter, as in `id IN ${JSON_VALUES}`. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** Runs a statement that selects one column named `json`, and parses each row. */
export async function getJsonRows<T>(
  executor: SqlExecutor,
  statement: string,
  ...parameters: SqlValue[]
): Promise<T[]> {
  const rows = await executor.getAll<{ json: string }>(statement, ...parameters);
  return rows.map((row) => JSON.parse(row.json) as T);
}

/** Runs a statement that selects one column named `count`. */
export async function getCount(
  executor: SqlExecutor,
  statement: string,
  ...parameters: SqlValue[]
): Promise<number> {
  const [row] = await executor.getAll<{ count: number }>(statement, ...parameters);
  return row?.count ?? 0;
}
