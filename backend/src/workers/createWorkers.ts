import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';
import { defineInt } from 'firebase-functions/params';

import type { BackendContext } from '../context';
import { finishClosingAccount } from '../services/accounts/closeAccount';
import { runSweep } from '../services/sweep/runSweep';
import type { TaskPayloads } from '../services/taskQueue';

const MAX_ATTEMPT_COUNT = 3;

const workerConcurrency = defineInt('WORKER_CONCURRENCY', {
  default: 20,
  description: 'How many imports, and how many tagging tasks, may run at once',
});

const retryConfig = { maxAttempts: MAX_ATTEMPT_COUNT, minBackoffSeconds: 2 };
const mediaWorkerOptions: TaskQueueOptions = {
  memory: '2GiB',
  cpu: 2,
  concurrency: 1,
  timeoutSeconds: 540,
  retryConfig,
  rateLimits: { maxConcurrentDispatches: workerConcurrency },
};

function isLastAttempt(retryCount: number): boolean {
  return retryCount + 1 >= MAX_ATTEMPT_COUNT;
}

// The import and tagging services are loaded lazily, so that the other functions start without them.
export function createWorkers(getContext: () => BackendContext) {
  return {
    runImport: onTaskDispatched<TaskPayloads['runImport']>(
      mediaWorkerOptions,
      async ({ data, retryCount }) => {
        const { runImport } = await import('../services/imports/runImport');
        await runImport(getContext(), data, isLastAttempt(retryCount));
      },
    ),
    tagMeme: onTaskDispatched<TaskPayloads['tagMeme']>(mediaWorkerOptions, async ({ data, retryCount }) => {
      const { runTagging } = await import('../services/tagging/runTagging');
      await runTagging(getContext(), data, isLastAttempt(retryCount));
    }),
    closeAccount: onTaskDispatched<TaskPayloads['closeAccount']>(
      { memory: '1GiB', concurrency: 1, timeoutSeconds: 540, retryConfig },
      ({ data }) => finishClosingAccount(getContext(), data.userId),
    ),
    sweep: onSchedule({ schedule: 'every 15 minutes', memory: '512MiB', timeoutSeconds: 540 }, () =>
      runSweep(getContext()),
    ),
  };
}
