import { getFunctions } from 'firebase-admin/functions';

import type { TaskQueue } from '../src/services/taskQueue';

export const cloudTaskQueue: TaskQueue = {
  enqueueTask: (name, payload) => getFunctions().taskQueue(name).enqueue(payload),
};
