import { getQuotaStatus } from '@quipstash/core/quota';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import { getQueryData, getSyncedCollection } from '../../models/references';
import { enqueueStagedTasks } from '../sync/enqueueStagedTasks';
import { reserveTagging } from './tagQuota';

const PAGE_SIZE = 100;

/** Queues the newest skipped memes that the quota allows, and returns their count. */
export async function tagSkippedMemes(context: BackendContext, userId: string): Promise<number> {
  const now = context.clock.now();
  const committed = await commitChanges(userId, async (changes) => {
    const limit = Math.min(PAGE_SIZE, getQuotaStatus(changes.user, now).remaining);
    if (limit === 0) return changes;
    const query = getSyncedCollection(userId, 'memes')
      .where('tagStatus', '==', 'skipped_quota')
      .orderBy('createdAt', 'desc');
    for (const meme of await getQueryData(query.limit(limit))) {
      changes.putDocument('memes', { ...reserveTagging(changes, meme, now), updatedAt: now });
    }
    return changes;
  });
  await enqueueStagedTasks(context, committed);
  return committed.getStagedDocuments('memes').length;
}
