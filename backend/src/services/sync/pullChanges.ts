import type { ChangePage } from '@quipstash/core/api/sync';

import type { SyncedCollectionName, UserDocument } from '../../models/documents';
import { getQueryData, getSyncedCollection } from '../../models/references';

const PAGE_SIZE = 250;

/** Returns the documents whose sequence numbers follow `cursor`, up to the returned cursor. */
export async function pullChanges(user: UserDocument, cursor: number): Promise<ChangePage> {
  function listChanges<Name extends SyncedCollectionName>(name: Name) {
    return getQueryData(
      getSyncedCollection(user.id, name)
        .orderBy('sequence')
        .startAfter(cursor)
        .endAt(user.sequence)
        .limit(PAGE_SIZE),
    );
  }

  if (cursor >= user.sequence)
    return { user, memes: [], collections: [], importJobs: [], cursor, hasMore: false };
  const [memes, collections, importJobs] = await Promise.all([
    listChanges('memes'),
    listChanges('collections'),
    listChanges('importJobs'),
  ]);

  // A full result may be followed by unread documents, so the page ends where the first full result ends.
  const nextCursor = Math.min(
    ...[memes, collections, importJobs].map(
      (documents) => documents[PAGE_SIZE - 1]?.sequence ?? user.sequence,
    ),
  );
  const isInPage = (document: { sequence: number }) => document.sequence <= nextCursor;
  return {
    user,
    memes: memes.filter(isInPage),
    collections: collections.filter(isInPage),
    importJobs: importJobs.filter(isInPage),
    cursor: nextCursor,
    hasMore: nextCursor < user.sequence,
  };
}
