import type { Draft } from '@quipstash/core/models/draft';

import { getJsonRows, type SqlExecutor } from '../database/database';

export interface UnsentDraftRow {
  id: string;
  /** Null for a deletion. */
  json: string | null;
}

/** Most recently edited first. */
export function listDrafts(executor: SqlExecutor): Promise<Draft[]> {
  return getJsonRows(
    executor,
    "SELECT json FROM drafts WHERE json IS NOT NULL ORDER BY json ->> 'updatedAt' DESC",
  );
}

export async function getDraft(executor: SqlExecutor, id: string): Promise<Draft | null> {
  const [draft] = await getJsonRows<Draft>(
    executor,
    'SELECT json FROM drafts WHERE id = ? AND json IS NOT NULL',
    id,
  );
  return draft ?? null;
}

export function putUnsentDraft(executor: SqlExecutor, draft: Draft): Promise<void> {
  return executor.run('INSERT OR REPLACE INTO drafts VALUES (?, ?, 0)', draft.id, JSON.stringify(draft));
}

export function markDraftDeleted(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run('UPDATE drafts SET json = NULL, is_sent = 0 WHERE id = ?', id);
}

export function listUnsentDraftRows(executor: SqlExecutor): Promise<UnsentDraftRow[]> {
  return executor.getAll('SELECT id, json FROM drafts WHERE NOT is_sent');
}

/** Leaves the row unsent if it changed while it was being sent. */
export function markDraftRowSent(executor: SqlExecutor, { id, json }: UnsentDraftRow): Promise<void> {
  return executor.run('UPDATE drafts SET is_sent = 1 WHERE id = ? AND json IS ?', id, json);
}

/** Replaces the sent rows. An unsent edit yields only to a later edit, and an unsent deletion never does. */
export async function mergeServerDrafts(transaction: SqlExecutor, serverDrafts: Draft[]): Promise<void> {
  await transaction.run('DELETE FROM drafts WHERE is_sent');
  await transaction.run(
    `INSERT INTO drafts SELECT value ->> 'id', value, 1 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET json = excluded.json, is_sent = 1
     WHERE excluded.json ->> 'updatedAt' > drafts.json ->> 'updatedAt'`,
    JSON.stringify(serverDrafts),
  );
}
