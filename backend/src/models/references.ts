import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';

import type { Sequenced, SyncedCollectionName, SyncedDocuments, UserDocument } from './documents';

/** Stored in every Firestore document as `formatVersion`. */
export const FORMAT_VERSION = 1;

export function getUsersCollection(): CollectionReference<UserDocument> {
  return getFirestore().collection('users') as CollectionReference<UserDocument>;
}

export function getUserReference(userId: string): DocumentReference<UserDocument> {
  return getUsersCollection().doc(userId);
}

export function getSyncedCollection<Name extends SyncedCollectionName>(userId: string, name: Name) {
  return getUserReference(userId).collection(name) as CollectionReference<Sequenced<SyncedDocuments[Name]>>;
}

/** Queries the subcollection `name` across all users. */
export function getSyncedCollectionGroup<Name extends SyncedCollectionName>(name: Name) {
  return getFirestore().collectionGroup(name) as Query as Query<Sequenced<SyncedDocuments[Name]>>;
}

export async function getQueryData<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}
