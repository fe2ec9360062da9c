import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { MediaStore } from './mediaStore';

/** The temporary directory counts as function memory, so it is always removed. */
export async function withTemporaryDirectory<T>(callback: (directory: string) => Promise<T>): Promise<T> {
  const directory = await mkdtemp(join(tmpdir(), 'quipstash-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Concatenates the objects at `keys` into a new file at `path`. */
export async function downloadToFile(mediaStore: MediaStore, keys: string[], path: string): Promise<void> {
  for (const key of keys) {
    for await (const bytes of mediaStore.readBytes(key)) await appendFile(path, bytes);
  }
}
