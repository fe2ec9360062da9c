import { MINUTE_MS } from '@quipstash/core/clock';
import type { ImportRequest } from '@quipstash/core/models/importJob';

import type { ImportJobDocument } from '../../models/documents';

/** A device clock that runs further ahead would pin its memes to the top of the library. */
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export function buildImportJob(userId: string, request: ImportRequest, now: number): ImportJobDocument {
  return {
    ...request,
    userId,
    status: request.sizeBytes === null ? 'queued' : 'uploading',
    error: null,
    errorDetail: null,
    memeId: null,
    hasUploadParts: request.sizeBytes !== null,
    createdAt: request.createdAt > now + MAX_CLOCK_SKEW_MS ? now : request.createdAt,
    updatedAt: now,
    deleted: false,
  };
}
