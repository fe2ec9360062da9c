import { join } from 'node:path';

import { RefusalError } from '@quipstash/core/errors';
import type { ImportJob } from '@quipstash/core/models/importJob';
import type { Meme } from '@quipstash/core/models/meme';

import type { BackendContext } from '../../context';
import { downloadLinkMedia } from '../links/downloadLinkMedia';
import { burnInCaptions } from '../maker/burnInCaptions';
import { downloadToFile } from '../storage/temporaryFiles';
import { findMissingParts, getUploadParts } from './uploadParts';

/** A local file that becomes one meme, and the meme fields that its source supplies. */
export interface ImportItem {
  path: string;
  fields: Partial<Pick<Meme, 'title' | 'sourceUrl' | 'sourcePlatform' | 'isFirstFrameFallback'>>;
}

async function assembleUpload(
  context: BackendContext,
  job: ImportJob,
  directory: string,
): Promise<ImportItem> {
  if ((await findMissingParts(context.mediaStore, job)).length > 0) {
    throw new RefusalError('not-found', 'This upload has expired', 'Add the file again.');
  }
  const path = join(directory, 'upload');
  await downloadToFile(
    context.mediaStore,
    getUploadParts(job).map((part) => part.key),
    path,
  );
  if (!job.isCaptionOverlay || !job.composition) return { path, fields: {} };

  const rendered = await burnInCaptions(context, {
    userId: job.userId,
    baseMemeId: job.composition.baseId,
    overlayPath: path,
    directory,
  });
  return { path: rendered.path, fields: { isFirstFrameFallback: rendered.isFirstFrameFallback } };
}

/** Yields the job's files one at a time, in `directory`. An item of a post that cannot be fetched yields its refusal. */
export async function* readImportItems(
  context: BackendContext,
  job: ImportJob,
  directory: string,
): AsyncGenerator<ImportItem | RefusalError> {
  if (job.sizeBytes === null && job.url !== null)
    yield* downloadLinkMedia(job.url, directory, context.allowedPrivateOrigins);
  else yield await assembleUpload(context, job, directory);
}
