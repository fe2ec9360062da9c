import type { Collection } from '@quipstash/core/models/collection';
import type { ImportJob } from '@quipstash/core/models/importJob';
import type { Meme } from '@quipstash/core/models/meme';
import type { User } from '@quipstash/core/models/user';

export interface UserDocument extends User {
  formatVersion: number;
  /** The number of the user's latest change. */
  sequence: number;
  /** A `closing` account refuses every caller while it is merged and purged. */
  status: 'active' | 'closing';
  /** The account that receives the library before the purge. */
  mergeTargetId: string | null;
}

export interface MemeDocument extends Meme {
  /** When the quota use of the running tagging task was reserved; null unless `tagStatus` is `tagging`. */
  taggingStartedAt: number | null;
  /** The size of all the meme's files; 0 on a tombstone. */
  storedBytes: number;
  /** True from deletion until the sweep has removed the files. */
  isAwaitingSweep: boolean;
}

export interface CollectionDocument extends Collection {
  /** Null on a tombstone, which frees the name. */
  nameKey: string | null;
}

export interface ImportJobDocument extends ImportJob {
  /** True while upload parts may exist in the media store. */
  hasUploadParts: boolean;
}

/** The subcollections of `users/{userId}` that are synced to devices. */
export interface SyncedDocuments {
  memes: MemeDocument;
  collections: CollectionDocument;
  importJobs: ImportJobDocument;
}
export type SyncedCollectionName = keyof SyncedDocuments;
export type Sequenced<T> = T & { formatVersion: number; sequence: number };
