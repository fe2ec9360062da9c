import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Session } from '@/services/session/session';
import { refreshLibrary } from '@/services/share/refreshLibrary';

const TASK_NAME = 'refresh-library';
/** The shortest interval that Android allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run at the top level of the entry point: the system starts the task without mounting any view. */
export function registerBackgroundRefresh(session: Session): void {
  defineTask(TASK_NAME, async () => {
    try {
      const library = await session.restoreSession();
      if (library) await refreshLibrary(library);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
}
