import { stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { RefusalError } from '@quipstash/core/errors';
import { MAX_SEND_BYTES } from '@quipstash/core/limits';
import { TOO_LARGE_MESSAGE } from '@quipstash/core/models/importJob';

import type { MediaFile } from './mediaFile';

const MAX_ATTEMPT_COUNT = 5;
/** Below the limit, because the encoded size is only roughly proportional to the requested ratio. */
const TARGET_BYTES = 0.85 * MAX_SEND_BYTES;

/**
 * Null when `file` is at most `MAX_SEND_BYTES`. Otherwise calls `writeCopy` with a decreasing `sizeRatio`,
 * the requested size as a fraction of the size of `file`, until its output fits.
 */
export async function createSendCopy(
  file: MediaFile,
  writeCopy: (outputPath: string, sizeRatio: number) => Promise<unknown>,
): Promise<MediaFile | null> {
  let sizeBytes = (await stat(file.path)).size;
  if (sizeBytes <= MAX_SEND_BYTES) return null;

  const path = join(dirname(file.path), `send.${file.extension}`);
  let sizeRatio = 1;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    sizeRatio *= TARGET_BYTES / sizeBytes;
    await writeCopy(path, sizeRatio);
    sizeBytes = (await stat(path)).size;
    if (sizeBytes <= MAX_SEND_BYTES) return { ...file, path };
  }
  throw new RefusalError(
    'invalid-argument',
    TOO_LARGE_MESSAGE,
    "This file can't be made small enough to send.",
  );
}
