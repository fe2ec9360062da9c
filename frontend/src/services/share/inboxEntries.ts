import type { FileStore } from '../platform/fileStore';
import { INBOX_DIRECTORY, MANIFEST_NAME, shareManifestSchema, type ShareManifest } from './shareFormat';

export interface SavedShare {
  status: 'saved';
  directory: string;
  manifest: ShareManifest;
  /** The ids of the items that have not entered the outbox: of the remaining files, or of the link. */
  pendingIds: string[];
}

export type InboxEntry =
  | SavedShare
  /** The card is still open, or it was killed before Save or Cancel. */
  | { status: 'unconfirmed'; directory: string; openedAt: number }
  | { status: 'damaged'; directory: string };

function parseManifest(json: string): ShareManifest | null {
  try {
    return shareManifestSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** `directoryName` starts with the epoch milliseconds at which the card opened. */
async function readInboxEntry(files: FileStore, directoryName: string): Promise<InboxEntry> {
  const directory = `${INBOX_DIRECTORY}/${directoryName}`;
  const fileNames = await files.listNames(directory);
  if (!fileNames.includes(MANIFEST_NAME))
    return { status: 'unconfirmed', directory, openedAt: Number.parseInt(directoryName, 10) };

  const manifest = parseManifest(await files.readText(`${directory}/${MANIFEST_NAME}`));
  if (!manifest) return { status: 'damaged', directory };
  const fileIds = manifest.files.map(({ id }) => id);
  const pendingIds = fileIds.length > 0 ? fileIds.filter((id) => fileNames.includes(id)) : [manifest.id];
  return { status: 'saved', directory, manifest, pendingIds };
}

/** Oldest first. */
export async function listInboxEntries(files: FileStore): Promise<InboxEntry[]> {
  const directoryNames = (await files.listNames(INBOX_DIRECTORY)).filter((name) => /^\d+-/.test(name));
  return Promise.all(directoryNames.sort().map((name) => readInboxEntry(files, name)));
}

export async function listSavedShares(files: FileStore): Promise<SavedShare[]> {
  return (await listInboxEntries(files)).filter((entry) => entry.status === 'saved');
}

export function countPendingItems(shares: SavedShare[]): number {
  return shares.flatMap((share) => share.pendingIds).length;
}
