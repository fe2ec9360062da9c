import type { RefusalError } from '@quipstash/core/errors';
import type { ImportJob } from '@quipstash/core/models/importJob';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import type { ImportJobDocument } from '../../models/documents';

type JobIdentity = Pick<ImportJob, 'id' | 'userId'>;

/** The statuses in which a job belongs to the import worker. */
export const RUNNING_STATUSES: ImportJob['status'][] = ['queued', 'downloading'];

/** Does nothing unless the stored job has one of `expectedStatuses`, so a late duplicate cannot undo a result. */
export async function updateImportJob(
  { clock }: BackendContext,
  { id, userId }: JobIdentity,
  expectedStatuses: ImportJob['status'][],
  fields: Partial<ImportJobDocument>,
): Promise<void> {
  await commitChanges(userId, async (changes) => {
    const job = await changes.getDocument('importJobs', id);
    if (job && expectedStatuses.includes(job.status))
      changes.putDocument('importJobs', { ...job, ...fields, updatedAt: clock.now() });
  });
}

/** `refusal` is null for an internal error, whose message is not for users. */
export function failImportJob(
  context: BackendContext,
  job: JobIdentity,
  refusal: RefusalError | null,
): Promise<void> {
  return updateImportJob(context, job, RUNNING_STATUSES, {
    status: 'failed',
    error: refusal?.message ?? "Couldn't save this",
    errorDetail: refusal ? refusal.detail : 'Something went wrong on our side. Try again.',
  });
}
