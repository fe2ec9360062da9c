import type { LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';

export function createDraftService(context: LibraryContext): RetryingTask {
  return createRetryingTask(context, () => Promise.resolve());
}
