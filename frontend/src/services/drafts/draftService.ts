import { hasText } from '@quipstash/core/captions/captionText';
import { draftSchema, type Composition } from '@quipstash/core/models/draft';
import { debounce, omit } from 'es-toolkit';
import { z } from 'zod';

import { getProperty } from '../database/properties';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';
import {
  getDraft,
  listUnsentDraftRows,
  markDraftDeleted,
  markDraftRowSent,
  mergeServerDrafts,
  putUnsentDraft,
} from './draftRows';

const FORMAT_VERSION = 1;
/** A draft is stored at every change, but sent only when the user pauses. */
const SEND_DELAY_MS = 3000;

const draftDocumentSchema = draftSchema
  .extend({ formatVersion: z.literal(FORMAT_VERSION) })
  .transform((document) => omit(document, ['formatVersion']));

export interface DraftService extends RetryingTask {
  /** A composition without text is not worth keeping, so it deletes the draft. */
  saveDraft(id: string, composition: Composition): Promise<void>;
  deleteDraft(id: string): Promise<void>;
}

async function syncDrafts(context: LibraryContext): Promise<void> {
  const { database, events, platform, userId } = context;
  const { documents } = platform.server;
  const collectionPath = `users/${userId}/drafts`;

  // A document of another format version belongs to a newer app and is left alone.
  const serverDrafts = (await documents.listDocuments(collectionPath)).flatMap(
    (document) => draftDocumentSchema.safeParse(document).data ?? [],
  );
  assertLibraryIsOpen(context);
  await database.runTransaction((transaction) => mergeServerDrafts(transaction, serverDrafts));
  events.emit('change', 'drafts');

  for (const row of await listUnsentDraftRows(database)) {
    const path = `${collectionPath}/${row.id}`;
    if (row.json === null) await documents.deleteDocument(path);
    else await documents.setDocument(path, { ...JSON.parse(row.json), formatVersion: FORMAT_VERSION });
    assertLibraryIsOpen(context);
    await markDraftRowSent(database, row);
  }
}

export function createDraftService(context: LibraryContext): DraftService {
  const { database, events, platform, closeSignal } = context;
  const task = createRetryingTask(context, async () => {
    // The rules refuse access until the user document exists, which a first sync proves.
    const hasSynced = (await getProperty(database, 'user')) !== null;
    if (hasSynced && platform.network.getState().isOnline) await syncDrafts(context);
  });
  const unsubscribeFromChanges = events.on('change', (topic) => {
    if (topic !== 'user') return;
    unsubscribeFromChanges();
    task.requestRun();
  });
  const requestRunAfterPause = debounce(task.requestRun, SEND_DELAY_MS, { signal: closeSignal });

  async function deleteDraft(id: string): Promise<void> {
    await markDraftDeleted(database, id);
    events.emit('change', 'drafts');
    requestRunAfterPause();
  }

  async function saveDraft(id: string, composition: Composition): Promise<void> {
    if (!composition.layers.some(hasText)) return deleteDraft(id);
    await database.runTransaction(async (transaction) => {
      // An edit is later than the version that it changes, even if another device's clock is ahead.
      const previousUpdatedAt = (await getDraft(transaction, id))?.updatedAt ?? 0;
      const updatedAt = Math.max(platform.clock.now(), previousUpdatedAt + 1);
      await putUnsentDraft(transaction, draftSchema.parse({ ...composition, id, updatedAt }));
    });
    events.emit('change', 'drafts');
    requestRunAfterPause();
  }

  return { ...task, saveDraft, deleteDraft };
}
