import { DAY_MS } from '@quipstash/core/clock';

import { listSaves } from '../database/saveRows';
import type { HeadlessPlatform } from '../platform/platform';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';
import {
  countPendingItems,
  listInboxEntries,
  listSavedShares,
  type InboxEntry,
  type SavedShare,
} from './inboxEntries';
import { queueShare, reportDamagedShare } from './queueShare';
import { createShareAccountPublisher, removeShareAccount } from './shareAccount';

/** What the latest run left in the inbox. */
export interface InboxState {
  /** Saved while nobody or another user was signed in. They wait for `claimShares` or `discardShares`. */
  unclaimedShares: SavedShare[];
  /** One for each share that could not enter the outbox, such as on a full disk. The next run retries them. */
  errors: unknown[];
}

export interface ShareInbox extends RetryingTask {
  getState(): InboxState;
  claimShares(shares: SavedShare[]): Promise<void>;
  discardShares(shares: SavedShare[]): Promise<void>;
}

/** Takes what the share cards saved into the outbox, and publishes the account that they show. */
export function createShareInbox(context: LibraryContext): ShareInbox {
  const { database, events, userId } = context;
  const { clock, files } = context.platform;
  const claimedShareIds = new Set<string>();
  let state: InboxState = { unclaimedShares: [], errors: [] };

  function isClaimed({ manifest }: SavedShare): boolean {
    return manifest.userId === userId || claimedShareIds.has(manifest.id);
  }

  async function processEntry(entry: InboxEntry, outboxIds: Set<string>): Promise<void> {
    if (entry.status === 'saved' && isClaimed(entry)) await queueShare(context, entry, outboxIds);
    if (entry.status === 'damaged') await reportDamagedShare(context, entry.directory);
    if (entry.status === 'unconfirmed' && clock.now() - entry.openedAt > DAY_MS)
      await files.removePath(entry.directory);
  }

  async function drainInbox(): Promise<void> {
    const outboxIds = new Set((await listSaves(database)).map((save) => save.request.id));
    const entries = await listInboxEntries(files);
    const errors: unknown[] = [];
    for (const entry of entries) {
      assertLibraryIsOpen(context);
      await processEntry(entry, outboxIds).catch((error: unknown) => errors.push(error));
    }
    const savedShares = entries.filter((entry) => entry.status === 'saved');
    state = { unclaimedShares: savedShares.filter((share) => !isClaimed(share)), errors };
    events.emit('change', 'saves');
    if (errors.length > 0) throw errors[0];
  }

  const accountPublisher = createShareAccountPublisher(context);
  const drainTask = createRetryingTask(context, drainInbox);
  return {
    requestRun() {
      accountPublisher.requestRun();
      drainTask.requestRun();
    },
    async runNow() {
      await Promise.all([accountPublisher.runNow(), drainTask.runNow()]);
    },
    getState: () => state,
    claimShares(shares) {
      for (const { manifest } of shares) claimedShareIds.add(manifest.id);
      return drainTask.runNow();
    },
    async discardShares(shares) {
      for (const { directory } of shares) await files.removePath(directory);
      await drainTask.runNow();
    },
  };
}

/** The links and files of `userId` that are still in the inbox, which a sign-out would remove. */
export async function countInboxItems({ files }: HeadlessPlatform, userId: string): Promise<number> {
  const shares = await listSavedShares(files);
  return countPendingItems(shares.filter((share) => share.manifest.userId === userId));
}

/** Removes the published account and every inbox entry except the unclaimed shares, which are offered at the next sign-in. */
export async function wipeShareInbox(platform: HeadlessPlatform, userId: string): Promise<void> {
  await removeShareAccount(platform);
  for (const entry of await listInboxEntries(platform.files)) {
    const isUnclaimed = entry.status === 'saved' && entry.manifest.userId !== userId;
    if (!isUnclaimed) await platform.files.removePath(entry.directory);
  }
}
