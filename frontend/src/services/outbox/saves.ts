import { findLimitViolation, hasImageSignature, SIGNATURE_LENGTH } from '@quipstash/core/mediaLimits';
import { importRequestSchema, type ImportRequestInput } from '@quipstash/core/models/importJob';
import type { Meme } from '@quipstash/core/models/meme';

import { deleteProvisionalMemes, putMemes } from '../database/memeWrites';
import {
  deleteSaves,
  insertSave,
  listSaves,
  replaceSave,
  setSaveStatus,
  type OutboxSave,
  type SaveFailure,
} from '../database/saveRows';
import type { LibraryContext } from '../session/libraryContext';
import { stageEdits } from './edits';
import { removeSaveFiles } from './outboxFiles';

/** `sizeBytes` is measured from the file. Queueing the same `id` again creates no second meme. */
export type SaveRequest = Omit<ImportRequestInput, 'sizeBytes'>;

export interface FileSave {
  request: SaveRequest;
  /** A path from `getOutboxPath` that already holds the file. The outbox owns the file from now on. */
  localPath: string;
  fileName?: string | null;
  durationMs?: number | null;
  batch?: OutboxSave['batch'];
  /** True after `recordBatch`. The save then replaces its row, and is dropped if the user has cancelled it. */
  isRecorded?: boolean;
  /** Shown, searched and sent until the server's meme, which has the request's id, replaces it. */
  provisionalMeme?: Meme;
}

async function storeSave(
  { database, events }: LibraryContext,
  save: OutboxSave,
  { provisionalMeme, isRecorded }: Pick<FileSave, 'provisionalMeme' | 'isRecorded'> = {},
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await (isRecorded ? replaceSave(transaction, save) : insertSave(transaction, save));
    if (provisionalMeme) await putMemes(transaction, [provisionalMeme], { isProvisional: true });
  });
  if (provisionalMeme) events.emit('change', 'memes');
  events.emit('change', 'saves');
  events.emit('savesQueued');
}

export function queueLinkSave(
  context: LibraryContext,
  request: SaveRequest & { url: string },
): Promise<void> {
  return storeSave(context, {
    request: importRequestSchema.parse(request),
    localPath: null,
    fileName: null,
    batch: null,
    status: 'unsent',
    failure: null,
  });
}

type SaveDescription = Pick<FileSave, 'request' | 'batch' | 'fileName' | 'isRecorded'>;

/** The request is never sent, so its `sizeBytes` only marks it as a file. */
function buildFilelessSave({ request, batch = null, fileName = null }: SaveDescription): OutboxSave {
  return {
    request: importRequestSchema.parse({ ...request, sizeBytes: 1 }),
    localPath: null,
    fileName,
    batch,
    status: 'copying',
    failure: null,
  };
}

/** Lists all files of a batch before the first is copied, so that each has an outcome if the app is killed. */
export async function recordBatch(
  { database, events }: LibraryContext,
  saves: SaveDescription[],
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const save of saves) await insertSave(transaction, buildFilelessSave(save));
  });
  events.emit('change', 'saves');
}

/** Runs at start-up. Access to a picked file does not outlive the process that picked it. */
export async function failInterruptedCopies({ database }: LibraryContext): Promise<void> {
  const ids = (await listSaves(database)).map((save) => save.request.id);
  const failure = { message: 'Quipstash closed before it got this file', detail: 'Pick it again.' };
  await setSaveStatus(database, ids, { from: 'copying', to: 'refused', failure });
}

/** Records a file that will not be uploaded, so that every input has a visible outcome. */
export function recordRefusedFile(
  context: LibraryContext,
  save: SaveDescription,
  { message, detail }: SaveFailure,
): Promise<void> {
  return storeSave(
    context,
    { ...buildFilelessSave(save), status: 'refused', failure: { message, detail } },
    { isRecorded: save.isRecorded },
  );
}

export async function queueFileSave(context: LibraryContext, save: FileSave): Promise<void> {
  const { files } = context.platform;
  const { localPath, fileName = null, batch = null, durationMs = null } = save;
  const sizeBytes = (await files.getFileSize(localPath)) ?? 0;
  const isImage = sizeBytes > 0 && hasImageSignature(await files.readBytes(localPath, 0, SIGNATURE_LENGTH));
  const violation = findLimitViolation({ sizeBytes, isImage, durationMs });
  if (violation) {
    await files.removePath(localPath);
    return recordRefusedFile(context, save, violation);
  }
  const request = importRequestSchema.parse({ ...save.request, sizeBytes });
  await storeSave(context, { request, localPath, fileName, batch, status: 'unsent', failure: null }, save);
}

export async function retrySave(context: LibraryContext, id: string): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await setSaveStatus(transaction, [id], { from: 'refused', to: 'unsent' });
    await stageEdits(context, transaction, [id], { entity: 'importJob', operation: { type: 'retry' } });
  });
  context.events.emit('change', 'saves');
  context.events.emit('savesQueued');
  context.events.emit('editsQueued');
}

/** Cancels unfinished saves and dismisses failed ones. Memes that they already created stay. */
export async function removeSaves(context: LibraryContext, ids: string[]): Promise<void> {
  const removedSaves = await context.database.runTransaction(async (transaction) => {
    await deleteProvisionalMemes(transaction, ids);
    await stageEdits(context, transaction, ids, { entity: 'importJob', operation: { type: 'delete' } });
    return deleteSaves(transaction, ids);
  });
  context.events.emit('change', 'saves');
  context.events.emit('change', 'memes');
  context.events.emit('editsQueued');
  await removeSaveFiles(context.platform.files, removedSaves);
}
