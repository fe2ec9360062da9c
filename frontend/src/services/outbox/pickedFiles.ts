import { RefusalError } from '@quipstash/core/errors';
import { MAX_VIDEO_BYTES, MEGABYTE } from '@quipstash/core/limits';
import { findLimitViolation } from '@quipstash/core/mediaLimits';
import { sumBy, zip } from 'es-toolkit';

import { describeError } from '@/utils/describeError';

import { hasSave } from '../database/saveRows';
import type { PickedFile } from '../platform/mediaPicker';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { getOutboxPath } from './outboxFiles';
import { queueFileSave, recordBatch, recordRefusedFile, type FileSave } from './saves';

/** Left free for the database and thumbnails. */
const FREE_SPACE_MARGIN_BYTES = 50 * MEGABYTE;

export interface PickedBatch {
  files: PickedFile[];
  origin: 'gallery' | 'file';
  collectionId: string | null;
  /** How many of the files, from the first, are auto-tagged. */
  autoTagCount: number;
}

async function assertFreeSpace({ platform }: LibraryContext, files: PickedFile[]): Promise<void> {
  const copiedBytes = sumBy(files, ({ sizeBytes }) =>
    sizeBytes !== null && sizeBytes <= MAX_VIDEO_BYTES ? sizeBytes : 0,
  );
  const missingBytes = copiedBytes + FREE_SPACE_MARGIN_BYTES - (await platform.files.getFreeBytes());
  if (missingBytes <= 0) return;
  const detail = `Free up ${Math.ceil(missingBytes / MEGABYTE)} MB, or pick fewer files.`;
  throw new RefusalError('failed-precondition', 'Not enough free space on this phone', detail);
}

async function queuePickedFile(context: LibraryContext, file: PickedFile, save: FileSave): Promise<void> {
  const { sizeBytes, durationMs } = file;
  const violation = sizeBytes ? findLimitViolation({ sizeBytes, durationMs, isImage: false }) : null;
  if (violation) return recordRefusedFile(context, save, violation);
  try {
    await context.platform.files.importFile(file.uri, save.localPath);
  } catch (error) {
    await context.platform.files.removePath(save.localPath);
    return recordRefusedFile(context, save, {
      message: "Couldn't read this file",
      detail: describeError(error, 'Pick it again.'),
    });
  }
  await queueFileSave(context, { ...save, durationMs });
}

/** Copies each file into the outbox. The first file becomes the newest meme, so the grid shows the picked order. */
export async function queuePickedFiles(
  context: LibraryContext,
  { files, origin, collectionId, autoTagCount }: PickedBatch,
): Promise<void> {
  const { clock, createUuid } = context.platform;
  await assertFreeSpace(context, files);
  const batch = files.length > 1 ? { id: createUuid(), size: files.length } : null;
  const newestCreatedAt = clock.now() + files.length - 1;
  const saves = files.map((file, index) => {
    const id = createUuid();
    const request = {
      id,
      origin,
      collectionId,
      shouldAutoTag: index < autoTagCount,
      createdAt: newestCreatedAt - index,
    };
    return { request, localPath: getOutboxPath(id), fileName: file.name, batch, isRecorded: true };
  });
  await recordBatch(context, saves);
  for (const [file, save] of zip(files, saves)) {
    assertLibraryIsOpen(context);
    const isCancelled = !(await hasSave(context.database, save.request.id));
    if (!isCancelled) await queuePickedFile(context, file, save);
  }
}
