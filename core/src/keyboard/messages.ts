// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.

export interface Message {
  title: string;
  /** A second line; may be empty. */
  detail: string;
}

export const FULL_ACCESS_HINT =
  'To send memes, turn on Allow Full Access in Settings › Quipstash › Keyboards.';

export const MESSAGES = {
  loading: { title: 'Loading your memes…', detail: '' },
  hidden: {
    title: 'Memes are hidden here',
    detail: 'They don’t show in password fields or on the lock screen.',
  },
  missingPack: { title: 'Finish setting up', detail: 'Open Quipstash and sign in to sync your library.' },
  damagedPack: { title: 'Finish setting up', detail: 'Open Quipstash to sync your library again.' },
  newerPack: { title: 'Finish setting up', detail: 'Update Quipstash, then open it to sync your library.' },
  emptyLibrary: { title: 'No memes yet', detail: 'Save some in Quipstash and they show up here.' },
  emptyRecents: { title: 'Nothing sent yet', detail: 'Memes you send show up here.' },
  emptyCollection: { title: 'Nothing here yet', detail: 'Add memes to this collection in Quipstash.' },
  noResults: { title: 'No memes match', detail: 'Try another word.' },
  noResultsInChip: { title: 'No memes match', detail: 'Tap All to search the rest.' },
  noResultsInPack: {
    title: 'No memes match',
    detail: 'Older memes aren’t on the keyboard. Search for them in Quipstash.',
  },
  inserted: { title: 'Added to the chat', detail: '' },
  copied: { title: 'Copied — paste to send', detail: '' },
  copyFailed: { title: 'Couldn’t copy', detail: 'Share this one from Quipstash.' },
  copyBlocked: { title: 'Couldn’t copy', detail: 'Copying needs Full Access.' },
  shareFailed: { title: 'Couldn’t share', detail: 'Share this one from Quipstash.' },
  tooLarge: { title: 'Too large for the keyboard', detail: 'Share this one from Quipstash.' },
  downloadFailed: { title: 'Not downloaded', detail: 'Check your connection, or open Quipstash.' },
  downloadBlocked: { title: 'Not downloaded', detail: 'Downloading needs Full Access.' },
  nothingTyped: { title: 'Nothing to search for', detail: 'Type in the chat first, with any keyboard.' },
} satisfies Record<string, Message>;
