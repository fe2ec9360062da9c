import type { ImportRequest } from '@quipstash/core/models/importJob';

import { getJsonRows, JSON_VALUES, type SqlExecutor } from './database';

/**
 * `copying` is a file of a batch that is not in the app's storage yet. `submitted` means that the server has
 * the link or all the bytes, and `refused` that it will not take them.
 */
export type SaveStatus = 'copying' | 'unsent' | 'submitted' | 'refused';

export interface SaveFailure {
  message: string;
  detail: string | null;
}

export interface OutboxSave {
  request: ImportRequest;
  /** The app's copy of the file; null for a link and for a file that the device refused. */
  localPath: string | null;
  /** Shown on the pending tile only; a file name never becomes a title. */
  fileName: string | null;
  batch: { id: string; size: number } | null;
  status: SaveStatus;
  failure: SaveFailure | null;
}

const SAVE_JSON_COLUMN = "json_set(json, '$.status', status) AS json";

/** Ignores a save whose id is already in the outbox. */
export function insertSave(executor: SqlExecutor, save: OutboxSave): Promise<void> {
  return executor.run(
    'INSERT OR IGNORE INTO outbox_saves (id, status, batch_id, created_at, json) VALUES (?, ?, ?, ?, ?)',
    save.request.id,
    save.status,
    save.batch?.id ?? null,
    save.request.createdAt,
    JSON.stringify(save),
  );
}

/** Does nothing when the save has been cancelled. */
export function replaceSave(executor: SqlExecutor, save: OutboxSave): Promise<void> {
  return executor.run(
    'UPDATE outbox_saves SET status = ?, json = ? WHERE id = ?',
    save.status,
    JSON.stringify(save),
    save.request.id,
  );
}

export function setSaveStatus(
  executor: SqlExecutor,
  ids: string[],
  change: { from: SaveStatus; to: SaveStatus; failure?: SaveFailure },
): Promise<void> {
  return executor.run(
    `UPDATE outbox_saves SET status = ?, attempt_count = 0, json = json_set(json, '$.failure', json(?))
     WHERE status = ? AND id IN ${JSON_VALUES}`,
    change.to,
    JSON.stringify(change.failure ?? null),
    change.from,
    JSON.stringify(ids),
  );
}

export function incrementAttemptCount(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run('UPDATE outbox_saves SET attempt_count = attempt_count + 1 WHERE id = ?', id);
}

export function deleteSaves(executor: SqlExecutor, ids: string[]): Promise<OutboxSave[]> {
  return getJsonRows(
    executor,
    `DELETE FROM outbox_saves WHERE id IN ${JSON_VALUES} RETURNING ${SAVE_JSON_COLUMN}`,
    JSON.stringify(ids),
  );
}

export async function hasSave(executor: SqlExecutor, id: string): Promise<boolean> {
  return (await executor.getAll('SELECT 1 FROM outbox_saves WHERE id = ?', id)).length > 0;
}

export function listSaves(executor: SqlExecutor): Promise<OutboxSave[]> {
  return getJsonRows(executor, `SELECT ${SAVE_JSON_COLUMN} FROM outbox_saves`);
}

/** Single saves precede batches and newer saves precede older ones, but one that keeps failing goes to the back. */
export function listNextUnsentSaves(executor: SqlExecutor, limit: number): Promise<OutboxSave[]> {
  return getJsonRows(
    executor,
    `SELECT ${SAVE_JSON_COLUMN} FROM outbox_saves WHERE status = 'unsent'
     ORDER BY attempt_count / 3, batch_id IS NOT NULL, created_at DESC LIMIT ?`,
    limit,
  );
}
