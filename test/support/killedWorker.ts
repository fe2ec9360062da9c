import { randomUUID } from 'node:crypto';

import { importRequestSchema } from '@quipstash/core/models/importJob';

import { runImport } from '../../backend/src/services/imports/runImport';
import { submitImport } from '../../backend/src/services/imports/submitImport';
import { getUploadParts } from '../../backend/src/services/imports/uploadParts';
import { getContextWithLostTasks } from './backend';

/**
 * Uploads `bytes` and runs the import worker in this process until `killPoint`, where it halts for good and
 * runs no error handler, like a killed process. Returns the job's id.
 */
export async function importWithKilledWorker(
  userId: string,
  bytes: Buffer,
  killPoint: 'storingMedia' | 'enqueueingTagging',
): Promise<string> {
  const context = getContextWithLostTasks();
  const request = importRequestSchema.parse({
    id: randomUUID(),
    origin: 'file',
    sizeBytes: bytes.length,
    createdAt: Date.now(),
  });
  for (const { key, offset, length } of getUploadParts({ ...request, userId })) {
    await context.mediaStore.put(key, bytes.subarray(offset, offset + length), 'application/octet-stream');
  }
  await submitImport(context, userId, request);

  await new Promise<void>((reportKilled) => {
    const haltWorker = () => new Promise<never>(() => reportKilled());
    const overrides =
      killPoint === 'storingMedia'
        ? { mediaStore: { ...context.mediaStore, put: haltWorker } }
        : { taskQueue: { enqueueTask: haltWorker } };
    void runImport({ ...context, ...overrides }, { userId, jobId: request.id }, false);
  });
  return request.id;
}
