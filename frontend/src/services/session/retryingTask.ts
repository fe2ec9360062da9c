import { RefusalError } from '@quipstash/core/errors';

import { assertLibraryIsOpen, type LibraryContext } from './libraryContext';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryingTask {
  /** Starts a run in the background. Requests made during a run coalesce into one more run. */
  requestRun(): void;
  /** Like `requestRun`, but settles with a run that starts after this call. */
  runNow(): Promise<void>;
}

/**
 * Runs `work` one at a time: on request, on a network change, and with exponential backoff after a failure.
 * Long work calls `resetBackoff` after each successful step, so that occasional failures do not accumulate.
 */
export function createRetryingTask(
  context: LibraryContext,
  work: (resetBackoff: () => void) => Promise<void>,
): RetryingTask {
  const { platform, events, closeSignal } = context;
  let latestRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function resetBackoff(): void {
    failureCount = 0;
  }

  async function runWork(): Promise<void> {
    queuedRun = null;
    clearTimeout(retryTimer);
    assertLibraryIsOpen(context);
    await work(resetBackoff);
    resetBackoff();
  }

  function handleFailure(error: unknown): void {
    if (closeSignal.aborted) return;
    if (error instanceof RefusalError && error.code === 'permission-denied')
      return events.emit('accountClosed');
    // Offline, the network listener starts the next run.
    if (!platform.network.getState().isOnline) return;
    platform.logError(error);
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    retryTimer = setTimeout(requestRun, delayMs * (0.5 + Math.random() / 2));
  }

  function runNow(): Promise<void> {
    if (queuedRun) return queuedRun;
    const run = latestRun.then(runWork);
    queuedRun = run;
    latestRun = run.catch(handleFailure);
    return run;
  }

  function requestRun(): void {
    void runNow();
  }

  const unsubscribeFromNetwork = platform.network.subscribe(requestRun);
  closeSignal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    clearTimeout(retryTimer);
  });
  return { requestRun, runNow };
}
