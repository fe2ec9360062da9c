import { RefusalError } from '@quipstash/core/errors';
import { applyMemeEdit } from '@quipstash/core/sync/applyEdit';
import type { MemeEdit } from '@quipstash/core/sync/edits';

import type { ChangeSet } from '../../models/changeSet';
import type { MemeDocument } from '../../models/documents';
import { deleteEmbedding } from '../../models/embeddings';
import { getFingerprintReference } from '../../models/fingerprints';
import { getUsersCollection } from '../../models/references';
import { refundTagging, reserveTagging } from '../tagging/tagQuota';
import { resolveCollectionId } from './collectionEdits';

/** Null when the edit names a collection that no longer exists. */
async function resolveCollectionInEdit(changes: ChangeSet, edit: MemeEdit): Promise<MemeEdit | null> {
  if (!('collectionId' in edit.operation)) return edit;
  const collectionId = await resolveCollectionId(changes, edit.operation.collectionId);
  return collectionId === null ? null : { ...edit, operation: { ...edit.operation, collectionId } };
}

/** An unknown meme may be on its way from a merged account; the app then repeats the push later. */
async function assertNoMergeInProgress(userId: string): Promise<void> {
  const sources = await getUsersCollection().where('mergeTargetId', '==', userId).limit(1).get();
  if (!sources.empty)
    throw new RefusalError('resource-exhausted', 'Your memes are still moving to this account');
}

function stageDeletion(changes: ChangeSet, tombstone: MemeDocument): void {
  deleteEmbedding(changes, tombstone.id);
  changes.batch.delete(getFingerprintReference(tombstone.userId, tombstone.id));
  changes.updateUser({ storageBytes: changes.user.storageBytes - tombstone.storedBytes });
  changes.putDocument('memes', {
    ...refundTagging(changes, tombstone),
    storedBytes: 0,
    isAwaitingSweep: true,
  });
}

export async function stageMemeEdit(changes: ChangeSet, requestedEdit: MemeEdit, now: number): Promise<void> {
  const meme = await changes.getDocument('memes', requestedEdit.targetId);
  if (!meme) return assertNoMergeInProgress(changes.user.id);
  const edit = await resolveCollectionInEdit(changes, requestedEdit);
  if (!edit || meme.deleted) return;

  const edited = { ...applyMemeEdit(meme, edit), updatedAt: now };
  if (edited.deleted) return stageDeletion(changes, edited);
  const needsTagging = edited.tagStatus === 'pending' && edited.duplicateOfId === null;
  changes.putDocument('memes', needsTagging ? reserveTagging(changes, edited, now) : edited);
}
