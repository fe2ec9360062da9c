import type { ExtensionSaveRequest, ExtensionSaveState } from '@quipstash/core/api/extension';
import type { UploadPart } from '@quipstash/core/api/imports';
import { RefusalError } from '@quipstash/core/errors';
import { importRequestSchema } from '@quipstash/core/models/importJob';
import { v5 as createNameBasedUuid } from 'uuid';

import type { BackendContext } from '../../context';
import { getSyncedCollection } from '../../models/references';
import { verifyScopedToken } from '../accounts/scopedTokens';
import { submitImport } from '../imports/submitImport';

/** The job id derives from the token's id, so a token can reach no job but its own. */
async function authorizeSave(token: string, saveId: string): Promise<{ userId: string; jobId: string }> {
  const { user, tokenId } = await verifyScopedToken(token, 'extension');
  return { userId: user.id, jobId: createNameBasedUuid(saveId, tokenId) };
}

export async function submitSave(
  context: BackendContext,
  token: string,
  save: ExtensionSaveRequest,
): Promise<UploadPart[]> {
  const { userId, jobId } = await authorizeSave(token, save.id);
  const request = importRequestSchema.parse({
    ...save,
    id: jobId,
    origin: 'extension',
    createdAt: context.clock.now(),
  });
  return submitImport(context, userId, request);
}

export async function getSaveState(token: string, saveId: string): Promise<ExtensionSaveState> {
  const { userId, jobId } = await authorizeSave(token, saveId);
  const job = (await getSyncedCollection(userId, 'importJobs').doc(jobId).get()).data();
  if (!job) throw new RefusalError('not-found', "This save didn't reach Quipstash", 'Save it again.');
  if (job.status === 'failed') return { status: 'failed', message: job.error ?? '', detail: job.errorDetail };
  if (job.status === 'done' && job.memeId !== null) {
    const meme = (await getSyncedCollection(userId, 'memes').doc(job.memeId).get()).data();
    return { status: meme?.duplicateOfId ? 'duplicate' : 'saved' };
  }
  if (job.deleted) return { status: 'failed', message: 'Cancelled in the app', detail: null };
  return { status: 'processing' };
}
