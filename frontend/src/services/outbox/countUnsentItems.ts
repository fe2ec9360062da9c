import { getCount, type SqlExecutor } from '../database/database';

/** The saves, edits and drafts that exist only on this device. */
export function countUnsentItems(executor: SqlExecutor): Promise<number> {
  return getCount(
    executor,
    `SELECT (SELECT count(*) FROM outbox_saves WHERE status != 'submitted')
          + (SELECT count(*) FROM outbox_edits WHERE entity != 'importJob')
          + (SELECT count(*) FROM drafts WHERE NOT is_sent AND json IS NOT NULL) AS count`,
  );
}
