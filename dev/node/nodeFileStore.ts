import {
  appendFile,
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { existsSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/services/platform/fileStore';

/** A picked file's `uri` is a plain path here. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);

  async function prepareDestination(path: string): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    importFile: async (sourceUri, path) => copyFile(sourceUri, await prepareDestination(path)),
    writeFile: async (path, content) => writeFile(await prepareDestination(path), content),
    appendBytes: (path, bytes) => appendFile(resolvePath(path), bytes),
    copyFile: async (sourcePath, path) => copyFile(resolvePath(sourcePath), await prepareDestination(path)),
    moveFile: async (sourcePath, path) => rename(resolvePath(sourcePath), await prepareDestination(path)),
    readText: (path) => readFile(resolvePath(path), 'utf8'),
    async readBytes(path, offset, length) {
      const handle = await open(resolvePath(path));
      const { buffer, bytesRead } = await handle
        .read(new Uint8Array(length), 0, length, offset)
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
    getFileSize: async (path) => statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    listNames: async (directory) =>
      existsSync(resolvePath(directory)) ? readdir(resolvePath(directory)) : [],
    removePath: (path) => rm(resolvePath(path), { recursive: true, force: true, maxRetries: 3 }),
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
