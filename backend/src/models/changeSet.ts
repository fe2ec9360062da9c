import { getFirestore, type DocumentReference, type Timestamp } from 'firebase-admin/firestore';

import type { SyncedCollectionName, SyncedDocuments, UserDocument } from './documents';
import { retryOnConflict } from './optimisticRetry';
import { FORMAT_VERSION, getSyncedCollection, getUserReference } from './references';
import { assertUserIsActive } from './users';

type StagedDocuments = { [Name in SyncedCollectionName]: Map<string, SyncedDocuments[Name]> };

/** Stages writes to one user's data. Reads through it see what it has staged. */
export class ChangeSet {
  /** For unsynced documents that must be written in the same commit. */
  readonly batch = getFirestore().batch();
  private readonly staged: StagedDocuments = {
    memes: new Map(),
    collections: new Map(),
    importJobs: new Map(),
  };
  private hasChanges = false;

  constructor(public user: UserDocument) {}

  async getDocument<Name extends SyncedCollectionName>(
    name: Name,
    id: string,
  ): Promise<SyncedDocuments[Name] | undefined> {
    return this.staged[name].get(id) ?? (await getSyncedCollection(this.user.id, name).doc(id).get()).data();
  }

  getStagedDocuments<Name extends SyncedCollectionName>(name: Name): SyncedDocuments[Name][] {
    return [...this.staged[name].values()];
  }

  putDocument<Name extends SyncedCollectionName>(name: Name, document: SyncedDocuments[Name]): void {
    this.staged[name].set(document.id, document);
    this.hasChanges = true;
  }

  /** Call with `{}` to commit a `batch` that accompanies no other change. */
  updateUser(fields: Partial<UserDocument>): void {
    this.user = { ...this.user, ...fields };
    this.hasChanges = true;
  }

  async commit(lastUpdateTime: Timestamp | undefined): Promise<void> {
    if (!this.hasChanges) return;
    const userReference: DocumentReference = getUserReference(this.user.id);
    let sequence = this.user.sequence;
    for (const [name, documents] of Object.entries(this.staged)) {
      for (const [id, document] of documents) {
        sequence += 1;
        this.batch.set(userReference.collection(name).doc(id), {
          ...document,
          formatVersion: FORMAT_VERSION,
          sequence,
        });
      }
    }
    this.batch.update(userReference, { ...this.user, sequence: sequence + 1 }, { lastUpdateTime });
    await this.batch.commit();
  }
}

/**
 * The only way to change a user or their synced documents. Every commit updates the user document under
 * a precondition, so commits of one user are serializable. `stageChanges` may run more than once.
 * Throws a `RefusalError` when the account is not active.
 */
export function commitChanges<T>(
  userId: string,
  stageChanges: (changes: ChangeSet) => T | Promise<T>,
): Promise<T> {
  return retryOnConflict(async () => {
    const snapshot = await getUserReference(userId).get();
    const user = snapshot.data();
    assertUserIsActive(user);
    const changes = new ChangeSet(user);
    const result = await stageChanges(changes);
    await changes.commit(snapshot.updateTime);
    return result;
  });
}
