import { MAX_COLLECTION_NAME_LENGTH } from '@quipstash/core/limits';
import { getCollectionNameKey, type Collection } from '@quipstash/core/models/collection';
import { truncateText } from '@quipstash/core/models/fields';
import { applyCollectionEdit } from '@quipstash/core/sync/applyEdit';
import type { CollectionEdit } from '@quipstash/core/sync/edits';
import { uniqBy } from 'es-toolkit';

import type { ChangeSet } from '../../models/changeSet';
import { getQueryData, getSyncedCollection } from '../../models/references';

function putCollection(changes: ChangeSet, collection: Collection): void {
  changes.putDocument('collections', {
    ...collection,
    nameKey: collection.deleted ? null : getCollectionNameKey(collection.name),
  });
}

/** The id of another live collection with the same name. */
async function findNameConflict(
  changes: ChangeSet,
  { id, name }: Pick<Collection, 'id' | 'name'>,
): Promise<string | undefined> {
  const nameKey = getCollectionNameKey(name);
  const stored = await getQueryData(
    getSyncedCollection(changes.user.id, 'collections').where('nameKey', '==', nameKey),
  );
  const current = uniqBy(
    [...changes.getStagedDocuments('collections'), ...stored],
    (collection) => collection.id,
  );
  return current.find((collection) => collection.nameKey === nameKey && collection.id !== id)?.id;
}

/** A rename made offline can collide with another device's name; a number keeps both collections. */
async function findFreeName(changes: ChangeSet, { id, name }: Collection): Promise<string> {
  let candidate = name;
  for (let number = 2; await findNameConflict(changes, { id, name: candidate }); number++) {
    const suffix = ` ${number}`;
    candidate = truncateText(name, MAX_COLLECTION_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** When the name is taken, the new id becomes an alias of the existing collection. */
export async function createCollection(changes: ChangeSet, collection: Collection): Promise<void> {
  if (await changes.getDocument('collections', collection.id)) return;
  const mergedIntoId = await findNameConflict(changes, collection);
  putCollection(
    changes,
    mergedIntoId ? { ...collection, name: '', mergedIntoId, deleted: true } : collection,
  );
}

/** Follows an alias to the live collection's id; null when there is none. */
export async function resolveCollectionId(changes: ChangeSet, id: string): Promise<string | null> {
  const collection = await changes.getDocument('collections', id);
  if (collection?.mergedIntoId) return resolveCollectionId(changes, collection.mergedIntoId);
  return collection && !collection.deleted ? id : null;
}

export async function stageCollectionEdit(changes: ChangeSet, edit: CollectionEdit): Promise<void> {
  // A deletion does not follow an alias: its author has not seen the other device's memes in that collection.
  const id =
    edit.operation.type === 'rename' ? await resolveCollectionId(changes, edit.targetId) : edit.targetId;
  const current = id === null ? undefined : await changes.getDocument('collections', id);
  const edited = applyCollectionEdit(current ?? null, edit, changes.user.id);
  if (!edited || edited === current) return;
  if (!current) return createCollection(changes, edited);
  putCollection(changes, edited.deleted ? edited : { ...edited, name: await findFreeName(changes, edited) });
}
