/** A task carries only ids. Its worker reloads the state, so a repeated task is harmless. */
export interface TaskPayloads {
  runImport: { userId: string; jobId: string };
  tagMeme: { userId: string; memeId: string };
  closeAccount: { userId: string };
}
export type TaskName = keyof TaskPayloads;

export interface TaskQueue {
  enqueueTask<Name extends TaskName>(name: Name, payload: TaskPayloads[Name]): Promise<void>;
}
