import { listSaves, type OutboxSave } from '../database/saveRows';
import type { FileStore } from '../platform/fileStore';
import type { LibraryContext } from '../session/libraryContext';

const OUTBOX_DIRECTORY = 'private/outbox';

export function getOutboxPath(fileName: string): string {
  return `${OUTBOX_DIRECTORY}/${fileName}`;
}

/** A provisional meme has the path of its outbox file in place of its media keys. */
export function isOutboxPath(mediaKey: string): boolean {
  return mediaKey.startsWith(`${OUTBOX_DIRECTORY}/`);
}

export async function removeSaveFiles(files: FileStore, saves: OutboxSave[]): Promise<void> {
  for (const { localPath } of saves) if (localPath) await files.removePath(localPath);
}

/** Removes files left by a process that was killed between a file operation and its database write. */
export async function removeOrphanedOutboxFiles({ database, platform }: LibraryContext): Promise<void> {
  const referencedPaths = new Set((await listSaves(database)).map((save) => save.localPath));
  for (const path of (await platform.files.listNames(OUTBOX_DIRECTORY)).map(getOutboxPath)) {
    if (!referencedPaths.has(path)) await platform.files.removePath(path);
  }
}
