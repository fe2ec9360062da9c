// A use is reserved in the commit that sets `tagging` and refunded if tagging does not finish,
// so concurrent imports cannot overdraw the quota and a repeated task cannot charge twice.
import { getPeriodStart, getQuotaStatus } from '@quipstash/core/quota';

import type { ChangeSet } from '../../models/changeSet';
import type { MemeDocument } from '../../models/documents';

/** Returns `meme` with status `tagging`. Without quota it is skipped, or stays tagged if it was tagged before. */
export function reserveTagging(changes: ChangeSet, meme: MemeDocument, now: number): MemeDocument {
  const { periodStart, used, remaining } = getQuotaStatus(changes.user, now);
  if (remaining === 0)
    return { ...meme, tagStatus: meme.taggerVersion === null ? 'skipped_quota' : 'tagged' };
  changes.updateUser({ tagQuota: { periodStart, used: used + 1 } });
  return { ...meme, tagStatus: 'tagging', taggingStartedAt: now };
}

/** Returns `meme` without its reservation. A use reserved in an earlier period is not credited to this one. */
export function refundTagging(changes: ChangeSet, meme: MemeDocument): MemeDocument {
  const { periodStart, used } = changes.user.tagQuota;
  if (meme.taggingStartedAt !== null && getPeriodStart(meme.taggingStartedAt) === periodStart) {
    changes.updateUser({ tagQuota: { periodStart, used: Math.max(0, used - 1) } });
  }
  return { ...meme, taggingStartedAt: null };
}
