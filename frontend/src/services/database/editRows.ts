import type { Edit } from '@quipstash/core/sync/edits';

import { getJsonRows, JSON_VALUES, type SqlExecutor } from './database';

export function insertEdits(executor: SqlExecutor, edits: Edit[]): Promise<void> {
  return executor.run(
    `INSERT INTO outbox_edits (id, entity, target_id, json)
     SELECT value ->> 'id', value ->> 'entity', value ->> 'targetId', value FROM json_each(?) ORDER BY key`,
    JSON.stringify(edits),
  );
}

export function deleteEdits(executor: SqlExecutor, edits: Edit[]): Promise<void> {
  return executor.run(
    `DELETE FROM outbox_edits WHERE id IN ${JSON_VALUES}`,
    JSON.stringify(edits.map((edit) => edit.id)),
  );
}

export function listEdits<Entity extends Edit['entity']>(executor: SqlExecutor, entity: Entity) {
  return getJsonRows<Extract<Edit, { entity: Entity }>>(
    executor,
    'SELECT json FROM outbox_edits WHERE entity = ? ORDER BY position',
    entity,
  );
}

/** Omits edits of provisional memes, which the server does not know yet. */
export function listPushableEdits(executor: SqlExecutor): Promise<Edit[]> {
  return getJsonRows(
    executor,
    `SELECT json FROM outbox_edits
     WHERE entity != 'meme' OR NOT EXISTS (SELECT 1 FROM memes WHERE memes.id = target_id AND is_provisional)
     ORDER BY position`,
  );
}
