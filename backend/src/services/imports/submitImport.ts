import type { UploadPart } from '@quipstash/core/api/imports';
import { HOUR_MS } from '@quipstash/core/clock';
import { SIGNED_URL_TTL_SECONDS } from '@quipstash/core/limits';
import type { ImportRequest } from '@quipstash/core/models/importJob';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import type { ImportJobDocument } from '../../models/documents';
import { enforceRateLimit, type RateLimit } from '../accounts/rateLimit';
import { buildImportJob } from './buildImportJob';
import { assertStorageAvailable } from './storageLimit';
import { updateImportJob } from './updateImportJob';
import { findMissingParts } from './uploadParts';

const LINKS_PER_USER: RateLimit = { name: 'linksPerUser', maxCount: 300, windowMs: HOUR_MS };

function findOrCreateJob(userId: string, request: ImportRequest, now: number): Promise<ImportJobDocument> {
  return commitChanges(userId, async (changes) => {
    const existing = await changes.getDocument('importJobs', request.id);
    if (existing) return existing;
    assertStorageAvailable(changes.user, request.sizeBytes ?? 0);
    const job = buildImportJob(userId, request, now);
    changes.putDocument('importJobs', job);
    return job;
  });
}

/** Idempotent. Returns the parts still to upload, and queues the job when there are none. */
export async function submitImport(
  context: BackendContext,
  userId: string,
  request: ImportRequest,
): Promise<UploadPart[]> {
  const { mediaStore, taskQueue, clock } = context;
  if (request.sizeBytes === null) await enforceRateLimit(context, LINKS_PER_USER, userId);
  const job = await findOrCreateJob(userId, request, clock.now());
  if (job.deleted || (job.status !== 'uploading' && job.status !== 'queued')) return [];

  if (job.status === 'uploading') {
    const missingParts = await findMissingParts(mediaStore, job);
    // The sweep removed the parts of this upload while its device was away.
    if (!job.hasUploadParts) await updateImportJob(context, job, ['uploading'], { hasUploadParts: true });
    if (missingParts.length > 0) {
      return Promise.all(
        missingParts.map(async ({ key, offset, length }) => ({
          offset,
          length,
          url: await mediaStore.getSignedUploadUrl(key, length, SIGNED_URL_TTL_SECONDS),
        })),
      );
    }
    await updateImportJob(context, job, ['uploading'], { status: 'queued' });
  }
  await taskQueue.enqueueTask('runImport', { userId, jobId: job.id });
  return [];
}
