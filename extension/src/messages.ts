import { RefusalError } from '@quipstash/core/errors';

import type { SaveState } from './storage';

export interface UserMessage {
  message: string;
  detail: string | null;
}

const SAVE_MESSAGES: Record<Exclude<SaveState['status'], 'failed'>, UserMessage> = {
  uploading: { message: 'Saving…', detail: null },
  processing: { message: 'Saving…', detail: null },
  submitted: { message: 'Sent to Quipstash', detail: "It's taking a while. Check the app in a few minutes." },
  saved: { message: 'Saved to Quipstash', detail: null },
  duplicate: { message: 'Already saved', detail: 'Open the app to choose whether to keep both.' },
};

export function describeSaveState(state: SaveState): UserMessage {
  return state.status === 'failed' ? state : SAVE_MESSAGES[state.status];
}

export function describeError(error: unknown): UserMessage {
  if (error instanceof RefusalError) return { message: error.message, detail: error.detail };
  return { message: "Can't reach Quipstash", detail: 'Check your connection and try again.' };
}
