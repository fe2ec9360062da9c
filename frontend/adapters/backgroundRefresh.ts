import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Session } from '@/services/session/session';

const TASK_NAME = 'refresh-library';

/** Must run at the top level of the entry point: the system starts the task without mounting any view. */
export function registerBackgroundRefresh(session: Session): void {
  defineTask(TASK_NAME, async () => {
    const library = await session.restoreSession();
    await library?.flushPendingWork();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: 15 }).catch(console.warn);
}
