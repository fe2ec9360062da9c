import { getCount } from '../database/database';
import type { LibraryContext } from '../session/libraryContext';
import { countInboxItems } from '../share/shareInbox';

/** The shares, saves, edits and drafts that exist only on this device. */
export async function countUnsentItems({ database, platform, userId }: LibraryContext): Promise<number> {
  const outboxCount = await getCount(
    database,
    `SELECT (SELECT count(*) FROM outbox_saves WHERE status != 'submitted')
          + (SELECT count(*) FROM outbox_edits WHERE entity != 'importJob')
          + (SELECT count(*) FROM drafts WHERE NOT is_sent AND json IS NOT NULL) AS count`,
  );
  return outboxCount + (await countInboxItems(platform, userId));
}
