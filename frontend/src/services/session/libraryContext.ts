import type { Emitter } from 'nanoevents';

import type { Database } from '../database/database';
import type { HeadlessPlatform } from '../platform/platform';

/** `memes` also covers collections. */
export type ChangeTopic = 'memes' | 'saves' | 'user' | 'drafts' | 'templates' | 'keyboard';

export interface LibraryEvents {
  /** Local data of this topic has changed. */
  change(topic: ChangeTopic): void;
  /** The outbox has new edits. */
  editsQueued(): void;
  /** The outbox has saves to send. */
  savesQueued(): void;
  /** The server reports that the account was deleted or merged. */
  accountClosed(): void;
}

/** What every service of a signed-in user shares. */
export interface LibraryContext {
  userId: string;
  platform: HeadlessPlatform;
  database: Database;
  events: Emitter<LibraryEvents>;
  /** Aborted when the library closes. Check it after a network request and before writing a file. */
  closeSignal: AbortSignal;
}

/** Throws once the library has closed, so that late responses write nothing after sign-out. */
export function assertLibraryIsOpen({ closeSignal, userId }: LibraryContext): void {
  if (closeSignal.aborted) throw new Error(`The library of userId ${userId} is closed`);
}
