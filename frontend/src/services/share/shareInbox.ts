import type { HeadlessPlatform } from '../platform/platform';
import type { LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';

export function createShareInbox(context: LibraryContext): RetryingTask {
  return createRetryingTask(context, () => Promise.resolve());
}

export async function wipeShareInbox({ files }: HeadlessPlatform, _userId: string): Promise<void> {
  await files.removePath('shared/inbox');
}
