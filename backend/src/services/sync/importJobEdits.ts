import { importRequestSchema } from '@quipstash/core/models/importJob';
import { applyImportJobEdit } from '@quipstash/core/sync/applyEdit';
import type { ImportJobEdit } from '@quipstash/core/sync/edits';

import type { ChangeSet } from '../../models/changeSet';
import type { ImportJobDocument } from '../../models/documents';
import { buildImportJob } from '../imports/buildImportJob';

function buildTombstone(userId: string, id: string, now: number): ImportJobDocument {
  const request = importRequestSchema.parse({ id, origin: 'file', sizeBytes: 1, createdAt: now });
  return { ...buildImportJob(userId, request, now), hasUploadParts: false, deleted: true };
}

export async function stageImportJobEdit(
  changes: ChangeSet,
  edit: ImportJobEdit,
  now: number,
): Promise<void> {
  const job = await changes.getDocument('importJobs', edit.targetId);
  if (!job) {
    // A cancellation can overtake its submission, which the tombstone then turns into a no-op.
    if (edit.operation.type === 'delete')
      changes.putDocument('importJobs', buildTombstone(changes.user.id, edit.targetId, now));
    return;
  }
  const edited = { ...job, ...applyImportJobEdit(job, edit), updatedAt: now };
  // The phone keeps its copy of a failed upload, and sends it again when the status returns to `uploading`.
  const needsUpload =
    edited.status === 'queued' && job.sizeBytes !== null && !job.hasUploadParts && job.origin !== 'extension';
  changes.putDocument('importJobs', needsUpload ? { ...edited, status: 'uploading' } : edited);
}
