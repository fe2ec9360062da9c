import { uniq } from 'es-toolkit';
import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from '@/services/platform/fileStore';

/** Keeps each file as a Blob under its path. */
export function createIndexedDbFileStore(): FileStore {
  const store = createStore('quipstash-files', 'files');
  const objectUrlsByPath = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`No file exists at path ${path}`);
    return blob;
  }

  function writeBlob(path: string, parts: (Blob | string | Uint8Array)[]): Promise<void> {
    objectUrlsByPath.delete(path);
    return set(path, new Blob(parts as BlobPart[]), store);
  }

  function listDescendantPaths(directory: string): Promise<string[]> {
    const range = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
    return store('readonly', (files) => promisifyRequest(files.getAllKeys(range))) as Promise<string[]>;
  }

  async function removePath(path: string): Promise<void> {
    const paths = [path, ...(await listDescendantPaths(path))];
    for (const removedPath of paths) objectUrlsByPath.delete(removedPath);
    await delMany(paths, store);
  }

  const copyFile = async (sourcePath: string, path: string) => writeBlob(path, [await readBlob(sourcePath)]);

  return {
    copyFile,
    removePath,
    // Read into memory, because a Blob of a picked file only refers to the file on disk.
    importFile: async (sourceUri, path) =>
      writeBlob(path, [new Uint8Array(await (await fetch(sourceUri)).arrayBuffer())]),
    writeFile: (path, content) => writeBlob(path, [content]),
    appendBytes: async (path, bytes) => writeBlob(path, [await readBlob(path), bytes]),
    moveFile: (sourcePath, path) => copyFile(sourcePath, path).then(() => removePath(sourcePath)),
    readText: async (path) => (await readBlob(path)).text(),
    readBytes: async (path, offset, length) =>
      new Uint8Array(await (await readBlob(path)).slice(offset, offset + length).arrayBuffer()),
    getFileSize: async (path) => (await get<Blob>(path, store))?.size ?? null,
    listNames: async (directory) =>
      uniq(
        (await listDescendantPaths(directory)).map((path) =>
          path.slice(directory.length + 1).replace(/\/.*/, ''),
        ),
      ),
    async getUri(path) {
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await readBlob(path));
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
