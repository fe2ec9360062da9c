import type { BackendContext } from '../../context';
import type { ChangeSet } from '../../models/changeSet';

/** Enqueues a task for each committed document that awaits a worker. The sweep covers a crash before this call. */
export async function enqueueStagedTasks({ taskQueue }: BackendContext, committed: ChangeSet): Promise<void> {
  const userId = committed.user.id;
  const memes = committed.getStagedDocuments('memes').filter((meme) => meme.tagStatus === 'tagging');
  const jobs = committed
    .getStagedDocuments('importJobs')
    .filter((job) => job.status === 'queued' && !job.deleted);
  await Promise.all([
    ...memes.map((meme) => taskQueue.enqueueTask('tagMeme', { userId, memeId: meme.id })),
    ...jobs.map((job) => taskQueue.enqueueTask('runImport', { userId, jobId: job.id })),
  ]);
}
