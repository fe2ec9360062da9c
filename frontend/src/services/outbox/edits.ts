import { RefusalError } from '@quipstash/core/errors';
import { getCollectionNameKey } from '@quipstash/core/models/collection';
import { editSchema, type Edit, type MemeOperation } from '@quipstash/core/sync/edits';

import type { SqlExecutor } from '../database/database';
import { insertEdits } from '../database/editRows';
import { listCollections } from '../database/entityRows';
import { reapplyMemeEdits } from '../database/memeWrites';
import type { LibraryContext } from '../session/libraryContext';

type EditContent = {
  [Entity in Edit['entity']]: Pick<Extract<Edit, { entity: Entity }>, 'entity' | 'operation'>;
}[Edit['entity']];

/** Adds one edit per target to the outbox. The caller emits `editsQueued` after the transaction. */
export async function stageEdits(
  { platform }: LibraryContext,
  transaction: SqlExecutor,
  targetIds: string[],
  content: EditContent,
): Promise<void> {
  const createdAt = platform.clock.now();
  await insertEdits(
    transaction,
    targetIds.map((targetId) =>
      editSchema.parse({ ...content, id: platform.createUuid(), targetId, createdAt }),
    ),
  );
  if (content.entity === 'meme') await reapplyMemeEdits(transaction, targetIds);
}

async function queueEdits(context: LibraryContext, targetIds: string[], content: EditContent): Promise<void> {
  await context.database.runTransaction((transaction) =>
    stageEdits(context, transaction, targetIds, content),
  );
  context.events.emit('change', 'memes');
  context.events.emit('editsQueued');
}

export function editMemes(
  context: LibraryContext,
  memeIds: string[],
  operation: MemeOperation,
): Promise<void> {
  return queueEdits(context, memeIds, { entity: 'meme', operation });
}

async function assertNameIsFree(
  { database, userId }: LibraryContext,
  id: string,
  name: string,
): Promise<void> {
  const collections = await listCollections(database, userId);
  const conflict = collections.find(
    (other) => other.id !== id && getCollectionNameKey(other.name) === getCollectionNameKey(name),
  );
  if (conflict)
    throw new RefusalError('invalid-argument', `You already have a collection called “${conflict.name}”`);
}

/** Returns the new collection's id. */
export async function createCollection(context: LibraryContext, name: string): Promise<string> {
  const id = context.platform.createUuid();
  await assertNameIsFree(context, id, name);
  await queueEdits(context, [id], { entity: 'collection', operation: { type: 'create', name } });
  return id;
}

export async function renameCollection(context: LibraryContext, id: string, name: string): Promise<void> {
  await assertNameIsFree(context, id, name);
  await queueEdits(context, [id], { entity: 'collection', operation: { type: 'rename', name } });
}

export function deleteCollection(context: LibraryContext, id: string): Promise<void> {
  return queueEdits(context, [id], { entity: 'collection', operation: { type: 'delete' } });
}
